// Changes the user's password.
import { passwordChangeSchema } from '../../../domain/accounts';
import NewPasswordField from '../../components/auth/NewPasswordField';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import FormScreen from '../../components/forms/FormScreen';
import IdentityFields, {
  BLANK_IDENTITY,
} from '../../components/settings/IdentityFields';
import { useForm } from '../../hooks/useForm';
import { useOnlineCall } from '../../hooks/useWrites';
import { changePassword } from '../../services/accountService';
import { showToast } from '../../services/feedback';

const PasswordChangeScreen = ({ navigation }) => {
  const callOnline = useOnlineCall();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { ...BLANK_IDENTITY, newPassword: '' },
    onSubmit: async fields => {
      await callOnline(changePassword, fields);
      showToast('Password changed');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Change password"
    >
      <Card>
        <IdentityFields passwordLabel="Current password" />
        <NewPasswordField />
      </Card>
      <Notice message="Your other devices will be signed out." />
    </FormScreen>
  );
};

export default PasswordChangeScreen;
