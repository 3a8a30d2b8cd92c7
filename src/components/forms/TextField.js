// A text field of the enclosing form. `kind` selects the keyboard and autofill.
import { useField } from 'formik';
import FieldFrame from './FieldFrame';
import Input from './Input';

const INPUT_PROPS_BY_KIND = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  address: {
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'street-address',
  },
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'email',
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  money: { inputMode: 'decimal', selectTextOnFocus: true, prefix: '$' },
};

const TextField = ({ name, label, hint, kind = 'text', ...inputProps }) => {
  const [{ value }, { touched, error }, { setValue, setTouched }] =
    useField(name);
  const visibleError = touched ? error : undefined;
  return (
    <FieldFrame label={label} error={visibleError} hint={hint}>
      <Input
        label={label}
        value={String(value ?? '')}
        isInvalid={Boolean(visibleError)}
        onChangeText={text => setValue(text)}
        onBlur={() => setTouched(true)}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
