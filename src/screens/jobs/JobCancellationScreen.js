// Cancels a job, with a reason and the amount that the customer still pays.
import {
  assertCancellationCharge,
  jobCancellationSchema,
} from '../../../domain/jobs';
import { formatMoney } from '../../../domain/numbers';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useForm } from '../../hooks/useForm';
import { useSubmitWrite } from '../../hooks/useWrites';

const JobCancellationScreen = ({ job, navigation }) => {
  const submitWrite = useSubmitWrite();
  const form = useForm({
    schema: jobCancellationSchema,
    initialValues: jobCancellationSchema.getDefault(),
    onSubmit: async cancellation => {
      assertCancellationCharge(job, cancellation);
      await submitWrite('job.cancel', { ...cancellation, id: job.id });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Cancel job"
      subtitle={job.customerName}
      form={form}
      submitLabel="Cancel this job"
      submitVariant="danger"
    >
      <Card>
        <TextField name="reason" label="Reason" kind="multiline" />
        <TextField
          name="charge"
          label="Amount to keep"
          kind="money"
          hint={`For work done or materials ordered, tax included. ${formatMoney(job.paidTotal)} has been paid.`}
        />
      </Card>
      <Notice message="Invoices above that amount get a credit note, and payments above it show as a refund owed. The job’s upcoming appointments are cancelled and the crew is told." />
    </FormScreen>
  );
};

export default withJob(JobCancellationScreen, 'Cancel job');
