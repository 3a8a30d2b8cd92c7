// Queues a write that takes up someone's time, asking first when it would double-book them.
import { findOverlaps } from '../../domain/appointments';
import { describeOverlaps } from '../../domain/appointmentText';
import { confirmAction } from '../services/feedback';
import { useAccount, useCompany } from './useAccount';
import { useSubmitWrite } from './useWrites';

/** Returns `submitBooking(type, payload, candidates)`, which resolves to false when the user backs out. */
export const useSubmitBooking = () => {
  const { recordStore } = useAccount();
  const submitWrite = useSubmitWrite();
  const { timeZone } = useCompany();

  const findLocalWarning = candidates => {
    const { appointments = {}, users } = recordStore.getState();
    const overlaps = findOverlaps(Object.values(appointments), candidates);
    return overlaps.length > 0
      ? describeOverlaps(overlaps, users, timeZone)
      : null;
  };

  /** Resolves to the server's overlap warning, or to null once the write is queued. */
  const submitAndAwaitServer = async (type, payload) => {
    try {
      await submitWrite(type, payload, { waitForServer: true });
      return null;
    } catch (error) {
      if (error.code !== 'overlap') {
        throw error;
      }
      return error.message;
    }
  };

  return async (type, payload, candidates) => {
    const warning =
      findLocalWarning(candidates) ??
      (await submitAndAwaitServer(type, payload));
    if (!warning) {
      return true;
    }
    const isConfirmed = await confirmAction({
      title: 'This overlaps another appointment',
      message: warning,
      confirmLabel: 'Book anyway',
      cancelLabel: 'Go back',
    });
    if (isConfirmed) {
      await submitAndAwaitServer(type, { ...payload, confirmOverlap: true });
    }
    return Boolean(isConfirmed);
  };
};
