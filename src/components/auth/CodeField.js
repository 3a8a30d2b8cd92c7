// A field for a one-time code.
import TextField from '../forms/TextField';

const CodeField = fieldProps => (
  <TextField
    name="code"
    label="Code"
    inputMode="numeric"
    autoComplete="one-time-code"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default CodeField;
