// Messages and Team-only notes from staff.
import sql from 'sql-template-tag';
import { messageSchema } from '../../domain/messages.js';
import { validateInput } from '../../domain/validation.js';
import { createRecordOnce, getRecord } from '../access/records.js';
import { createMessageLink } from '../customerPage/customerLinks.js';
import { recordLeadContact } from '../leads/leadProgress.js';
import { filterPhotoIds } from '../photos/photoStore.js';
import { appendMessage } from './appendMessage.js';
import messageCollection from './messageCollection.js';
import { mailMessage } from './messageMail.js';
import { getThread, lockThread } from './threads.js';
import { markMessageUnread } from './unreadMessages.js';

const appendStaffMessage = async (context, thread, fields) => {
  const message = await appendMessage(context, thread, {
    ...fields,
    sender: 'user',
    userId: context.user?.id,
  });
  if (thread.leadId && !message.internal) {
    await recordLeadContact(context, thread.leadId);
  }
  return message;
};

// An offline device that does not hold a customer's lead uploads its photos under the customer.
const movePhotosToLead = ({ db, company }, photoIds, { leadId, customerId }) =>
  db.execute(sql`
    UPDATE photos SET lead_id = ${leadId}, customer_id = NULL
    WHERE company_id = ${company.id} AND id = ANY(${photoIds}) AND customer_id = ${customerId}`);

// A photo that was refused and discarded never arrives. What remains must still be a message.
export const omitMissingPhotos = async (context, thread, fields) => {
  const photoIds = await filterPhotoIds(context, fields.photoIds, thread);
  return validateInput(messageSchema, { ...fields, photoIds });
};

/** Posts what a user typed in the composer. */
export const createMessage = (context, threadId, input) =>
  createRecordOnce(context, messageCollection, input, async id => {
    const thread = await lockThread(
      context,
      await getThread(context, threadId),
    );
    const fields = validateInput(messageSchema, input);
    if (thread.id !== threadId) {
      await movePhotosToLead(context, fields.photoIds, thread);
    }
    const message = await appendStaffMessage(context, thread, {
      ...(await omitMissingPhotos(context, thread, fields)),
      id,
    });
    if (message.internal) {
      await markMessageUnread(context, message);
    } else if (thread.email) {
      await mailMessage(context, thread, message);
    }
    return getRecord(context, messageCollection, id);
  });

/**
 * Sends a document's link to the lead's customer. The caller has checked access.
 * `attachment` is `{ kind, id, jobId?, label, amount, pagePath }`, with `pagePath` relative to the customer's
 * page. `mailAttachments` is `[{ filename, fileId }]`. Resolves to `{ message, url, isMailed }`.
 */
export const postOutboundMessage = async (
  context,
  { leadId, body, subject, attachment, mailAttachments },
) => {
  const thread = await lockThread(context, { leadId });
  const row = await appendStaffMessage(context, thread, {
    body,
    attachment,
    mailOptions: { subject, attachments: mailAttachments },
  });
  const url = thread.email
    ? await mailMessage(context, thread, row)
    : await createMessageLink(context, thread, row);
  const message = await getRecord(context, messageCollection, row.id);
  return { message, url, isMailed: message.isMailed };
};
