import { nativeModules, setNotificationPermission } from './nativeModules';
import { screen } from '@testing-library/react-native';
import { addMilliseconds, HOUR_MS } from '../../../domain/time';
import { installApp, pressControl, signIn, USER } from './phoneApp';

const NOW = new Date().toISOString();
const NOTIFICATION = {
  id: 'notification-1',
  kind: 'appointment_changed',
  title: 'Appointment moved',
  body: 'Inspection with Theo Brandt',
  path: '/appointments/visit-1',
  seenAt: null,
  createdAt: NOW,
};

let app;

beforeEach(async () => {
  setNotificationPermission('granted');
  app = await installApp();
  await app.launch();
});

const sendNotification = overrides =>
  app.sendChanges({
    changed: { notifications: [{ ...NOTIFICATION, ...overrides }] },
  });

const sendAppointment = hoursAhead => {
  const appointment = {
    id: 'visit-1',
    assigneeId: USER.id,
    type: 'inspection',
    status: 'scheduled',
    contactName: 'Theo Brandt',
    address: '92 Quarry Ridge Rd',
    notes: 'Bring the long ladder',
    startAt: addMilliseconds(NOW, hoursAhead * HOUR_MS),
    endAt: addMilliseconds(NOW, (hoursAhead + 1) * HOUR_MS),
  };
  return app.sendChanges({ changed: { appointments: [appointment] } });
};

test('the gateway and the server receive the same device token', async () => {
  await signIn();
  await app.sendChanges({});
  expect(app.listRequestBodies('/device-tokens')).toMatchObject([
    { token: app.pushGateway.token },
  ]);
});

test('a notification reaches the banner and the gateway once', async () => {
  await signIn();
  await sendNotification();
  await sendNotification();
  expect(screen.getByText('Appointment moved')).toBeOnTheScreen();
  expect(app.pushGateway.displayed).toEqual([NOTIFICATION]);
});

test('notifications from before sign-in are not pushed', async () => {
  app.feedResponses.push({ changed: { notifications: [NOTIFICATION] } });
  await signIn();
  expect(
    await screen.findByLabelText('Notifications, 1 new'),
  ).toBeOnTheScreen();
  expect(app.pushGateway.displayed).toEqual([]);
});

test('a notification seen on another device is dismissed', async () => {
  await signIn();
  await sendNotification();
  await sendNotification({ seenAt: NOW });
  expect(app.pushGateway.dismissedIds).toEqual([NOTIFICATION.id]);
  expect(screen.queryByText('Appointment moved')).toBeNull();
});

test('a move replaces the scheduled reminder', async () => {
  await signIn();
  await sendAppointment(2);
  await sendAppointment(6);
  expect(app.pushGateway.reminders).toMatchObject([
    { remindAt: addMilliseconds(NOW, 5 * HOUR_MS) },
  ]);
});

test('the server’s copy of a scheduled reminder is not pushed again', async () => {
  await signIn();
  await sendAppointment(2);
  await sendNotification(app.pushGateway.reminders[0]);
  expect(app.pushGateway.displayed).toEqual([]);
});

test('reminders outlive the app and end at sign-out', async () => {
  await signIn();
  await sendAppointment(2);
  screen.unmount();
  expect(app.pushGateway.reminders).toHaveLength(1);
  await app.launch('eavesline://settings');
  await pressControl('Sign out');
  expect(app.pushGateway.reminders).toEqual([]);
});

test('a tap opens the record from a cold start', async () => {
  await signIn();
  await sendAppointment(2);
  screen.unmount();
  app.pushGateway.tapNotification(NOTIFICATION);
  await app.launch();
  expect(await screen.findByText('Bring the long ladder')).toBeOnTheScreen();
  expect(app.listRequestBodies('/notifications/seen')).toEqual([
    { ids: [NOTIFICATION.id] },
  ]);
});

test('Settings explains a denied permission and opens the phone’s settings', async () => {
  setNotificationPermission('blocked');
  await signIn();
  await app.launch('eavesline://settings');
  await pressControl('Open phone settings');
  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
  expect(nativeModules.RNPermissions.openSettings).toHaveBeenCalledWith(
    'notifications',
  );
});
