// Making a lead a customer, or linking it to one that exists. Only a person makes a link.
import { chooseOption, confirmAction, showToast } from '../services/feedback';
import { createId } from '../utils/createId';
import { useAction } from './useAction';
import { useContactMatches } from './useContactMatches';
import { useSubmitWrite } from './useWrites';

export const useLeadCustomer = lead => {
  const submitWrite = useSubmitWrite();
  const { customers: suggestedCustomers } = useContactMatches(
    lead.customerId ? {} : lead,
  );

  const submitLink = customerId =>
    submitWrite('lead.update', { id: lead.id, changes: { customerId } });

  const chooseCustomerId = () =>
    chooseOption({
      title: 'Is this a customer you already have?',
      options: [
        ...suggestedCustomers.map(({ id, name, address }) => ({
          value: id,
          icon: 'link-variant',
          label: `Link to ${name}`,
          detail: address,
        })),
        {
          value: null,
          icon: 'account-plus-outline',
          label: 'No, add a new customer',
        },
      ],
    });

  const [convertLead] = useAction(async () => {
    const customerId =
      suggestedCustomers.length > 0 ? await chooseCustomerId() : null;
    if (customerId) {
      await submitLink(customerId);
    } else if (customerId === null) {
      await submitWrite('customer.createFromLead', {
        id: createId(),
        leadId: lead.id,
      });
      showToast(`${lead.name} is now a customer`);
    }
  });

  const [linkCustomer] = useAction(submitLink);

  const [unlinkCustomer] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Unlink this lead from its customer?',
      message: 'The lead and the customer are both kept.',
      confirmLabel: 'Unlink',
    });
    if (isConfirmed) {
      await submitLink(null);
    }
  });

  return { suggestedCustomers, convertLead, linkCustomer, unlinkCustomer };
};
