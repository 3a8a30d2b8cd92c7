// A text field of the enclosing form. `kind` selects the keyboard and autofill.
import { useField } from 'formik';
import { memo } from 'react';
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

// Every field reads the form's context, so this keeps a keystroke from rendering the other inputs.
const FramedInput = memo(
  ({
    label,
    hint,
    error,
    kind = 'text',
    setValue,
    setTouched,
    ...inputProps
  }) => (
    <FieldFrame label={label} error={error} hint={hint}>
      <Input
        label={label}
        isInvalid={Boolean(error)}
        onChangeText={text => setValue(text)}
        onBlur={() => setTouched(true)}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  ),
);

const TextField = ({ name, ...inputProps }) => {
  const [{ value }, { touched, error }, { setValue, setTouched }] =
    useField(name);
  return (
    <FramedInput
      value={String(value ?? '')}
      error={touched ? error : undefined}
      setValue={setValue}
      setTouched={setTouched}
      {...inputProps}
    />
  );
};

export default TextField;
