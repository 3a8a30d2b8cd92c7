// The name and password of someone who was invited.
import { joinSchema } from '../../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import { useStartSession } from '../../hooks/useStartSession';
import { signUp } from '../../services/authService';
import AuthField from './AuthField';
import AuthForm from './AuthForm';

const JoinForm = ({ inviteToken, email }) => {
  const startSession = useStartSession();
  const form = useForm({
    schema: joinSchema,
    initialValues: { inviteToken, email, name: '', password: '' },
    onSubmit: fields => startSession(signUp, fields),
  });
  return (
    <AuthForm form={form} submitLabel="Join the team">
      <AuthField type="email" readOnly />
      <AuthField type="name" />
      <AuthField type="newPassword" name="password" label="Password" isLast />
    </AuthForm>
  );
};

export default JoinForm;
