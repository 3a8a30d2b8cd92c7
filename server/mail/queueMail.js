// Queues mail in the caller's transaction.
import { queueTask } from '../background/queue.js';
import { insertRow } from '../database/rows.js';

// With graphile-worker's exponential backoff, the last attempt is about 29 minutes after the first.
const MAX_DELIVERY_ATTEMPTS = 8;

/**
 * `content` is `{ to, subject, paragraphs, action?: { label, url }, fromName?, replyTo?,
 * footer?, attachments?: [{ filename, fileId }] }`, all plain text. Resolves to the mail's id.
 * `resultTask` (`{ name, payload }`) is queued with `{ mailId, isDelivered, failureReason }` added
 * to its payload once delivery succeeds or is abandoned.
 */
export const queueMail = async (context, content, { resultTask } = {}) => {
  const { db, company, now } = context;
  const mail = await insertRow(db, 'outgoing_mails', {
    companyId: company?.id,
    content: { fromName: company?.name ?? 'Eavesline', ...content },
    resultTask,
    createdAt: now,
  });
  await queueTask(
    context,
    'deliverMail',
    { mailId: mail.id },
    { maxAttempts: MAX_DELIVERY_ATTEMPTS },
  );
  return mail.id;
};
