// Outbox write types for messages.
import { buildPreview, summarizeLastMessage } from '../../../domain/messages';
import { deriveThread } from '../localThreads';
import { advanceLeadLocally } from './leadWrites';

const getContactName = (records, threadId) =>
  records.threads?.[threadId]?.name ?? 'a customer';

const insertMessageLocally = (draft, fields, { userId, at }) => {
  const message = {
    ...fields,
    sequence: null,
    sender: 'user',
    userId,
    attachment: null,
    deliveryState: 'pending',
    createdAt: at,
  };
  draft.insert('messages', message);

  const { threadId, internal } = fields;
  const thread =
    draft.get('threads', threadId) ?? deriveThread(draft, threadId);
  if (thread) {
    draft.insert('threads', thread);
    draft.update('threads', threadId, summarizeLastMessage(message));
  }
  if (!internal) {
    advanceLeadLocally(draft, threadId, 'contacted', at);
  }
};

export const messageWrites = {
  'message.send': {
    isShownWhenRefused: true,
    describe: ({ threadId, internal, body, photoIds }, records) =>
      `${internal ? 'Team-only note about' : 'Message to'} ${getContactName(records, threadId)}: ${buildPreview({ body, photoIds })}`,
    getLinkPath: ({ threadId }) => `/threads/${threadId}`,
    // `threadId` is also the id of the lead or customer, which may itself be waiting in the outbox.
    listDependencyIds: ({ threadId, photoIds }) => [threadId, ...photoIds],
    getOrderKey: ({ threadId }) => threadId,
    buildRequest: ({ id, threadId, body, photoIds, internal }) => ({
      method: 'POST',
      url: `/threads/${threadId}/messages`,
      data: { id, body, photoIds, internal },
    }),
    buildForwardRequest: message => ({
      method: 'POST',
      url: '/forwarded/messages',
      data: message,
    }),
    applyLocally: insertMessageLocally,
  },

  // `id` is unique to the write, so that it holds up no write to the lead that shares the thread's id.
  'thread.read': {
    isSilent: true,
    describe: ({ threadId }, records) =>
      `Messages from ${getContactName(records, threadId)} marked as read`,
    getLinkPath: ({ threadId }) => `/threads/${threadId}`,
    buildRequest: ({ threadId, sequence }) => ({
      method: 'POST',
      url: `/threads/${threadId}/read`,
      data: { sequence },
    }),
    applyLocally: (draft, { threadId, sequence }) =>
      draft.update('threads', threadId, ({ unreadCount, lastSequence }) => ({
        unreadCount: Math.min(unreadCount, lastSequence - sequence),
      })),
  },
};
