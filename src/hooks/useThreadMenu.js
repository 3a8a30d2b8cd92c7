// The menu of a thread: its lead, job and customer, and the customer's links.
import { useNavigation } from '@react-navigation/native';
import { confirmAction, showActionMenu, showToast } from '../services/feedback';
import {
  createThreadLink,
  revokeThreadLinks,
} from '../services/messageService';
import { useAccount, useCompany, useIsOwner } from './useAccount';
import { useAction } from './useAction';
import { useLinkHandOff } from './useLinkHandOff';
import { useCachedRecord, useRecordsWhere } from './useRecords';

export const useThreadMenu = ({ id, leadId, customerId, name, phone }) => {
  const { navigate } = useNavigation();
  const { api, outbox } = useAccount();
  const company = useCompany();
  const handOffLink = useLinkHandOff();
  const isOwner = useIsOwner();
  const lead = useCachedRecord('leads', leadId);
  const [job] = useRecordsWhere('jobs', 'leadId', leadId);

  const sendLink = async () => {
    await outbox.waitUntilSent(id);
    await handOffLink({
      url: await createThreadLink(api, id),
      phone,
      message: `Your messages, quotes and visits from ${company.name}:`,
    });
  };

  const revokeLinks = async () => {
    const isConfirmed = await confirmAction({
      title: 'Turn off their links?',
      message: `Every link sent to ${name} so far stops working, quote links too. Your next message brings a new one.`,
      confirmLabel: 'Turn off links',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeThreadLinks(api, id);
      showToast('Links turned off');
    }
  };

  const [openMenu] = useAction(() =>
    showActionMenu(name, [
      (lead || (leadId && isOwner)) && {
        label: 'Open lead',
        icon: 'account-outline',
        onPress: () => navigate('LeadDetail', { leadId }),
      },
      job && {
        label: 'Open job',
        icon: 'home-roof',
        onPress: () => navigate('JobDetail', { jobId: job.id }),
      },
      customerId && {
        label: 'Open customer',
        icon: 'card-account-details-outline',
        onPress: () => navigate('CustomerDetail', { customerId }),
      },
      {
        label: 'Send a link to their page',
        icon: 'link-variant',
        onPress: sendLink,
      },
      {
        label: 'Turn off their links',
        icon: 'link-variant-off',
        isDestructive: true,
        onPress: revokeLinks,
      },
    ]),
  );
  return openMenu;
};
