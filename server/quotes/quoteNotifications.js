// Tells staff about a customer's answer to a quote.
import { getRecord } from '../access/records.js';
import leadCollection from '../leads/leadCollection.js';
import { notifyUsers } from '../notifications/notify.js';
import { listOwnerIds } from '../team/userQueries.js';

/** Notifies the owners and the lead's assignee or, when it has none, the quote's author. */
export const notifyQuoteStaff = async (
  context,
  quote,
  { title, body, extraUserId },
) => {
  const { assigneeId } = await getRecord(context, leadCollection, quote.leadId);
  await notifyUsers(context, {
    userIds: [
      ...(await listOwnerIds(context)),
      assigneeId ?? quote.createdById,
      extraUserId,
    ],
    kind: 'quote_answered',
    title,
    body,
    path: `/quotes/${quote.id}`,
  });
};
