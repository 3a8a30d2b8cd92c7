// Asks whether a lost lead's open follow-ups should stop. One may be meant for next season, so none ends unasked.
import { confirmAction } from '../services/feedback';
import { formatCount } from '../utils/formatCount';
import { useAccount } from './useAccount';
import { useFollowUpActions } from './useFollowUpActions';

export const useOfferFollowUpClearing = () => {
  const { recordStore } = useAccount();
  const { completeFollowUp } = useFollowUpActions();

  return async lead => {
    const followUps = Object.values(
      recordStore.getState().followUps ?? {},
    ).filter(
      ({ leadId, jobId, completedAt }) =>
        leadId === lead.id && !jobId && !completedAt,
    );
    if (followUps.length === 0) {
      return;
    }
    const subject = formatCount(followUps.length, 'follow-up');
    const isConfirmed = await confirmAction({
      title: 'Stop following up?',
      message: `${lead.name} still has ${subject} set.`,
      confirmLabel: `Clear ${subject}`,
      cancelLabel: 'Keep reminding me',
    });
    if (isConfirmed) {
      await Promise.all(followUps.map(({ id }) => completeFollowUp(id)));
    }
  };
};
