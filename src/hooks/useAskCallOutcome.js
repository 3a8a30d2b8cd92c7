// Asks how a call went and when to try again. The sheet opens as the dialer does, so it is
// waiting when the user comes back. The answer is stored as a completed follow-up.
import {
  CALL_OUTCOME_LABELS,
  createDueClassifier,
} from '../../domain/followUps';
import { chooseOption } from '../services/feedback';
import {
  buildFollowUpParent,
  pickFollowUpParent,
} from '../services/localFollowUps';
import { toOptions } from '../utils/toOptions';
import { useAccount, useCompany } from './useAccount';
import { useFollowUpActions } from './useFollowUpActions';

const RETRY_TITLE = 'Try again when?';
const OUTCOME_ICONS = {
  talked: 'phone-in-talk-outline',
  voicemail: 'voicemail',
  no_answer: 'phone-missed-outline',
};
const OUTCOME_OPTIONS = toOptions(CALL_OUTCOME_LABELS).map(option => ({
  ...option,
  icon: OUTCOME_ICONS[option.value],
}));

/** Returns `askCallOutcome(leadId)`, which asks only those who may see the lead or its job. */
export const useAskCallOutcome = () => {
  const { recordStore, userId } = useAccount();
  const { timeZone } = useCompany();
  const { createFollowUp, completeFollowUp, askForNewFollowUp, askForSnooze } =
    useFollowUpActions();

  const findDueFollowUp = (leadId, now) => {
    const classifyDue = createDueClassifier(now, timeZone);
    return Object.values(recordStore.getState().followUps ?? {}).find(
      followUp =>
        followUp.leadId === leadId &&
        followUp.assigneeId === userId &&
        !followUp.completedAt &&
        classifyDue(followUp) !== 'later',
    );
  };

  const findParent = leadId => {
    const { leads = {}, jobs = {} } = recordStore.getState();
    return buildFollowUpParent({
      lead: leads[leadId],
      job: Object.values(jobs).find(job => job.leadId === leadId),
    });
  };

  return async leadId => {
    const now = new Date().toISOString();
    const dueFollowUp = findDueFollowUp(leadId, now);
    const parent = dueFollowUp
      ? pickFollowUpParent(dueFollowUp)
      : findParent(leadId);
    const outcome =
      parent &&
      (await chooseOption({
        title: 'How did the call go?',
        options: OUTCOME_OPTIONS,
      }));
    if (!outcome) {
      return;
    }
    const hasTalked = outcome === 'talked';
    const completedId =
      hasTalked && dueFollowUp
        ? dueFollowUp.id
        : await createFollowUp({ ...parent, dueAt: now });
    await completeFollowUp(completedId, outcome);
    // An unanswered call leaves the due follow-up open, so dismissing the sheet cannot lose it.
    if (dueFollowUp && !hasTalked) {
      await askForSnooze(dueFollowUp, RETRY_TITLE);
    } else {
      await askForNewFollowUp(parent, {
        title: hasTalked ? 'Follow up when?' : RETRY_TITLE,
        declineLabel: 'No follow-up needed',
      });
    }
  };
};
