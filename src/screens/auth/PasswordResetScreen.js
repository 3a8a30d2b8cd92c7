// Resets a forgotten password with a mailed code.
import { useState } from 'react';
import {
  emailSchema,
  MAILED_CODE_LIFETIME_MINUTES,
} from '../../../domain/accounts';
import AuthField from '../../components/auth/AuthField';
import AuthForm from '../../components/auth/AuthForm';
import AuthFrame from '../../components/auth/AuthFrame';
import NewPasswordForm from '../../components/auth/NewPasswordForm';
import Button from '../../components/common/Button';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { requestPasswordReset } from '../../services/authService';

const PasswordResetScreen = ({ navigation, route }) => {
  const { publicApi } = useSession();
  const [codeRecipient, setCodeRecipient] = useState(null);
  const openSignIn = () => navigation.popTo('SignIn');
  const form = useForm({
    schema: emailSchema,
    initialValues: { email: route.params?.email ?? '' },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(publicApi, email);
      setCodeRecipient(email);
    },
  });

  if (codeRecipient) {
    return (
      <AuthFrame
        title="Check your e-mail"
        message={`If ${codeRecipient} has an account, we sent it a code that works for ${MAILED_CODE_LIFETIME_MINUTES} minutes.`}
      >
        <NewPasswordForm email={codeRecipient} onSignInNeeded={openSignIn} />
        <Button
          variant="text"
          label="Ask for a new code"
          onPress={() => setCodeRecipient(null)}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title="Forgot password"
      message="We’ll e-mail you a code to set a new one."
    >
      <AuthForm form={form} submitLabel="Send me a code">
        <AuthField type="email" isLast />
      </AuthForm>
      <Button variant="text" label="Back to sign in" onPress={openSignIn} />
    </AuthFrame>
  );
};

export default PasswordResetScreen;
