// Setting, snoozing and completing follow-ups.
import { useNavigation } from '@react-navigation/native';
import noop from 'lodash-es/noop.js';
import pickBy from 'lodash-es/pickBy.js';
import { listFollowUpPresets } from '../../domain/followUps';
import { formatInstant } from '../../domain/time';
import { showActionMenu, showError, showToast } from '../services/feedback';
import { createId } from '../utils/createId';
import { useAccount, useCompany } from './useAccount';
import { useSubmitWrite } from './useWrites';

export const useFollowUpActions = () => {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const submitWrite = useSubmitWrite();
  const { timeZone } = useCompany();

  const listDueTimeActions = (saveDueTime, editorParams) => [
    ...listFollowUpPresets(new Date().toISOString(), timeZone).map(
      ({ label, dueAt }) => ({
        label,
        detail: formatInstant(dueAt, timeZone),
        icon: 'clock-outline',
        onPress: async () => {
          await saveDueTime(dueAt);
          showToast(`Follow-up set for ${formatInstant(dueAt, timeZone)}`);
        },
      }),
    ),
    {
      label: 'Pick a time or add a note',
      icon: 'calendar-edit-outline',
      onPress: () => navigation.navigate('FollowUpEditor', editorParams),
    },
  ];

  /** `fields` holds `dueAt` and the result of buildFollowUpParent. Resolves to the new id. */
  const createFollowUp = async fields => {
    const id = createId();
    await submitWrite('followUp.create', {
      assigneeId: userId,
      note: '',
      ...fields,
      id,
    });
    return id;
  };

  const updateFollowUp = (id, changes) =>
    submitWrite('followUp.update', { id, changes });

  const completeFollowUp = (id, outcome = null) =>
    submitWrite('followUp.complete', {
      id,
      outcome,
      at: new Date().toISOString(),
    });

  return {
    createFollowUp,
    updateFollowUp,
    completeFollowUp,

    /** `declineLabel` adds a last option that sets nothing. */
    askForNewFollowUp: (parent, { title, declineLabel }) => {
      const { leadId, quoteId, jobId } = parent;
      return showActionMenu(title, [
        ...listDueTimeActions(
          dueAt => createFollowUp({ ...parent, dueAt }),
          jobId ? { jobId } : pickBy({ leadId, quoteId }),
        ),
        declineLabel && { label: declineLabel, icon: 'check', onPress: noop },
      ]);
    },

    askForSnooze: ({ id }, title = 'Snooze until') =>
      showActionMenu(
        title,
        listDueTimeActions(dueAt => updateFollowUp(id, { dueAt }), {
          followUpId: id,
        }),
      ),

    markDone: async ({ id }) => {
      await completeFollowUp(id);
      showToast('Follow-up done', {
        label: 'Undo',
        onPress: () => submitWrite('followUp.reopen', { id }).catch(showError),
      });
    },
  };
};
