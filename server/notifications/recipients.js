// Users as recipients of notifications.
import sql from 'sql-template-tag';
import {
  getNotificationSettings,
  notificationSettingsSchema,
} from '../../domain/notifications.js';
import { validatePatch } from '../../domain/validation.js';
import { updateRow } from '../database/rows.js';

/** Resolves to `[{ id, email, role, settings }]` for those of `userIds` who are active. */
export const listRecipients = async ({ db, company }, userIds) => {
  const rows = await db.queryRows(sql`
    SELECT id, email, role, push_enabled, notify_lead_minutes, mail_enabled, muted_kinds
    FROM users LEFT JOIN notification_settings USING (company_id, id)
    WHERE company_id = ${company.id} AND id = ANY(${userIds}) AND active`);
  return rows.map(({ id, email, role, ...columns }) => ({
    id,
    email,
    role,
    settings: getNotificationSettings(columns, columns),
  }));
};

export const getOwnSettings = async context => {
  const [recipient] = await listRecipients(context, [context.user.id]);
  return recipient.settings;
};

export const updateOwnSettings = async (context, patch) => {
  const { db, company, user } = context;
  const { mailEnabled, mutedKinds, ...userChanges } = validatePatch(
    notificationSettingsSchema,
    await getOwnSettings(context),
    patch,
  );
  await updateRow(context, 'users', user.id, userChanges);
  await db.execute(sql`
    INSERT INTO notification_settings (company_id, id) VALUES (${company.id}, ${user.id})
    ON CONFLICT DO NOTHING`);
  await updateRow(context, 'notification_settings', user.id, {
    mailEnabled,
    mutedKinds,
  });
  return getOwnSettings(context);
};
