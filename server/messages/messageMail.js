// E-mails a message to the customer.
import sql from 'sql-template-tag';
import { formatPhotoCount } from '../../domain/messages.js';
import { findRecord, getRecord } from '../access/records.js';
import { createMessageLink } from '../customerPage/customerLinks.js';
import { updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { queueCustomerMail } from '../mail/customerMail.js';
import userCollection from '../team/userCollection.js';
import messageCollection from './messageCollection.js';
import { getThread, lockThread, touchThreads } from './threads.js';

const ACTION_LABELS = {
  quote: 'View your quote',
  invoice: 'View your invoice',
  changeOrder: 'View the change order',
  certificate: 'View your certificate',
};

/** `thread` is locked and has an e-mail address; `message` is a row. Resolves to the mailed link. */
export const mailMessage = async (context, thread, message) => {
  const { id, userId, body, photoIds, attachment, mailOptions } = message;
  const author = await findRecord(context, userCollection, userId);
  const url = await createMessageLink(context, thread, message);
  const mailId = await queueCustomerMail(
    context,
    {
      to: thread.email,
      replyTo: author?.active
        ? { name: author.name, address: author.email }
        : undefined,
      subject: `New message from ${context.company.name}`,
      paragraphs: [
        body,
        photoIds.length > 0 &&
          `Open your page to see ${formatPhotoCount(photoIds.length)}.`,
        author?.active && `– ${author.name}`,
      ].filter(Boolean),
      action: {
        label: ACTION_LABELS[attachment?.kind] ?? 'View and reply',
        url,
      },
      ...mailOptions,
    },
    {
      resultTask: {
        name: 'recordMessageDelivery',
        payload: { threadId: thread.id, messageId: id },
      },
    },
  );
  await updateRow(context, 'messages', id, {
    mailId,
    deliveryState: 'pending',
    failureReason: null,
  });
  return url;
};

/** Mails a message that failed, or that was posted before the customer had an address. Otherwise it does nothing. */
export const retryMessageMail = async (context, messageId) => {
  const { threadId } = await getRecord(context, messageCollection, messageId);
  const thread = await lockThread(context, await getThread(context, threadId));
  if (!thread.email) {
    throw new HttpError(
      409,
      'no_email',
      'Add an e-mail address for this customer first.',
    );
  }
  const message = await context.db.queryRow(sql`
    SELECT * FROM messages WHERE company_id = ${context.company.id} AND id = ${messageId}
      AND sender = 'user' AND NOT internal AND (delivery_state = 'failed' OR mail_id IS NULL)`);
  if (message) {
    await mailMessage(context, thread, message);
    await touchThreads(context, [threadId]);
  }
  return getRecord(context, messageCollection, messageId);
};
