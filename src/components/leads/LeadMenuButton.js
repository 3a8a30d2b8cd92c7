// Lead Detail's overflow menu.
import { isLeadOpen } from '../../../domain/leads';
import { showActionMenu } from '../../services/feedback';
import IconButton from '../common/IconButton';

const LeadMenuButton = ({ lead, onEdit, onConvert, onUnlink, onMarkLost }) => {
  const openMenu = () =>
    showActionMenu(lead.name, [
      { label: 'Edit lead', icon: 'pencil-outline', onPress: onEdit },
      !lead.customerId && {
        label: 'Convert to customer',
        icon: 'account-check-outline',
        onPress: onConvert,
      },
      lead.customerId &&
        isLeadOpen(lead) && {
          label: 'Unlink from customer',
          icon: 'link-variant-off',
          onPress: onUnlink,
        },
      lead.status === 'lost'
        ? {
            label: 'Change lost reason',
            icon: 'comment-edit-outline',
            onPress: onMarkLost,
          }
        : {
            label: 'Mark lost',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: onMarkLost,
          },
    ]);
  return (
    <IconButton icon="dots-vertical" label="More actions" onPress={openMenu} />
  );
};

export default LeadMenuButton;
