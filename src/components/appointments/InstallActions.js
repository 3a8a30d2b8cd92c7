// Rain delay and Cancel days, for the unfinished appointments of one install.
import { useAction } from '../../hooks/useAction';
import { useSubmitWrite } from '../../hooks/useWrites';
import { confirmAction } from '../../services/feedback';
import Button from '../common/Button';
import Columns from '../common/Columns';
import RainDelayButton from './RainDelayButton';

const InstallActions = ({ openAppointments }) => {
  const [{ jobId, installId }] = openAppointments;
  const submitWrite = useSubmitWrite();

  const [cancelInstall] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Cancel the remaining days?',
      message: 'They come off the whole crew’s schedule. The job stays open.',
      confirmLabel: 'Yes, cancel them',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitWrite('install.cancel', {
        id: installId,
        jobId,
        appointmentIds: openAppointments.map(appointment => appointment.id),
        at: new Date().toISOString(),
      });
    }
  });

  return (
    <Columns>
      <RainDelayButton appointment={openAppointments[0]} />
      <Button
        variant="dangerText"
        label="Cancel days"
        onPress={cancelInstall}
      />
    </Columns>
  );
};

export default InstallActions;
