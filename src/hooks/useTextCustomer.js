// Offers to send a message from the phone itself, with a link to the customer's page.
import { createThreadLink } from '../services/messageService';
import { useAccount } from './useAccount';
import { useLinkHandOff } from './useLinkHandOff';

/** Returns `textCustomer(thread, message)`. */
export const useTextCustomer = () => {
  const { api, outbox } = useAccount();
  const handOffLink = useLinkHandOff();

  // A text often gets through where data does not, so offline it goes without the link.
  const createLinkIfOnline = async threadId => {
    if (!api.store.getState().isOnline) {
      return null;
    }
    try {
      await outbox.waitUntilSent(threadId);
      return await createThreadLink(api, threadId);
    } catch (error) {
      if (error.code === 'unreachable') {
        return null;
      }
      throw error;
    }
  };

  return async ({ id, phone }, message) =>
    handOffLink({ url: await createLinkIfOnline(id), phone, message });
};
