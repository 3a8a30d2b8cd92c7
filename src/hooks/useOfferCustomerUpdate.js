// Asks whether to tell the customer of a change, and sends the message on a yes.
import { getThreadId } from '../../domain/messages';
import { confirmAction, showError, showToast } from '../services/feedback';
import { findLocalThread } from '../services/localThreads';
import { useAccount } from './useAccount';
import { useSendMessage } from './useSendMessage';
import { useTextCustomer } from './useTextCustomer';

/**
 * Returns `offerCustomerUpdate({ leadId, customerId, contactName, phone, email, body })`, which never
 * rejects. `phone` and `email` are used when the device holds neither the thread nor its contact.
 */
export const useOfferCustomerUpdate = () => {
  const { recordStore } = useAccount();
  const sendMessage = useSendMessage();
  const textCustomer = useTextCustomer();

  const sendUpdate = async (thread, body) => {
    await sendMessage(thread, { body });
    if (thread.email) {
      showToast('Message queued to send');
    } else {
      await textCustomer(thread, { body });
    }
  };

  return async ({ contactName, body, ...contact }) => {
    const id = getThreadId(contact);
    const thread = findLocalThread(recordStore.getState(), id) ?? {
      ...contact,
      id,
    };
    if (!thread.email && !thread.phone) {
      return;
    }
    const shouldSend = await confirmAction({
      title: `Tell ${contactName}?`,
      message: body,
      confirmLabel: 'Send message',
      cancelLabel: 'Not now',
    });
    if (shouldSend) {
      await sendUpdate(thread, body).catch(showError);
    }
  };
};
