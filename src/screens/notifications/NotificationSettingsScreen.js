// The user's notification switches and reminder time. Each change is saved at once.
import xor from 'lodash-es/xor.js';
import {
  isKindMuted,
  MUTABLE_KIND_LABELS,
} from '../../../domain/notifications';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import SwitchRow from '../../components/common/SwitchRow';
import StackScreen from '../../components/layout/StackScreen';
import { KIND_APPEARANCES } from '../../components/notifications/NotificationIcon';
import NotificationPermissionNotice from '../../components/notifications/NotificationPermissionNotice';
import { useNotificationSettings } from '../../hooks/useNotifications';
import { chooseOption } from '../../services/feedback';
import { formatCount } from '../../utils/formatCount';

const REMINDER_MINUTES = [5, 10, 15, 30, 45, 60, 90, 120, 180, 1440];

const formatReminderTime = minutes =>
  minutes % 60 === 0
    ? `${formatCount(minutes / 60, 'hour')} before`
    : `${formatCount(minutes, 'minute')} before`;

const NotificationSettingsScreen = () => {
  const [settings, saveChanges] = useNotificationSettings();

  const chooseReminderTime = async () => {
    const notifyLeadMinutes = await chooseOption({
      title: 'Remind me of appointments',
      selectedValue: settings.notifyLeadMinutes,
      options: REMINDER_MINUTES.map(value => ({
        value,
        label: formatReminderTime(value),
      })),
    });
    if (notifyLeadMinutes) {
      saveChanges({ notifyLeadMinutes });
    }
  };

  return (
    <StackScreen title="Notification settings">
      <NotificationPermissionNotice />
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          label="Alerts"
          detail="When off, updates wait quietly in your notification list."
          value={settings.pushEnabled}
          onChange={pushEnabled => saveChanges({ pushEnabled })}
        />
        {settings.pushEnabled && (
          <SwitchRow
            icon="email-outline"
            label="E-mail what I miss"
            detail="Anything you haven’t seen after 2 minutes, even with the app closed."
            value={settings.mailEnabled}
            onChange={mailEnabled => saveChanges({ mailEnabled })}
          />
        )}
        {!isKindMuted(settings, 'appointment_reminder') && (
          <ListRow
            icon="clock-outline"
            title="Reminder time"
            detail={`${formatReminderTime(settings.notifyLeadMinutes)} each appointment`}
            onPress={chooseReminderTime}
          />
        )}
      </ListGroup>
      {settings.pushEnabled && (
        <ListGroup caption="Alert me about">
          {Object.entries(MUTABLE_KIND_LABELS).map(([kind, label]) => (
            <SwitchRow
              key={kind}
              icon={KIND_APPEARANCES[kind].icon}
              label={label}
              value={!isKindMuted(settings, kind)}
              onChange={() =>
                saveChanges({ mutedKinds: xor(settings.mutedKinds, [kind]) })
              }
            />
          ))}
        </ListGroup>
      )}
    </StackScreen>
  );
};

export default NotificationSettingsScreen;
