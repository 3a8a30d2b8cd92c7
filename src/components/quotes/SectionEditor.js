// The fields of the roof section at path `name` in the enclosing form.
import { useField } from 'formik';
import { MEASURE_LABELS } from '../../../domain/quoteRoof';
import { toOptions } from '../../utils/toOptions';
import Columns from '../common/Columns';
import Text from '../common/Text';
import SegmentedField from '../forms/SegmentedField';
import TextField from '../forms/TextField';

const MEASURE_OPTIONS = toOptions(MEASURE_LABELS);

const SectionEditor = ({ name }) => {
  const [{ value: measure }] = useField(`${name}.measure`);
  const renderMeasurement = (fieldName, label, suffix) => (
    <TextField
      name={`${name}.${fieldName}`}
      label={label}
      kind="decimal"
      suffix={suffix}
    />
  );
  return (
    <>
      <TextField
        name={`${name}.name`}
        label="Section name"
        placeholder="Garage, porch"
      />
      <SegmentedField
        name={`${name}.measure`}
        label="Measured as"
        options={MEASURE_OPTIONS}
      />
      <Columns minColumnWidth={88} gap="sm">
        {measure === 'dimensions'
          ? renderMeasurement('lengthFt', 'Length', 'ft')
          : renderMeasurement('areaSqft', MEASURE_LABELS[measure], 'sq ft')}
        {measure === 'dimensions' &&
          renderMeasurement('widthFt', 'Width', 'ft')}
        <TextField
          name={`${name}.pitchRise`}
          label="Pitch"
          kind="integer"
          suffix="/12"
        />
      </Columns>
      <Text variant="secondary">
        {measure === 'area'
          ? 'Measured on the slope, so the pitch adds nothing.'
          : 'Measured flat, as from the ground. The pitch is added.'}
      </Text>
    </>
  );
};

export default SectionEditor;
