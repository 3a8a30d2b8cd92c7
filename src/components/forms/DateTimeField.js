// A field of the enclosing form: `YYYY-MM-DD` when `mode` is 'date', `HH:mm` when it is 'time'.
import { useField } from 'formik';
import { useDevice } from '../../hooks/useDevice';

const DateTimeField = ({ name, mode = 'date', ...inputProps }) => {
  const { DateTimeInput } = useDevice();
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return (
    <DateTimeInput
      mode={mode}
      value={value}
      error={touched ? error : undefined}
      onChange={setValue}
      {...inputProps}
    />
  );
};

export default DateTimeField;
