// A thread's id is its lead's id, or its customer's when there is no lead.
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
export const replyAsCustomer = (pageUrl, { photos = [], ...fields }) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  photos.forEach(photo => form.append('photos', new Blob([photo]), 'roof.jpg'));
  return fetch(`${pageUrl}/messages`, { method: 'POST', body: form });
};
