// Job Detail's menu: its address, the records that it came from, and Cancel job.
import { useNavigation } from '@react-navigation/native';
import { useIsOwner } from '../../hooks/useAccount';
import { useCachedRecord } from '../../hooks/useRecords';
import { showActionMenu } from '../../services/feedback';
import IconButton from '../common/IconButton';

const JobMenuButton = ({
  job: { id, leadId, quoteId, customerId, status },
}) => {
  const { navigate } = useNavigation();
  const lead = useCachedRecord('leads', leadId);
  const isOwner = useIsOwner();
  const canOpenLead = isOwner || Boolean(lead);

  const showMenu = () =>
    showActionMenu('Job', [
      {
        label: 'Edit site address',
        icon: 'map-marker-outline',
        onPress: () => navigate('JobAddress', { jobId: id }),
      },
      {
        label: 'Open customer',
        icon: 'home-account',
        onPress: () => navigate('CustomerDetail', { customerId }),
      },
      canOpenLead && {
        label: 'Open lead',
        icon: 'account-outline',
        onPress: () => navigate('LeadDetail', { leadId }),
      },
      canOpenLead && {
        label: 'Open quote',
        icon: 'file-document-outline',
        onPress: () => navigate('QuoteBuilder', { quoteId }),
      },
      isOwner &&
        status !== 'cancelled' && {
          label: 'Cancel job',
          icon: 'cancel',
          isDestructive: true,
          onPress: () => navigate('JobCancellation', { jobId: id }),
        },
    ]);

  return (
    <IconButton icon="dots-vertical" label="More actions" onPress={showMenu} />
  );
};

export default JobMenuButton;
