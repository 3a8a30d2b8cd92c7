// Sign in, or sign up with a new company.
import moment from 'moment-timezone';
import { useState } from 'react';
import { useStore } from 'zustand';
import { signInSchema, signUpSchema } from '../../../domain/accounts';
import AuthField from '../../components/auth/AuthField';
import AuthForm from '../../components/auth/AuthForm';
import AuthFrame from '../../components/auth/AuthFrame';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import SegmentedControl from '../../components/common/SegmentedControl';
import { useForm } from '../../hooks/useForm';
import { useOpenPrivacyPage } from '../../hooks/useOpenPrivacyPage';
import { useSession } from '../../hooks/useSession';
import { useStartSession } from '../../hooks/useStartSession';
import { signIn, signUp } from '../../services/authService';
import { toOptions } from '../../utils/toOptions';

const MODE_OPTIONS = toOptions({ signIn: 'Sign in', signUp: 'Sign up' });

const SignInScreen = ({ navigation }) => {
  const notice = useStore(useSession().store, state => state.notice);
  const startSession = useStartSession();
  const openPrivacyPage = useOpenPrivacyPage();
  const [mode, setMode] = useState('signIn');
  const [needsTwoStepCode, setNeedsTwoStepCode] = useState(false);
  const isSignUp = mode === 'signUp';

  const submitSignIn = async credentials => {
    try {
      await startSession(signIn, credentials);
    } catch (error) {
      if (error.code !== 'two_step_required' || needsTwoStepCode) {
        throw error;
      }
      setNeedsTwoStepCode(true);
    }
  };
  const submitSignUp = fields =>
    startSession(signUp, { ...fields, timeZone: moment.tz.guess() });

  const form = useForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    initialValues: {
      name: '',
      companyName: '',
      email: '',
      password: '',
      twoStepCode: '',
    },
    onSubmit: isSignUp ? submitSignUp : submitSignIn,
  });

  const changeMode = nextMode => {
    setMode(nextMode);
    form.setTouched({}, false);
  };

  return (
    <AuthFrame
      title={isSignUp ? 'Get started' : 'Welcome back'}
      message="Eavesline runs your roofing business from the truck."
    >
      {notice && <Notice tone="amber" message={notice} />}
      <SegmentedControl
        label="Sign in or sign up"
        value={mode}
        options={MODE_OPTIONS}
        onChange={changeMode}
      />
      {isSignUp ? (
        <AuthForm key="signUp" form={form} submitLabel="Create account">
          <AuthField type="companyName" />
          <AuthField type="name" />
          <AuthField type="email" />
          <AuthField
            type="newPassword"
            name="password"
            label="Password"
            isLast
          />
        </AuthForm>
      ) : (
        <AuthForm key="signIn" form={form} submitLabel="Sign in">
          <AuthField type="email" />
          <AuthField type="password" isLast />
          {needsTwoStepCode && (
            <AuthField
              type="code"
              name="twoStepCode"
              hint="From your authenticator app, or a recovery code."
              inputMode="text"
              autoCapitalize="characters"
              autoFocus
              isLast
            />
          )}
        </AuthForm>
      )}
      {isSignUp ? (
        <Button variant="text" label="Privacy" onPress={openPrivacyPage} />
      ) : (
        <Button
          variant="text"
          label="Forgot password?"
          onPress={() =>
            navigation.navigate('PasswordReset', { email: form.values.email })
          }
        />
      )}
    </AuthFrame>
  );
};

export default SignInScreen;
