// An on/off field of the enclosing form.
import { useField } from 'formik';
import SwitchRow from '../common/SwitchRow';

const SwitchField = ({ name, ...rowProps }) => {
  const [{ value }, , { setValue }] = useField(name);
  return <SwitchRow value={value} onChange={setValue} {...rowProps} />;
};

export default SwitchField;
