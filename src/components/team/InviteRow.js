// An invite that has not been used yet. A tap offers to resend or revoke it.
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAnnounceInvite } from '../../hooks/useAnnounceInvite';
import { useNow } from '../../hooks/useNow';
import { useOnlineCall } from '../../hooks/useWrites';
import { showActionMenu, showToast } from '../../services/feedback';
import { resendInvite, revokeInvite } from '../../services/teamService';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

const InviteRow = ({ invite }) => {
  const { timeZone } = useCompany();
  const isExpired = invite.expiresAt <= useNow();
  const callOnline = useOnlineCall();
  const announceInvite = useAnnounceInvite();

  const [openMenu] = useAction(() =>
    showActionMenu(invite.email, [
      {
        label: 'Resend invite',
        icon: 'email-sync-outline',
        onPress: async () =>
          announceInvite(await callOnline(resendInvite, invite.id)),
      },
      {
        label: 'Revoke invite',
        icon: 'email-remove-outline',
        isDestructive: true,
        onPress: async () => {
          await callOnline(revokeInvite, invite.id);
          showToast('Invite revoked');
        },
      },
    ]),
  );

  return (
    <ListRow
      icon={isExpired ? 'email-alert-outline' : 'email-fast-outline'}
      title={invite.email}
      detail={
        isExpired
          ? 'Expired. Tap to resend.'
          : `Link works until ${formatInstant(invite.expiresAt, timeZone, 'MMM D')}`
      }
      trailing={<Icon name="dots-vertical" />}
      onPress={openMenu}
    />
  );
};

export default InviteRow;
