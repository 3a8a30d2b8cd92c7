// Changes an appointment's status, with Undo.
import { APPOINTMENT_STATUS_LABELS } from '../../domain/appointments';
import { confirmAction, showError, showToast } from '../services/feedback';
import { useAction } from './useAction';
import { useOfferVisitUpdate } from './useAppointmentOffers';
import { useSubmitBooking } from './useSubmitBooking';
import { useSubmitWrite } from './useWrites';

const confirmCancellation = ({ contactName }) =>
  confirmAction({
    title: 'Cancel this appointment?',
    message: `The visit with ${contactName} comes off the schedule. You can put it back later.`,
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });

/** Returns `changeStatus(status)`, which shows its own failure. */
export const useAppointmentStatus = appointment => {
  const submitWrite = useSubmitWrite();
  const submitBooking = useSubmitBooking();
  const offerVisitUpdate = useOfferVisitUpdate();
  const { id, installId, status: currentStatus } = appointment;

  const buildCommand = (previousStatus, status) => ({
    id,
    installId,
    status,
    previousStatus,
    at: new Date().toISOString(),
  });
  const submitStatus = (previousStatus, status) =>
    submitWrite(
      'appointment.changeStatus',
      buildCommand(previousStatus, status),
    );

  const [changeStatus] = useAction(async status => {
    if (status === currentStatus) {
      return;
    }
    // The slot may have been taken since the cancellation.
    if (currentStatus === 'cancelled') {
      await submitBooking(
        'appointment.changeStatus',
        buildCommand(currentStatus, status),
        [{ ...appointment, status }],
      );
      return;
    }
    if (status === 'cancelled' && !(await confirmCancellation(appointment))) {
      return;
    }
    await submitStatus(currentStatus, status);
    showToast(`Marked ${APPOINTMENT_STATUS_LABELS[status].toLowerCase()}`, {
      label: 'Undo',
      onPress: () => submitStatus(status, currentStatus).catch(showError),
    });
    if (status === 'en_route' && currentStatus === 'scheduled') {
      await offerVisitUpdate('enRoute', appointment);
    }
  });
  return changeStatus;
};
