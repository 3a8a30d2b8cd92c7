// Whether two-step sign-in is on, and the proof of identity that any change to it needs.
import { identitySchema } from '../../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import {
  disableTwoStep,
  regenerateRecoveryCodes,
  startTwoStepSetup,
} from '../../services/accountService';
import { formatCount } from '../../utils/formatCount';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import FormScreen from '../forms/FormScreen';
import IdentityFields, { BLANK_IDENTITY } from './IdentityFields';

const TwoStepStatusForm = ({
  status: { isEnabled, recoveryCodeCount },
  onRequest,
}) => {
  const form = useForm({
    schema: identitySchema,
    initialValues: BLANK_IDENTITY,
    onSubmit: (identity, serviceFunction) =>
      onRequest(serviceFunction, identity),
  });
  const renderButton = (label, variant, serviceFunction) => (
    <Button
      label={label}
      variant={variant}
      disabled={form.isSubmitting}
      onPress={() => form.submit(serviceFunction)}
    />
  );

  return (
    <FormScreen
      title="Two-step sign-in"
      form={form}
      actions={
        <Badge
          label={isEnabled ? 'On' : 'Off'}
          tone={isEnabled ? 'green' : 'gray'}
        />
      }
      footer={
        isEnabled ? (
          <>
            {renderButton(
              'Get new recovery codes',
              'secondary',
              regenerateRecoveryCodes,
            )}
            {renderButton('Turn off', 'danger', disableTwoStep)}
          </>
        ) : (
          renderButton('Set up', 'primary', startTwoStepSetup)
        )
      }
    >
      <Card>
        <Text>
          {isEnabled
            ? `Signing in needs a code from your authenticator app. You have ${formatCount(recoveryCodeCount, 'recovery code')} left.`
            : 'Ask for a code from an authenticator app at each sign-in, so a stolen password isn’t enough to get in.'}
        </Text>
        <IdentityFields />
      </Card>
    </FormScreen>
  );
};

export default TwoStepStatusForm;
