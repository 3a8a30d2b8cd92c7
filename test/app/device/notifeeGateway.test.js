import { nativeModules, setNotificationPermission } from './nativeModules';
import { AlarmType, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNotifeeGateway } from '../../../dev/notifeeGateway';
import { addMilliseconds, HOUR_MS } from '../../../domain/time';
import { triggersById } from './fakeNotifee';

const { NotifeeApiModule, RNPermissions } = nativeModules;
const NOTIFICATION = {
  id: 'lead',
  title: 'New request',
  body: '<b>Ines</b> & Sons',
  path: '/leads/7',
};
const TAP_DETAIL = { notification: { id: 'lead', data: { path: '/leads/7' } } };

const buildReminder = (id, hoursAhead) => ({
  ...NOTIFICATION,
  id,
  remindAt: addMilliseconds(new Date(), hoursAhead * HOUR_MS),
});
const emitEvent = type =>
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: TAP_DETAIL,
  });

let gateway;

const collectMessages = async () => {
  const messages = [];
  gateway.onMessage(message => messages.push(message));
  await new Promise(setImmediate);
  return messages;
};

beforeEach(() => {
  triggersById.clear();
  NotifeeApiModule.getInitialNotification.mockResolvedValue(null);
  gateway = createNotifeeGateway();
});

test('a moved appointment leaves one trigger, at the new time', async () => {
  const movedReminder = buildReminder('at-14', 5);
  await gateway.scheduleReminders([buildReminder('at-10', 1)]);
  await gateway.scheduleReminders([movedReminder]);
  expect([...triggersById]).toMatchObject([
    ['at-14', { timestamp: Date.parse(movedReminder.remindAt) }],
  ]);
});

test('a trigger from an earlier run of the app is cancelled', async () => {
  await createNotifeeGateway().scheduleReminders([buildReminder('old', 1)]);
  await gateway.scheduleReminders([]);
  expect(triggersById.size).toBe(0);
});

test('a reminder in the past does not stop later ones', async () => {
  await gateway.scheduleReminders([
    buildReminder('due', -0.5),
    buildReminder('later', 1),
  ]);
  expect([...triggersById.keys()]).toEqual(['later']);
});

test('without the exact alarm permission an inexact alarm is used', async () => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: 0 },
  });
  await gateway.scheduleReminders([buildReminder('visit', 1)]);
  expect(triggersById.get('visit').alarmManager.type).toBe(
    Platform.select({
      android: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      ios: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    }),
  );
});

test('unregister removes reminders, and the next sign-in restores them', async () => {
  const reminders = [buildReminder('visit', 1)];
  await gateway.scheduleReminders(reminders);
  await gateway.unregister();
  expect(triggersById.size).toBe(0);
  await gateway.scheduleReminders(reminders);
  expect(triggersById.size).toBe(1);
});

test('a customer’s text is not rendered as HTML', async () => {
  await gateway.display(NOTIFICATION);
  expect(NotifeeApiModule.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({
      android: '&lt;b&gt;Ines&lt;/b&gt; &amp; Sons',
      ios: NOTIFICATION.body,
    }),
  );
});

test('the tap that started the app is delivered once', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValue(TAP_DETAIL);
  emitEvent(EventType.PRESS);
  expect(await collectMessages()).toEqual([{ id: 'lead', path: '/leads/7' }]);
});

test('swiping a notification away opens nothing', async () => {
  emitEvent(EventType.DISMISSED);
  expect(await collectMessages()).toEqual([]);
});

test('register asks for a permission that is undetermined', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  setNotificationPermission('denied');
  await gateway.register('token');
  expect([
    ...RNPermissions.request.mock.calls,
    ...RNPermissions.requestNotifications.mock.calls,
  ]).toHaveLength(1);
});
