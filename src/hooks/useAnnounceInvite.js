// Confirms that an invite was mailed, and offers its link for crew who rarely read e-mail.
import { showError, showToast } from '../services/feedback';
import { useCompany } from './useAccount';
import { useLinkHandOff } from './useLinkHandOff';

export const useAnnounceInvite = () => {
  const company = useCompany();
  const handOffLink = useLinkHandOff();
  return ({ email, url }) =>
    showToast(`Invite on its way to ${email}`, {
      label: 'Share link',
      onPress: () =>
        handOffLink({
          url,
          message: `Join ${company.name} on Eavesline:`,
        }).catch(showError),
    });
};
