// Online-only calls for threads, messages and quick replies.
export const fetchThread = (api, threadId) =>
  api.request({
    url: `/threads/${encodeURIComponent(threadId)}`,
    isBackground: true,
  });

export const createThreadLink = async (api, threadId) =>
  (await api.post(`/threads/${threadId}/links`)).url;

/** The link opens the message's document, or else the conversation. */
export const createMessageLink = async (api, messageId) =>
  (await api.post(`/messages/${messageId}/links`)).url;

export const revokeThreadLinks = (api, threadId) =>
  api.delete(`/threads/${threadId}/links`);

export const retryMessageMail = (api, messageId) =>
  api.post(`/messages/${messageId}/retry`);

export const markAllThreadsRead = api => api.post('/threads/read');

export const saveMessageSettings = (api, settings) =>
  api.patch('/message-settings', settings);
