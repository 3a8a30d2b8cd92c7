// The local PushGateway on notifee: on-device reminders, and notifications that arrive over the socket.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import difference from 'lodash-es/difference.js';
import differenceWith from 'lodash-es/differenceWith.js';
import escapeHtml from 'lodash-es/escape.js';
import isEqual from 'lodash-es/isEqual.js';
import { Platform } from 'react-native';
import { colors } from '../src/constants/theme';
import { permissions } from '../src/device/permissions';

const UPDATE_CHANNEL = {
  id: 'updates',
  name: 'Leads, messages and schedule changes',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const REMINDER_CHANNEL = {
  id: 'reminders',
  name: 'Appointment reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
// notifee throws on a timestamp that has passed by the time it checks.
const MIN_TRIGGER_DELAY_MS = 1000;

// notifee renders text as HTML on Android.
const toDisplayText = text =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

const toNotifeeNotification = ({ id, title, body, path }, channel) => ({
  id,
  title: toDisplayText(title),
  body: toDisplayText(body),
  data: { path },
  android: {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    color: colors.actionFill,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  },
  // In the foreground the app shows its own banner.
  ios: {
    sound: 'default',
    foregroundPresentationOptions: { alert: false, banner: false, list: true },
  },
});

// Without the "Alarms & reminders" permission, an exact alarm is never scheduled.
const chooseAlarmType = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
};

const createTriggers = async reminders => {
  await notifee.createChannel(REMINDER_CHANNEL);
  const alarmManager = { type: await chooseAlarmType() };
  for (const reminder of reminders) {
    const timestamp = Date.parse(reminder.remindAt);
    if (timestamp > Date.now() + MIN_TRIGGER_DELAY_MS) {
      await notifee.createTriggerNotification(
        toNotifeeNotification(reminder, REMINDER_CHANNEL),
        { type: TriggerType.TIMESTAMP, timestamp, alarmManager },
      );
    }
  }
};

/** Call it while the entry point loads, so that the tap which started the app is not missed. */
export const createNotifeeGateway = () => {
  const tappedIds = new Set();
  let messageHandler = null;
  let pendingMessage = null;
  let scheduledReminders = [];

  const flushPendingMessage = () => {
    if (messageHandler && pendingMessage) {
      messageHandler(pendingMessage);
      pendingMessage = null;
    }
  };
  const handleTap = ({ id, data }) => {
    // Android reports a launching tap both as an event and as the initial notification.
    if (!tappedIds.has(id)) {
      tappedIds.add(id);
      pendingMessage = { id, path: data.path };
      flushPendingMessage();
    }
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    // Nothing is sent to the device from outside, so the token is not needed.
    register: async () => {
      if ((await permissions.getNotificationStatus()) === 'undetermined') {
        await permissions.requestNotifications();
      }
    },
    unregister: async () => {
      pendingMessage = null;
      scheduledReminders = [];
      await notifee.cancelAllNotifications();
    },
    onMessage: handler => {
      messageHandler = handler;
      flushPendingMessage();
      // iOS reports the launching tap as an event. Android keeps it on the activity, which exists by now.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => initial && handleTap(initial.notification));
      }
      return () => {
        messageHandler = null;
      };
    },
    display: async notification => {
      await notifee.createChannel(UPDATE_CHANNEL);
      await notifee.displayNotification(
        toNotifeeNotification(notification, UPDATE_CHANNEL),
      );
    },
    dismiss: id => notifee.cancelDisplayedNotification(id),
    scheduleReminders: async reminders => {
      const outdatedIds = difference(
        await notifee.getTriggerNotificationIds(),
        reminders.map(reminder => reminder.id),
      );
      await Promise.all(
        outdatedIds.map(id => notifee.cancelTriggerNotification(id)),
      );
      await createTriggers(
        differenceWith(reminders, scheduledReminders, isEqual),
      );
      scheduledReminders = reminders;
    },
  };
};
