// The second step of a password reset: the mailed code and the new password.
import { passwordResetSchema } from '../../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { useStartSession } from '../../hooks/useStartSession';
import { resetPassword, signIn } from '../../services/authService';
import { showToast } from '../../services/feedback';
import AuthField from './AuthField';
import AuthForm from './AuthForm';

const NewPasswordForm = ({ email, onSignInNeeded }) => {
  const { publicApi } = useSession();
  const startSession = useStartSession();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email, code: '', newPassword: '' },
    onSubmit: async fields => {
      await resetPassword(publicApi, fields);
      showToast('Password changed');
      // The code is spent, so a failure from here on, such as a two-step prompt, belongs to Sign in.
      await startSession(signIn, { email, password: fields.newPassword }).catch(
        onSignInNeeded,
      );
    },
  });
  return (
    <AuthForm form={form} submitLabel="Change password">
      <AuthField type="code" />
      <AuthField type="newPassword" isLast />
    </AuthForm>
  );
};

export default NewPasswordForm;
