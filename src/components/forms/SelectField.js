// A dropdown field of the enclosing form.
import { useField } from 'formik';
import Select from './Select';

const SelectField = ({ name, ...selectProps }) => {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return (
    <Select
      value={value}
      error={touched ? error : undefined}
      onChange={setValue}
      {...selectProps}
    />
  );
};

export default SelectField;
