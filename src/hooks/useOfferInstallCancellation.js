// A job that ends early would keep its crew booked, and reminded, for the days that were left.
import groupBy from 'lodash-es/groupBy.js';
import { isAppointmentOpen } from '../../domain/appointments';
import { confirmAction } from '../services/feedback';
import { useAccount } from './useAccount';
import { useSubmitWrite } from './useWrites';

/** Returns `offerInstallCancellation(jobId)`, which asks only when the job has install days that have not started. */
export const useOfferInstallCancellation = () => {
  const { recordStore } = useAccount();
  const submitWrite = useSubmitWrite();

  return async jobId => {
    const at = new Date().toISOString();
    const futureDays = Object.values(
      recordStore.getState().appointments ?? {},
    ).filter(
      appointment =>
        appointment.jobId === jobId &&
        appointment.installId &&
        appointment.startAt > at &&
        isAppointmentOpen(appointment),
    );
    const isConfirmed =
      futureDays.length > 0 &&
      (await confirmAction({
        title: 'Free the install days that are left?',
        message: 'The job is done, but its crew is still booked on it.',
        confirmLabel: 'Free them',
        cancelLabel: 'Keep them',
      }));
    if (!isConfirmed) {
      return;
    }
    for (const [id, days] of Object.entries(groupBy(futureDays, 'installId'))) {
      await submitWrite('install.cancel', {
        id,
        jobId,
        appointmentIds: days.map(day => day.id),
        startsAfter: at,
        at,
      });
    }
  };
};
