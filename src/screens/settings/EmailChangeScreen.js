// Changes the sign-in e-mail: first the new address and the password, then the code sent to that address.
import { useState } from 'react';
import {
  emailChangeSchema,
  MAILED_CODE_LIFETIME_MINUTES,
  mailedCodeSchema,
} from '../../../domain/accounts';
import CodeField from '../../components/auth/CodeField';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import IdentityFields, {
  BLANK_IDENTITY,
} from '../../components/settings/IdentityFields';
import { useCurrentUser } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useOnlineCall } from '../../hooks/useWrites';
import {
  confirmEmailChange,
  requestEmailChange,
} from '../../services/accountService';
import { showToast } from '../../services/feedback';

const EmailChangeScreen = ({ navigation }) => {
  const user = useCurrentUser();
  const callOnline = useOnlineCall();
  const [codeRecipient, setCodeRecipient] = useState(null);

  const sendCode = async fields => {
    await callOnline(requestEmailChange, fields);
    form.resetForm({ values: { ...fields, twoStepCode: '', code: '' } });
    setCodeRecipient(fields.email);
  };
  const submitCode = async ({ code }) => {
    await callOnline(confirmEmailChange, code);
    showToast('E-mail changed');
    navigation.goBack();
  };
  const form = useForm({
    schema: codeRecipient ? mailedCodeSchema : emailChangeSchema,
    initialValues: { email: '', ...BLANK_IDENTITY, code: '' },
    onSubmit: codeRecipient ? submitCode : sendCode,
  });

  return (
    <FormScreen
      title="Change e-mail"
      subtitle={user.email}
      form={form}
      submitLabel={codeRecipient ? 'Change e-mail' : 'Send me a code'}
    >
      {codeRecipient ? (
        <Card title="Check your new e-mail">
          <Text>
            We sent {codeRecipient} a code that works for{' '}
            {MAILED_CODE_LIFETIME_MINUTES} minutes.
          </Text>
          <CodeField />
          <Button
            variant="text"
            label="Ask for a new code"
            onPress={() => setCodeRecipient(null)}
          />
        </Card>
      ) : (
        <Card>
          <TextField
            name="email"
            label="New e-mail"
            kind="email"
            hint="We’ll send a code there to confirm it."
          />
          <IdentityFields />
        </Card>
      )}
    </FormScreen>
  );
};

export default EmailChangeScreen;
