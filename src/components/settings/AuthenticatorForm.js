// Hands the secret to an authenticator app, and checks the first code that it shows.
import { Linking } from 'react-native';
import { authenticatorCodeSchema, formatCode } from '../../../domain/accounts';
import { useCopyText } from '../../hooks/useCopyText';
import { useForm } from '../../hooks/useForm';
import { enableTwoStep } from '../../services/accountService';
import { showToast } from '../../services/feedback';
import CodeField from '../auth/CodeField';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import LabeledValue from '../common/LabeledValue';
import FormScreen from '../forms/FormScreen';
import QrCode from './QrCode';

const AuthenticatorForm = ({ secret, uri, onRequest }) => {
  const copyText = useCopyText();
  const form = useForm({
    schema: authenticatorCodeSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => onRequest(enableTwoStep, code),
  });
  const openAuthenticator = () =>
    Linking.openURL(uri).catch(() =>
      showToast('No authenticator app was found on this device.'),
    );

  return (
    <FormScreen title="Two-step sign-in" form={form} submitLabel="Turn on">
      <Card title="1. Add it to your authenticator app">
        <QrCode text={uri} label="QR code for your authenticator app" />
        <LabeledValue
          label="Scan the code, or enter this key"
          value={formatCode(secret, 4, ' ')}
        />
        <Columns>
          <Button
            variant="secondary"
            label="Open the app"
            onPress={openAuthenticator}
          />
          <Button
            variant="secondary"
            label="Copy key"
            onPress={() => copyText(secret, 'Key copied')}
          />
        </Columns>
      </Card>
      <Card title="2. Enter the code it shows">
        <CodeField />
      </Card>
    </FormScreen>
  );
};

export default AuthenticatorForm;
