// Adds, edits or removes one of a job's costs.
import { findEntry } from '../../../domain/entryLists';
import { COST_CATEGORY_LABELS, jobCostSchema } from '../../../domain/jobCosts';
import RemoveEntryButton from '../../components/billing/RemoveEntryButton';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { withJobCosts } from '../../components/jobs/withRecord';
import { useForm } from '../../hooks/useForm';
import { useSubmitWrite } from '../../hooks/useWrites';
import { createId } from '../../utils/createId';
import { toOptions } from '../../utils/toOptions';

const NEW_COST = { ...jobCostSchema.getDefault(), category: 'materials' };

const JobCostFormScreen = ({ jobCosts, route, navigation }) => {
  const { jobId, entryId } = route.params;
  const submitWrite = useSubmitWrite();
  const cost = findEntry(jobCosts.items, entryId);
  const form = useForm({
    schema: jobCostSchema,
    initialValues: cost ?? NEW_COST,
    onSubmit: async fields => {
      const id = cost?.id ?? createId();
      await submitWrite('jobCost.save', { ...fields, id, jobId });
      navigation.goBack();
    },
  });
  const removeCost = () =>
    submitWrite('jobCost.remove', { id: cost.id, jobId });

  return (
    <FormScreen
      title={cost ? 'Cost' : 'New cost'}
      form={form}
      submitLabel="Save cost"
      actions={
        cost && (
          <RemoveEntryButton
            noun="cost"
            message="It will no longer count against the margin."
            onRemove={removeCost}
          />
        )
      }
    >
      <Card>
        <SelectField
          name="category"
          label="Category"
          options={toOptions(COST_CATEGORY_LABELS)}
        />
        <TextField name="amount" label="Amount" kind="money" />
        <TextField
          name="description"
          label="Description"
          hint="The supplier, crew or receipt number."
        />
      </Card>
    </FormScreen>
  );
};

export default withJobCosts(JobCostFormScreen, 'Cost');
