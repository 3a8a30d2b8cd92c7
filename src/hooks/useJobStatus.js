// Queues a job's status changes. A change can be taken back from its toast.
import { JOB_STATUS_LABELS } from '../../domain/jobs';
import { confirmAction, showToast } from '../services/feedback';
import { useAction } from './useAction';
import { useOfferInstallCancellation } from './useOfferInstallCancellation';
import { useSubmitWrite } from './useWrites';

export const useJobStatus = job => {
  const submitWrite = useSubmitWrite();
  const offerInstallCancellation = useOfferInstallCancellation();
  const submitStatus = ({ status, completedAt }) =>
    submitWrite('job.changeStatus', {
      id: job.id,
      status,
      completedAt,
      at: new Date().toISOString(),
    });
  const [restoreStatus] = useAction(submitStatus);

  const [changeStatus] = useAction(async status => {
    await submitStatus({ status });
    if (status === 'completed') {
      await offerInstallCancellation(job.id);
    }
    showToast(`Moved to ${JOB_STATUS_LABELS[status]}`, {
      label: 'Undo',
      onPress: () => restoreStatus(job),
    });
  });

  const [reopenJob] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Reopen this job?',
      message:
        'It goes back to Pending at its full contract total. Credit notes stay, so invoice that work again.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed) {
      await submitWrite('job.reopen', { id: job.id });
    }
  });

  return { changeStatus, reopenJob };
};
