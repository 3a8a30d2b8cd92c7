// A field for choosing a password.
import { MIN_PASSWORD_LENGTH } from '../../../domain/accounts';
import PasswordField from '../forms/PasswordField';

const NewPasswordField = fieldProps => (
  <PasswordField
    isNew
    name="newPassword"
    label="New password"
    hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
    {...fieldProps}
  />
);

export default NewPasswordField;
