// Offers to send a message from the phone itself, with a link to the customer's page.
import { showToast } from '../services/feedback';
import {
  createMessageLink,
  createThreadLink,
} from '../services/messageService';
import { useAccount } from './useAccount';
import { useLinkHandOff } from './useLinkHandOff';

/** Returns `textCustomer(thread, message)`. `message` is a saved one, or `{ body }` for one just queued. */
export const useTextCustomer = () => {
  const { api, outbox } = useAccount();
  const handOffLink = useLinkHandOff();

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

  return async (thread, { id, body, attachment }) => {
    const url = await createLinkIfOnline(thread.id, id);
    const needsLink = !body || Boolean(attachment);
    // An SMS often gets through where data does not, so plain text goes without its link.
    if (url || !needsLink) {
      await handOffLink({ url, phone: thread.phone, message: body });
    } else {
      showToast('This text needs a link. Tap Text it when you have signal.');
    }
  };
};
