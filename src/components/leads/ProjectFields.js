// The project fields of the lead form.
import { View } from 'react-native';
import { ROOF_TYPE_LABELS, URGENCY_LABELS } from '../../../domain/leads';
import { toOptions } from '../../utils/toOptions';
import Card from '../common/Card';
import Columns from '../common/Columns';
import SegmentedField from '../forms/SegmentedField';
import SelectField from '../forms/SelectField';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';

const ProjectFields = () => (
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
    <View>
      <SwitchField name="stormDamage" label="Storm damage" />
      <SwitchField name="insuranceClaim" label="Insurance claim" />
    </View>
  </Card>
);

export default ProjectFields;
