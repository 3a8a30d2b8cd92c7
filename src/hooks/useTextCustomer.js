// Offers to send a message from the phone itself, with a link to the customer's page.
import {
  createMessageLink,
  createThreadLink,
} from '../services/messageService';
import { useAccount } from './useAccount';
import { useLinkHandOff } from './useLinkHandOff';

/** Returns `textCustomer(thread, text, messageId?)`. With `messageId`, the link opens that message's document. */
export const useTextCustomer = () => {
  const { api, outbox } = useAccount();
  const handOffLink = useLinkHandOff();

  // A text often gets through where data does not, so offline it goes without the link.
  const createLinkIfOnline = async (threadId, messageId) => {
    if (!api.store.getState().isOnline) {
      return null;
    }
    try {
      await outbox.waitUntilSent(threadId);
      return await (messageId
        ? createMessageLink(api, messageId)
        : createThreadLink(api, threadId));
    } catch (error) {
      if (error.code === 'unreachable') {
        return null;
      }
      throw error;
    }
  };

  return async ({ id, phone }, message, messageId) =>
    handOffLink({
      url: await createLinkIfOnline(id, messageId),
      phone,
      message,
    });
};
