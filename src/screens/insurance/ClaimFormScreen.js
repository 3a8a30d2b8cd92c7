// Starts or edits a lead's insurance claim.
import { claimSchema } from '../../../domain/insuranceClaims';
import { pickChangedFields } from '../../../domain/validation';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSubmitWrite } from '../../hooks/useWrites';

const ClaimFormScreen = ({ route, navigation }) => {
  const { leadId } = route.params;
  const submitWrite = useSubmitWrite();
  const claim = useCachedRecord('insuranceClaims', leadId);
  const form = useForm({
    schema: claimSchema,
    initialValues: claim ?? claimSchema.getDefault(),
    onSubmit: async fields => {
      await submitWrite('claim.save', {
        id: leadId,
        isNew: !claim,
        changes: pickChangedFields(form.initialValues, fields),
      });
      if (claim) {
        navigation.goBack();
      } else {
        navigation.replace('ClaimDetail', { leadId });
      }
    },
  });

  return (
    <FormScreen
      title={claim ? 'Edit claim' : 'New insurance claim'}
      form={form}
      submitLabel="Save claim"
    >
      <Card title="Claim">
        <TextField name="carrier" label="Carrier" kind="name" />
        <TextField
          name="claimNumber"
          label="Claim number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateTimeField name="dateOfLoss" label="Date of loss" />
      </Card>
      <Card title="Carrier’s figures">
        <TextField
          name="replacementCost"
          label="Replacement cost"
          kind="money"
          hint="The RCV on the adjuster’s estimate, before supplements."
        />
        <Columns>
          <TextField name="depreciation" label="Depreciation" kind="money" />
          <TextField name="deductible" label="Deductible" kind="money" />
        </Columns>
        <SwitchField
          name="isDepreciationRecoverable"
          label="Depreciation is recoverable"
          detail="The carrier pays it when the work is done."
        />
      </Card>
      <Card title="Adjuster">
        <TextField name="adjusterName" label="Name" kind="name" />
        <TextField name="adjusterPhone" label="Phone" kind="phone" />
        <TextField name="adjusterEmail" label="E-mail" kind="email" />
      </Card>
    </FormScreen>
  );
};

export default ClaimFormScreen;
