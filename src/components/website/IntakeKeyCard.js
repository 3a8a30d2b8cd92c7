// Makes the secret intake key, which the server stores hashed and so can show only once.
import { useState } from 'react';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useOnlineCall } from '../../hooks/useWrites';
import { API_PATH } from '../../services/apiClient';
import { confirmAction } from '../../services/feedback';
import { regenerateIntakeKey } from '../../services/websiteService';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Text from '../common/Text';
import CopyableValue from './CopyableValue';

const REGENERATE_PROMPT = {
  title: 'Regenerate the intake key?',
  message:
    'The current key stops working at once. Requests sent with it are refused until your website has the new one.',
  confirmLabel: 'Regenerate',
  isDestructive: true,
};

const IntakeKeyCard = () => {
  const { serverUrl } = useDevice();
  const { hasIntakeKey } = useCompany();
  const callOnline = useOnlineCall();
  const [intakeKey, setIntakeKey] = useState(null);

  const [makeKey, isMakingKey] = useAction(async () => {
    if (!hasIntakeKey || (await confirmAction(REGENERATE_PROMPT))) {
      setIntakeKey((await callOnline(regenerateIntakeKey)).intakeKey);
    }
  });

  return (
    <Card title="Website intake key">
      <Text selectable variant="secondary">
        For your web developer: a secret that your website’s server sends in the
        X-Intake-Key header to {`${serverUrl}${API_PATH}/intake`}
      </Text>
      {intakeKey && (
        <>
          <CopyableValue label="Intake key" value={intakeKey} />
          <Notice
            tone="amber"
            icon="key-outline"
            message="Copy it now. It can’t be shown again."
          />
        </>
      )}
      {hasIntakeKey && !intakeKey && (
        <Notice
          tone="green"
          icon="check-circle-outline"
          message="You have a key. If it’s lost, regenerate it."
        />
      )}
      <Button
        variant="secondary"
        label={hasIntakeKey ? 'Regenerate key' : 'Make intake key'}
        isBusy={isMakingKey}
        onPress={makeKey}
      />
    </Card>
  );
};

export default IntakeKeyCard;
