// Signs out, after a warning when that would erase unsent work.
import { confirmAction } from '../services/feedback';
import { formatCount } from '../utils/formatCount';
import { useSession } from './useSession';
import { useUnsentEntries } from './useUnsentEntries';

export const useSignOut = () => {
  const session = useSession();
  const unsentCount = useUnsentEntries().length;
  return async () => {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirmAction({
        title: `${formatCount(unsentCount, 'change')} not sent yet`,
        message:
          'Signing out erases unsent work from this device. Stay signed in until it’s sent to keep it.',
        confirmLabel: 'Erase and sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await session.signOut();
    }
  };
};
