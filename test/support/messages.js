// A thread's id is its lead's id, or its customer's when there is no lead.
import sql from 'sql-template-tag';
import { buildPhotoForm } from './photos.js';

export const sendMessage = (account, threadId, overrides) =>
  account.api.post(`/threads/${threadId}/messages`, {
    body: 'We can look at it tomorrow.',
    ...overrides,
  });

/** Resolves to the latest page of the thread's messages, newest first. */
export const listMessages = async (account, threadId) =>
  (await account.api.get(`/threads/${threadId}/messages`)).items;

/** Resolves to the URL of the customer's page. */
export const createCustomerLink = async (account, threadId) =>
  (await account.api.post(`/threads/${threadId}/links`)).url;

/** Submits the reply form of the customer's page. `photos` are Buffers. Resolves to the fetch Response. */
export const replyAsCustomer = (pageUrl, { photos = [], ...fields }) =>
  fetch(`${pageUrl}/messages`, {
    method: 'POST',
    body: buildPhotoForm(fields, photos, 'photos'),
  });

/** Resolves to the set of users with an unseen notification of `kind` for the thread. */
export const listNotifiedUserIds = async (server, threadId, kind) => {
  const rows = await server.db.queryRows(sql`
    SELECT user_id FROM notifications WHERE path = ${`/threads/${threadId}`} AND kind = ${kind} AND seen_at IS NULL`);
  return new Set(rows.map(row => row.userId));
};
