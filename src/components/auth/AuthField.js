// A tall field of an AuthForm. With `isLast`, the keyboard's Go key submits the form.
import { useFormikContext } from 'formik';
import PasswordField from '../forms/PasswordField';
import TextField from '../forms/TextField';
import { authStyles } from './AuthForm';
import CodeField from './CodeField';
import NewPasswordField from './NewPasswordField';

const FIELDS_BY_TYPE = {
  companyName: [
    TextField,
    { label: 'Company name', kind: 'name', icon: 'home-roof' },
  ],
  name: [
    TextField,
    {
      label: 'Your name',
      kind: 'name',
      autoComplete: 'name',
      icon: 'account-outline',
    },
  ],
  email: [TextField, { label: 'E-mail', kind: 'email', icon: 'email-outline' }],
  password: [PasswordField, { label: 'Password', icon: 'lock-outline' }],
  newPassword: [NewPasswordField, { icon: 'lock-outline' }],
  code: [CodeField, { icon: 'shield-key-outline' }],
};

const AuthField = ({ type, name = type, isLast = false, ...fieldProps }) => {
  const { submit } = useFormikContext();
  const [Field, typeProps] = FIELDS_BY_TYPE[type];
  const submitProps = isLast && {
    enterKeyHint: 'go',
    onSubmitEditing: () => submit(),
  };
  return (
    <Field
      name={name}
      boxStyle={authStyles.control}
      {...typeProps}
      {...submitProps}
      {...fieldProps}
    />
  );
};

export default AuthField;
