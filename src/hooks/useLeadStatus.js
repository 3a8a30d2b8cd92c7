// The status changes that a person makes to a lead.
import { useNavigation } from '@react-navigation/native';
import { COMMON_LOST_REASONS } from '../../domain/leads';
import { showActionMenu } from '../services/feedback';
import { useAction } from './useAction';
import { useOfferFollowUpClearing } from './useOfferFollowUpClearing';
import { useWinLead } from './useWinLead';
import { useSubmitWrite } from './useWrites';

export const useLeadStatus = lead => {
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();
  const winLead = useWinLead();
  const offerFollowUpClearing = useOfferFollowUpClearing();

  const submitStatus = async (status, lostReason) => {
    await submitWrite('lead.setStatus', {
      id: lead.id,
      status,
      lostReason,
      at: new Date().toISOString(),
    });
    if (status === 'lost') {
      await offerFollowUpClearing(lead);
    }
  };

  const askLostReason = () =>
    showActionMenu('Why was this lead lost?', [
      ...COMMON_LOST_REASONS.map(reason => ({
        label: reason,
        onPress: () => submitStatus('lost', reason),
      })),
      {
        label: 'Another reason…',
        onPress: () =>
          navigation.navigate('LeadLostReason', { leadId: lead.id }),
      },
    ]);

  const [changeStatus] = useAction(status => {
    if (status === 'lost') {
      return askLostReason();
    }
    return status === 'won' && lead.statusBeforeLost !== 'won'
      ? winLead(lead)
      : submitStatus(status);
  });

  return {
    submitStatus,
    changeStatus,
    reopenLead: () => changeStatus(lead.statusBeforeLost ?? 'new'),
  };
};
