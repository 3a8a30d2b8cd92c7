import sql from 'sql-template-tag';
import {
  DEFAULT_QUICK_REPLIES,
  messageSettingsSchema,
} from '../../domain/quickReplies.js';
import { validateInput } from '../../domain/validation.js';
import { findRecord } from '../access/records.js';
import { handleRead, handleWrite, OWNER_ONLY } from '../http/handlers.js';
import messageSettingsCollection from './messageSettingsCollection.js';

const getSettings = async context => {
  const { id } = context.company;
  const settings = await findRecord(context, messageSettingsCollection, id);
  return settings ?? { id, quickReplies: DEFAULT_QUICK_REPLIES };
};

const saveSettings = ({ db, company }, { body }) => {
  const { quickReplies } = validateInput(messageSettingsSchema, body);
  return db.queryRow(sql`
    INSERT INTO message_settings (company_id, id, quick_replies)
    VALUES (${company.id}, ${company.id}, ${JSON.stringify(quickReplies)})
    ON CONFLICT (company_id, id) DO UPDATE SET quick_replies = excluded.quick_replies
    RETURNING id, quick_replies`);
};

export default async api => {
  api.get('/message-settings', handleRead(getSettings));
  api.patch('/message-settings', OWNER_ONLY, handleWrite(saveSettings));
};
