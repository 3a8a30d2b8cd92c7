// Messages from the customer, and the staff who are told of them.
import sql from 'sql-template-tag';
import { isOwner } from '../../domain/access.js';
import { buildPreview } from '../../domain/messages.js';
import { notifyUsers } from '../notifications/notify.js';
import { appendMessage } from './appendMessage.js';
import { lockThread } from './threads.js';
import { listThreadViewers, markMessageUnread } from './unreadMessages.js';

/** The assignee, the job's seller and crew, and whoever wrote last. With no assignee, also the owners. */
const listRecipientIds = async (context, thread) => {
  const { db, company } = context;
  const { assigneeId, jobStaffIds, lastAuthorId } = await db.queryRow(sql`
    SELECT
      (SELECT assignee_id FROM leads WHERE company_id = ${company.id} AND id = ${thread.leadId}),
      ARRAY(SELECT unnest(crew_ids || sold_by_id) FROM jobs
        WHERE company_id = ${company.id} AND lead_id = ${thread.leadId}) AS job_staff_ids,
      (SELECT user_id FROM messages
        WHERE company_id = ${company.id} AND thread_id = ${thread.id} AND sender = 'user' AND NOT internal
        ORDER BY sequence DESC LIMIT 1) AS last_author_id`);
  const involvedIds = [assigneeId, lastAuthorId, ...jobStaffIds];
  const viewers = await listThreadViewers(context, thread.id);
  const hasAssignee = viewers.some(viewer => viewer.id === assigneeId);
  return viewers
    .filter(
      viewer =>
        involvedIds.includes(viewer.id) || (!hasAssignee && isOwner(viewer)),
    )
    .map(viewer => viewer.id);
};

export const postCustomerMessage = async (
  context,
  thread,
  { id, body, photoIds },
) => {
  const message = await appendMessage(
    context,
    await lockThread(context, thread),
    { id, sender: 'customer', body, photoIds },
  );
  await markMessageUnread(context, message);
  await notifyUsers(context, {
    userIds: await listRecipientIds(context, thread),
    kind: 'customer_message',
    title: `Message from ${thread.name}`,
    body: buildPreview(message),
    path: `/threads/${thread.id}`,
  });
};
