// Adds a lead by hand.
import {
  leadSchema,
  ROOF_TYPE_LABELS,
  URGENCY_LABELS,
} from '../../../domain/leads';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import SelectField from '../../components/forms/SelectField';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useSubmitWrite } from '../../hooks/useWrites';
import { createId } from '../../utils/createId';
import { toOptions } from '../../utils/toOptions';

const LeadFormScreen = ({ navigation }) => {
  const submitWrite = useSubmitWrite();
  const form = useForm({
    schema: leadSchema,
    initialValues: leadSchema.getDefault(),
    onSubmit: async fields => {
      const id = createId();
      await submitWrite('lead.create', { ...fields, id });
      navigation.replace('LeadDetail', { leadId: id });
    },
  });

  return (
    <FormScreen title="New lead" form={form} submitLabel="Save lead">
      <Card title="Contact">
        <TextField name="name" label="Name" kind="name" />
        <TextField name="phone" label="Phone" kind="phone" />
        <TextField name="email" label="E-mail" kind="email" />
        <TextField name="address" label="Address" kind="address" />
      </Card>
      <Card title="Project">
        <TextField name="issue" label="Issue" kind="multiline" />
        <SegmentedField
          name="urgency"
          label="Urgency"
          options={toOptions(URGENCY_LABELS)}
        />
        <Columns>
          <SelectField
            name="roofType"
            label="Roof type"
            options={toOptions(ROOF_TYPE_LABELS)}
          />
          <TextField
            name="footprintSqft"
            label="Footprint"
            kind="integer"
            suffix="sq ft"
          />
        </Columns>
        <SwitchField name="stormDamage" label="Storm damage" />
        <SwitchField name="insuranceClaim" label="Insurance claim" />
      </Card>
    </FormScreen>
  );
};

export default LeadFormScreen;
