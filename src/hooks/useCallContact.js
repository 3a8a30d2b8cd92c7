// Dials a contact, queues the timeline entry that makes a new lead contacted, and asks how it went.
import { Linking } from 'react-native';
import { formatPhone } from '../../domain/phones';
import { useAction } from './useAction';
import { useAskCallOutcome } from './useAskCallOutcome';
import { useSubmitWrite } from './useWrites';

const dialPhone = phone =>
  Linking.openURL(`tel:${phone}`).catch(cause => {
    throw new Error(
      `No call was placed. The number is ${formatPhone(phone)}.`,
      { cause },
    );
  });

/** Returns `callContact({ phone, name, leadId?, customerId? })`, which shows its own failure. */
export const useCallContact = () => {
  const submitWrite = useSubmitWrite();
  const askCallOutcome = useAskCallOutcome();
  const [callContact] = useAction(
    async ({ phone, name, leadId, customerId }) => {
      const at = new Date().toISOString();
      await dialPhone(phone);
      if (leadId) {
        await submitWrite('lead.call', { id: leadId, name, at });
        await askCallOutcome(leadId);
      } else if (customerId) {
        await submitWrite('customer.call', { id: customerId, name, at });
      }
    },
  );
  return callContact;
};
