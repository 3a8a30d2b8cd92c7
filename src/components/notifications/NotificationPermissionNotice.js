// Explains a missing notification permission. Without a PushGateway the app needs none.
import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { useDevice } from '../../hooks/useDevice';
import { showError } from '../../services/feedback';
import Button from '../common/Button';
import Notice from '../common/Notice';

const BLOCKED_MESSAGE =
  'Notifications are blocked, so this device can’t alert you to appointments or new leads.';

const NotificationPermissionNotice = () => {
  const { permissions, pushGateway } = useDevice();
  const appState = useAppState();
  const [status, setStatus] = useState(null);
  const [requestPermission] = useAction(async () =>
    setStatus(await permissions.requestNotifications()),
  );
  const [openSettings] = useAction(() => permissions.openSettings());

  // Read again on return from the device's settings.
  useEffect(() => {
    if (pushGateway && appState === 'active') {
      permissions.getNotificationStatus().then(setStatus, showError);
    }
  }, [permissions, pushGateway, appState]);

  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-outline"
        message="Let this device alert you to appointments, new leads and messages."
      >
        <Button label="Allow notifications" onPress={requestPermission} />
      </Notice>
    );
  }
  if (status !== 'denied') {
    return null;
  }
  return permissions.openSettings ? (
    <Notice tone="amber" icon="bell-off-outline" message={BLOCKED_MESSAGE}>
      <Button
        label="Open phone settings"
        variant="secondary"
        onPress={openSettings}
      />
    </Notice>
  ) : (
    <Notice
      tone="amber"
      icon="bell-off-outline"
      message={`${BLOCKED_MESSAGE} Allow them in your browser’s settings for this site.`}
    />
  );
};

export default NotificationPermissionNotice;
