// Leads and customers that have a phone or e-mail: from the device at once, then from the server.
import { useDeferredValue, useMemo } from 'react';
import { canSeeLead } from '../../domain/access';
import { sharesPhoneOrEmail } from '../../domain/customers';
import { fetchContactMatches } from '../services/leadService';
import { useAccount, useCurrentUser } from './useAccount';
import { useDebouncedValue } from './useDebouncedValue';
import { useRecords } from './useRecords';
import { useServerQuery } from './useServerQuery';

const NO_RECORDS = [];

/** `phone` and `email` are normalized, or null. Returns `{ leads, customers }`. */
export const useContactMatches = ({ phone, email }) => {
  const { workingSet } = useAccount();
  const user = useCurrentUser();
  const requestedContact = {
    phone: useDebouncedValue(phone),
    email: useDebouncedValue(email),
  };
  useServerQuery({
    queryKey: ['contactMatches', requestedContact],
    enabled: Boolean(requestedContact.phone || requestedContact.email),
    fetchData: async api => {
      const { leads, customers } = await fetchContactMatches(
        api,
        requestedContact,
      );
      workingSet.addRecords('leads', leads);
      workingSet.addRecords('customers', customers);
      return null;
    },
  });

  // Deferred, so that scanning every contact delays neither a screen's first frame nor a save.
  const leads = useDeferredValue(useRecords('leads'), NO_RECORDS);
  const customers = useDeferredValue(useRecords('customers'), NO_RECORDS);
  return useMemo(() => {
    const isMatch = contact => sharesPhoneOrEmail(contact, { phone, email });
    return {
      leads: leads.filter(lead => isMatch(lead) && canSeeLead(user, lead)),
      customers: customers.filter(isMatch),
    };
  }, [leads, customers, phone, email, user]);
};
