// A segmented field of the enclosing form.
import { useField } from 'formik';
import SegmentedControl from '../common/SegmentedControl';
import FieldFrame from './FieldFrame';

const SegmentedField = ({ name, label, ...controlProps }) => {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return (
    <FieldFrame label={label} error={touched ? error : undefined}>
      <SegmentedControl
        label={label}
        value={value}
        onChange={setValue}
        {...controlProps}
      />
    </FieldFrame>
  );
};

export default SegmentedField;
