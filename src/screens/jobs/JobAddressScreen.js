// Corrects a job's site address.
import { jobAddressSchema } from '../../../domain/jobs';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useForm } from '../../hooks/useForm';
import { useSubmitWrite } from '../../hooks/useWrites';

const JobAddressScreen = ({ job, navigation }) => {
  const submitWrite = useSubmitWrite();
  const form = useForm({
    schema: jobAddressSchema,
    initialValues: { address: job.address },
    onSubmit: async ({ address }) => {
      if (form.dirty) {
        await submitWrite('job.correctAddress', { id: job.id, address });
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Site address"
      subtitle={job.customerName}
      form={form}
      submitLabel="Save address"
    >
      <Card>
        <TextField
          name="address"
          label="Address"
          kind="address"
          autoComplete="off"
          hint="The crew is told, and their appointments follow. A supplier who has your order is not told."
        />
      </Card>
    </FormScreen>
  );
};

export default withJob(JobAddressScreen, 'Site address');
