// Asks a member before they give leads away, because they then lose sight of them.
import { canSeeLead } from '../../domain/access';
import { confirmAction } from '../services/feedback';
import { useCurrentUser } from './useAccount';
import { useRecordsById } from './useRecords';

/** Returns `confirmHandOver(subject, assigneeId)`, which resolves to true when the assignment may go ahead. */
export const useConfirmHandOver = () => {
  const user = useCurrentUser();
  const usersById = useRecordsById('users');
  return async (subject, assigneeId) =>
    canSeeLead(user, { assigneeId }) ||
    confirmAction({
      title: `Hand ${subject} to ${usersById[assigneeId].name}?`,
      message: 'You only see leads that are yours or unassigned.',
      confirmLabel: 'Hand over',
    });
};
