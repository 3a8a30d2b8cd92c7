// A job keeps its own address, so a change to its lead's address asks whether the job follows.
import { OPEN_JOB_STATUSES } from '../../domain/jobs';
import { confirmAction } from '../services/feedback';
import { useAccount } from './useAccount';
import { useSubmitWrite } from './useWrites';

export const useOfferJobAddressChange = () => {
  const { recordStore } = useAccount();
  const submitWrite = useSubmitWrite();

  return async (leadId, address) => {
    const jobs = Object.values(recordStore.getState().jobs ?? {}).filter(
      job =>
        job.leadId === leadId &&
        OPEN_JOB_STATUSES.includes(job.status) &&
        job.address !== address,
    );
    const isConfirmed =
      jobs.length > 0 &&
      (await confirmAction({
        title: 'Change the job’s address too?',
        message: `The crew would go to ${address}.`,
        confirmLabel: 'Change it',
        cancelLabel: 'Only the lead',
      }));
    if (isConfirmed) {
      await Promise.all(
        jobs.map(({ id }) =>
          submitWrite('job.correctAddress', { id, address }),
        ),
      );
    }
  };
};
