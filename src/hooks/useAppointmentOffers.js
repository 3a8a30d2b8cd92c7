// The questions that follow a schedule change: tell the customer, and give the assignee access.
import { canSeeJob, canSeeLead } from '../../domain/access';
import { composeCustomerUpdate } from '../../domain/appointmentText';
import { getFirstName } from '../../domain/names';
import { confirmAction } from '../services/feedback';
import { useAccount, useCompany } from './useAccount';
import { useOfferCustomerUpdate } from './useOfferCustomerUpdate';
import { useSubmitWrite } from './useWrites';

/** Returns `offerVisitUpdate(event, appointment)`; composeCustomerUpdate lists the events. */
export const useOfferVisitUpdate = () => {
  const { timeZone } = useCompany();
  const offerCustomerUpdate = useOfferCustomerUpdate();
  return async (event, appointment) => {
    const { leadId, customerId, contactName, phone, email } = appointment;
    const isBackdated =
      event !== 'enRoute' && appointment.endAt < new Date().toISOString();
    if (appointment.canMessage && !isBackdated) {
      await offerCustomerUpdate({
        leadId,
        customerId,
        contactName,
        phone,
        email,
        body: composeCustomerUpdate(event, appointment, timeZone),
      });
    }
  };
};

/** Returns `offerAccess(assigneeId, { lead, job })`, which asks only when the assignee cannot see that record. */
export const useOfferAccess = () => {
  const { recordStore } = useAccount();
  const submitWrite = useSubmitWrite();

  const offerLead = async (assignee, lead) => {
    const firstName = getFirstName(assignee.name);
    const isConfirmed = await confirmAction({
      title: `Hand this lead to ${firstName}?`,
      message: `${firstName} has the appointment, but can’t open, message or quote ${lead.name} while the lead is someone else’s.`,
      confirmLabel: 'Hand over lead',
      cancelLabel: 'Just the appointment',
    });
    if (isConfirmed) {
      await submitWrite('lead.update', {
        id: lead.id,
        changes: { assigneeId: assignee.id },
      });
    }
  };

  const offerCrewMembership = async (assignee, job) => {
    const firstName = getFirstName(assignee.name);
    const isConfirmed = await confirmAction({
      title: `Add ${firstName} to the crew?`,
      message: `${firstName} has the appointment, but only the crew can open the job, with its messages and prices.`,
      confirmLabel: 'Add to crew',
      cancelLabel: 'Just the appointment',
    });
    if (isConfirmed) {
      await submitWrite('job.update', {
        id: job.id,
        changes: { crewIds: [...job.crewIds, assignee.id] },
        previousCrewIds: job.crewIds,
      });
    }
  };

  return async (assigneeId, { lead, job }) => {
    const assignee = recordStore.getState().users[assigneeId];
    if (job && !canSeeJob(assignee, job)) {
      await offerCrewMembership(assignee, job);
    } else if (lead && !canSeeLead(assignee, lead)) {
      await offerLead(assignee, lead);
    }
  };
};
