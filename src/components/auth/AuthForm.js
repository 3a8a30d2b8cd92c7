// The fields of a signed-out form, and its full-width submit button.
import { FormikProvider } from 'formik';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import Button from '../common/Button';

const AuthForm = ({ form, submitLabel, children }) => (
  <FormikProvider value={form}>
    {children}
    <Button
      label={submitLabel}
      isBusy={form.isSubmitting}
      onPress={form.submit}
      style={authStyles.control}
    />
  </FormikProvider>
);

export const authStyles = StyleSheet.create({
  control: { minHeight: 56, borderRadius: radii.largeCard },
});

export default AuthForm;
