// Records that a user has seen notifications, which also stops them being mailed.
import sql from 'sql-template-tag';
import { array, object } from 'yup';
import { idField } from '../../domain/fields.js';
import { MAX_SEEN_BATCH_SIZE } from '../../domain/notifications.js';
import { validateInput } from '../../domain/validation.js';

const IDS_MESSAGE = `Ids must be a list of up to ${MAX_SEEN_BATCH_SIZE}.`;

const seenSchema = object({
  ids: array(idField('Id', { required: true }))
    .typeError(IDS_MESSAGE)
    .required(IDS_MESSAGE)
    .max(MAX_SEEN_BATCH_SIZE, IDS_MESSAGE),
});

/** Unknown ids are ignored, because a reminder can be deleted before an offline device reports it. */
export const markNotificationsSeen = async (
  { db, company, user, now },
  input,
) => {
  const { ids } = validateInput(seenSchema, input);
  await db.execute(sql`
    UPDATE notifications SET seen_at = ${now}, is_mail_pending = false
    WHERE company_id = ${company.id} AND id = ANY(${ids}) AND user_id = ${user.id} AND seen_at IS NULL`);
};
