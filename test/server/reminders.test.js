import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { listUpcomingReminders } from '../../domain/reminders.js';
import { createMember, createOwner } from '../support/accounts.js';
import { buildTimeRange, createAppointment } from '../support/appointments.js';
import { listNotifications } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

// Chicago is on UTC-6 until 02:00 on 2027-03-14, and on UTC-5 afterwards.
const DATE = '2027-03-15';
let owner;

beforeEach(async () => {
  server.clock.setTime('2027-03-10T12:00:00Z');
  owner = await createOwner(server);
});

const bookAppointment = (startTime = '10:00', endTime = '11:00', date = DATE) =>
  createAppointment(owner, buildTimeRange(startTime, endTime, date));

const editAppointment = ({ id, version }, changes) =>
  owner.api.patch(`/appointments/${id}`, { version, ...changes });

const setLocalTime = time => server.clock.setTime(`${DATE}T${time}:00-05:00`);

const listReminders = (account = owner) =>
  listNotifications(account, 'appointment_reminder');

const runReminderTask = async (taskServer = server) => {
  await taskServer.worker.runTask('sendAppointmentReminders');
  return (await listReminders()).map(reminder => reminder.title);
};

const runReminderTaskAt = time => {
  setLocalTime(time);
  return runReminderTask();
};

test('a reminder is stored once, an hour before, when booked before a clock change', async () => {
  await bookAppointment();
  assert.deepEqual(await runReminderTaskAt('08:59'), []);
  assert.deepEqual(await runReminderTaskAt('09:00'), [
    'Inspection Mon at 10:00 AM',
  ]);
  assert.equal((await runReminderTaskAt('09:01')).length, 1);
});

test('reminder minutes are elapsed time when the clock changes in between', async () => {
  await bookAppointment('03:30', '04:30', '2027-03-14');
  server.clock.setTime('2027-03-14T01:29:00-06:00');
  assert.deepEqual(await runReminderTask(), []);
  server.clock.setTime('2027-03-14T01:30:00-06:00');
  assert.deepEqual(await runReminderTask(), ['Inspection Sun at 3:30 AM']);
});

test('a reminder follows the user’s notifyLeadMinutes', async () => {
  await bookAppointment();
  await owner.api.patch('/notification-settings', { notifyLeadMinutes: 15 });
  assert.equal((await runReminderTaskAt('09:44')).length, 0);
  assert.equal((await runReminderTaskAt('09:45')).length, 1);
});

test('moving 10:00 to 14:00 gives one reminder, at 13:00', async () => {
  await editAppointment(
    await bookAppointment(),
    buildTimeRange('14:00', '15:00', DATE),
  );
  assert.deepEqual(await runReminderTaskAt('09:00'), []);
  assert.deepEqual(await runReminderTaskAt('12:59'), []);
  assert.deepEqual(await runReminderTaskAt('13:00'), [
    'Inspection Mon at 2:00 PM',
  ]);
});

test('a move after the reminder replaces it', async () => {
  const appointment = await bookAppointment();
  await runReminderTaskAt('09:00');
  await editAppointment(appointment, buildTimeRange('14:00', '15:00', DATE));
  assert.deepEqual(await listReminders(), []);
  assert.deepEqual(await runReminderTaskAt('13:00'), [
    'Inspection Mon at 2:00 PM',
  ]);
});

test('cancelling removes the reminder', async () => {
  const { id } = await bookAppointment();
  await runReminderTaskAt('09:00');
  await owner.api.post(`/appointments/${id}/status`, { status: 'cancelled' });
  assert.deepEqual(await runReminderTaskAt('09:01'), []);
});

test('reassigning moves the reminder to the new assignee', async () => {
  const member = await createMember(server, owner);
  const appointment = await bookAppointment();
  await runReminderTaskAt('09:00');
  await editAppointment(appointment, { assigneeId: member.user.id });
  assert.deepEqual(await runReminderTaskAt('09:01'), []);
  assert.equal((await listReminders(member)).length, 1);
});

test('a server that starts after the reminder time still sends it', async t => {
  await bookAppointment();
  setLocalTime('09:20');
  const restartedServer = await startTestServer({ peer: server });
  t.after(() => restartedServer.close());
  assert.equal((await runReminderTask(restartedServer)).length, 1);
});

test('no reminder is sent once the appointment has started', async () => {
  await bookAppointment();
  assert.deepEqual(await runReminderTaskAt('10:00'), []);
});

test('two servers store and mail a reminder once', async t => {
  const secondServer = await startTestServer({ peer: server });
  t.after(() => secondServer.close());
  const runOnBothServers = taskName =>
    Promise.all(
      [server, secondServer].map(({ worker }) => worker.runTask(taskName)),
    );
  await bookAppointment();

  setLocalTime('09:00');
  await runOnBothServers('sendAppointmentReminders');
  setLocalTime('09:03');
  await runOnBothServers('mailUnseenNotifications');
  await server.worker.runQueuedTasks();

  assert.equal((await listReminders()).length, 1);
  assert.equal(server.listMailTo(owner.user.email).length, 1);
});

test('the server and the device give a reminder the same id', async () => {
  const [deviceReminder] = listUpcomingReminders([await bookAppointment()], {
    userId: owner.user.id,
    notifyLeadMinutes: 60,
    timeZone: owner.company.timeZone,
    now: server.clock.now().toISOString(),
  });
  await runReminderTaskAt('09:00');
  const [serverReminder] = await listReminders();
  assert.equal(serverReminder.id, deviceReminder.id);
});
