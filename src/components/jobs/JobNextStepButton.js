// Job Detail's main action, which follows the job from starting the work to the last payment.
import { useNavigation } from '@react-navigation/native';
import { calculateUninvoicedAmount } from '../../../domain/invoices';
import { isNegative, isPositive } from '../../../domain/jobLedger';
import { useJobStatus } from '../../hooks/useJobStatus';
import Button from '../common/Button';

const START_STEP = {
  label: 'Start job',
  icon: 'hammer',
  status: 'in_progress',
};
const STEPS_BY_STATUS = {
  pending: START_STEP,
  scheduled: START_STEP,
  on_hold: { ...START_STEP, label: 'Resume job' },
  in_progress: { label: 'Mark completed', icon: 'check', status: 'completed' },
};

const getBillingStep = job => {
  if (isNegative(job.balance)) {
    return {
      label: 'Record refund',
      screenName: 'PaymentForm',
      kind: 'refund',
    };
  }
  return isPositive(calculateUninvoicedAmount(job))
    ? { label: 'Create final invoice', screenName: 'InvoiceForm' }
    : { label: 'Record payment', screenName: 'PaymentForm' };
};

const JobNextStepButton = ({ job }) => {
  const navigation = useNavigation();
  const { changeStatus } = useJobStatus(job);

  if (STEPS_BY_STATUS[job.status]) {
    const { status, ...buttonProps } = STEPS_BY_STATUS[job.status];
    return <Button {...buttonProps} onPress={() => changeStatus(status)} />;
  }
  const { label, screenName, ...params } = getBillingStep(job);
  return (
    <Button
      label={label}
      onPress={() =>
        navigation.navigate(screenName, { ...params, jobId: job.id })
      }
    />
  );
};

export default JobNextStepButton;
