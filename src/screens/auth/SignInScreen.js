// Sign in, or sign up with a new company.
import { FormikProvider } from 'formik';
import moment from 'moment-timezone';
import { useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { signInSchema, signUpSchema } from '../../../domain/accounts';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import SegmentedControl from '../../components/common/SegmentedControl';
import Text from '../../components/common/Text';
import PasswordField from '../../components/forms/PasswordField';
import TextField from '../../components/forms/TextField';
import { colors, radii, spacing } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { signIn, signUp } from '../../services/authService';
import { toOptions } from '../../utils/toOptions';

const MODE_OPTIONS = toOptions({ signIn: 'Sign in', signUp: 'Sign up' });

const SignInScreen = () => {
  const session = useSession();
  const notice = useStore(session.store, state => state.notice);
  const [mode, setMode] = useState('signIn');
  const isSignUp = mode === 'signUp';

  const form = useForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    initialValues: { name: '', companyName: '', email: '', password: '' },
    onSubmit: async values => {
      const response = isSignUp
        ? await signUp(session.publicApi, {
            ...values,
            timeZone: moment.tz.guess(),
          })
        : await signIn(session.publicApi, values);
      await session.begin(response);
    },
  });

  const changeMode = nextMode => {
    setMode(nextMode);
    form.setTouched({}, false);
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <BrandMark />
          <View>
            <Text role="heading" variant="display">
              {isSignUp ? 'Get started' : 'Welcome back'}
            </Text>
            <Text color="secondary">
              Eavesline runs your roofing business from the truck.
            </Text>
          </View>
          {notice && <Notice tone="amber" message={notice} />}
          <SegmentedControl
            label="Sign in or sign up"
            value={mode}
            options={MODE_OPTIONS}
            onChange={changeMode}
          />
          <FormikProvider value={form}>
            {isSignUp && (
              <>
                <TextField
                  name="companyName"
                  label="Company name"
                  kind="name"
                  icon="home-roof"
                  boxStyle={styles.tall}
                />
                <TextField
                  name="name"
                  label="Your name"
                  kind="name"
                  autoComplete="name"
                  icon="account-outline"
                  boxStyle={styles.tall}
                />
              </>
            )}
            <TextField
              name="email"
              label="E-mail"
              kind="email"
              icon="email-outline"
              boxStyle={styles.tall}
            />
            <PasswordField
              name="password"
              label="Password"
              isNew={isSignUp}
              icon="lock-outline"
              enterKeyHint="go"
              onSubmitEditing={() => form.submit()}
              boxStyle={styles.tall}
            />
          </FormikProvider>
          <Button
            label={isSignUp ? 'Create account' : 'Sign in'}
            isBusy={form.isSubmitting}
            onPress={form.submit}
            style={styles.tall}
          />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: spacing.xl,
    paddingTop: 2 * spacing.xl,
    gap: spacing.lg,
  },
  tall: { minHeight: 56, borderRadius: radii.largeCard },
});

export default SignInScreen;
