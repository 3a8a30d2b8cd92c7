// Queues a message, after the uploads of its photos.
import { createId } from '../utils/createId';
import { useAccount } from './useAccount';

/** Returns `sendMessage(thread, { body, photos?, internal? })`. */
export const useSendMessage = () => {
  const { outbox } = useAccount();

  // Depending on it keeps a conversation in order when an earlier message needs a second attempt.
  const findPendingMessageId = threadId =>
    outbox.store
      .getState()
      .entries.findLast(
        ({ type, state, payload }) =>
          type === 'message.send' &&
          state === 'pending' &&
          payload.threadId === threadId,
      )?.recordId;

  return async (thread, { body, internal = false }) => {
    await outbox.submit('message.send', {
      id: createId(),
      threadId: thread.id,
      body,
      internal,
      photoIds: [],
      previousMessageId: findPendingMessageId(thread.id),
    });
  };
};
