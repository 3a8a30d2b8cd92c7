import sql from 'sql-template-tag';
import { MAIL_FAILURE_MESSAGES } from '../../domain/messages.js';
import { runInTransaction } from '../database/database.js';
import { lockRow } from '../database/rows.js';
import { notifyUsers } from '../notifications/notify.js';
import { touchThreads } from './threads.js';
import { listThreadViewers } from './unreadMessages.js';

const notifyAuthorOfFailure = async (context, thread, message) => {
  const viewers = await listThreadViewers(context, thread.id);
  await notifyUsers(context, {
    userIds: viewers.map(({ id }) => id).filter(id => id === message.userId),
    kind: 'message_failed',
    title: `Your e-mail to ${thread.name} didn’t go out`,
    body: MAIL_FAILURE_MESSAGES[message.failureReason],
    path: `/threads/${thread.id}`,
  });
};

const recordMessageDelivery = (
  taskContext,
  { threadId, messageId, mailId, isDelivered, failureReason },
) =>
  runInTransaction(taskContext, async context => {
    const thread = await lockRow(context, 'threads', threadId);
    // Matching mail_id ignores the late result of a mail that a retry has replaced.
    const message = await context.db.queryRow(sql`
      UPDATE messages SET delivery_state = ${isDelivered ? 'sent' : 'failed'}, failure_reason = ${failureReason}
      WHERE company_id = ${context.company.id} AND id = ${messageId} AND mail_id = ${mailId}
      RETURNING user_id, failure_reason`);
    await touchThreads(context, [threadId]);
    if (message?.failureReason) {
      await notifyAuthorOfFailure(context, thread, message);
    }
  });

export default { recordMessageDelivery: { run: recordMessageDelivery } };
