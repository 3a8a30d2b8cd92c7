import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listDelayMoves, planRainDelay } from '../../domain/installDelays.js';
import { addDays, toLocalDate } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import {
  bookInstall,
  buildTimeRange,
  createAppointment,
  createDateSequence,
} from '../support/appointments.js';
import { listNotifications } from '../support/notifications.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const owner = await createOwner(server);
const member = await createMember(server, owner);
const { timeZone } = owner.company;
const crewIds = [owner.user.id, member.user.id];
const getFreeDate = createDateSequence();

const createInstall = async overrides => {
  const job = await createJob(owner);
  const date = getFreeDate();
  return {
    job,
    date,
    ...(await bookInstall(owner, job.id, { date, crewIds, ...overrides })),
  };
};

const listJobAppointments = async job =>
  (await owner.api.get(`/appointments?jobId=${job.id}`)).items;

const listInstallDates = async job => [
  ...new Set(
    (await listJobAppointments(job)).map(({ startAt }) =>
      toLocalDate(startAt, timeZone),
    ),
  ),
];

const bookMemberOn = date =>
  createAppointment(owner, {
    assigneeId: member.user.id,
    ...buildTimeRange('10:00', '11:00', date),
  });

/** Loses the install's second day. */
const requestDelay = ({ id, job, date, appointments }, overrides) => {
  const delay = {
    fromDate: addDays(date, 1),
    resumeDate: addDays(date, 2),
    workWeek: 'every_day',
  };
  return owner.api.request('POST', `/jobs/${job.id}/installs/${id}/delay`, {
    moves: listDelayMoves(
      planRainDelay(appointments, delay, timeZone),
      timeZone,
    ),
    ...overrides,
  });
};

test('an install books each person on each day', async () => {
  assert.equal((await createInstall()).appointments.length, 6);
});

test('booking an install schedules the job and leaves its lead won', async () => {
  const { job } = await createInstall();
  assert.equal((await owner.api.get(`/jobs/${job.id}`)).status, 'scheduled');
  assert.equal((await owner.api.get(`/leads/${job.leadId}`)).status, 'won');
});

test('a single install appointment schedules a pending job', async () => {
  const job = await createJob(owner);
  await createAppointment(owner, { jobId: job.id, type: 'install' });
  assert.equal((await owner.api.get(`/jobs/${job.id}`)).status, 'scheduled');
});

test('everyone booked joins the crew', async () => {
  const { job } = await createInstall();
  assert.deepEqual((await member.api.get(`/jobs/${job.id}`)).crewIds, crewIds);
});

test('a replayed install is booked once', async () => {
  const { id, job, date } = await createInstall({ id: randomUUID() });
  await bookInstall(owner, job.id, { id, date, crewIds });
  assert.equal((await listJobAppointments(job)).length, 6);
});

test('an overlap on one day books none of the days', async () => {
  const job = await createJob(owner);
  const date = getFreeDate();
  await bookMemberOn(addDays(date, 2));
  await assert.rejects(
    bookInstall(owner, job.id, { date, crewIds }),
    /409.*overlap/,
  );
  assert.deepEqual(await listJobAppointments(job), []);
});

test('a member cannot book a job that is not theirs', async () => {
  await assert.rejects(
    bookInstall(member, (await createJob(owner)).id),
    /returned 404/,
  );
});

test('a rain delay moves only the remaining days', async () => {
  const install = await createInstall();
  await requestDelay(install);
  assert.deepEqual(
    await listInstallDates(install.job),
    [0, 2, 3].map(offset => addDays(install.date, offset)),
  );
});

test('an install day’s timeline shows its booking, delay and cancellation', async () => {
  const install = await createInstall();
  await requestDelay(install);
  await owner.api.post(`/jobs/${install.job.id}/installs/${install.id}/cancel`);
  const { items } = await owner.api.get(
    `/appointments/${install.appointments.at(-1).id}/activity`,
  );
  assert.deepEqual(
    items.map(({ summary }) => summary),
    ['Cancelled', 'Rain delay', 'Install booked'],
  );
});

test('each person hears once of a booking and once of a rain delay', async () => {
  const roofer = await createMember(server, owner, { name: 'Ana Cole' });
  await requestDelay(await createInstall({ crewIds: [roofer.user.id] }));
  assert.deepEqual(
    (await listNotifications(roofer)).map(({ title }) => title),
    ['Rain delay', 'Install booked'],
  );
});

test('a rain delay into an overlap needs confirmation', async () => {
  const install = await createInstall();
  await bookMemberOn(addDays(install.date, 3));
  assert.equal((await requestDelay(install)).body.code, 'overlap');
  assert.equal(
    (await requestDelay(install, { confirmOverlap: true })).status,
    200,
  );
});

test('two people who report the same rain move the install once', async () => {
  const install = await createInstall();
  const responses = await Promise.all([
    requestDelay(install),
    requestDelay(install),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a rain delay cannot move another install’s appointments', async () => {
  const { id, job } = await createInstall();
  const { body } = await requestDelay({ ...(await createInstall()), id, job });
  assert.equal(body.code, 'install_changed');
});

test('cancelling an install cancels its unfinished days and keeps the completed ones', async () => {
  const { id, job, appointments } = await createInstall({
    crewIds: [member.user.id],
  });
  await member.api.post(`/appointments/${appointments[0].id}/status`, {
    status: 'completed',
  });
  await owner.api.post(`/jobs/${job.id}/installs/${id}/cancel`);
  assert.deepEqual(
    (await listJobAppointments(job)).map(({ status }) => status),
    ['completed', 'cancelled', 'cancelled'],
  );
});

test('cancelling a job takes its install off the schedule and tells the crew once', async () => {
  const roofer = await createMember(server, owner, { name: 'Bo Tran' });
  const { job } = await createInstall({ crewIds: [roofer.user.id] });
  await owner.api.post(`/jobs/${job.id}/cancel`, { reason: 'Sold the house' });
  assert.ok(
    (await listJobAppointments(job)).every(
      ({ status }) => status === 'cancelled',
    ),
  );
  assert.deepEqual(
    (await listNotifications(roofer, 'appointment_changed')).map(
      ({ title }) => title,
    ),
    ['3 appointments cancelled', 'Install booked'],
  );
});

test('a day of a cancelled job cannot be put back on the schedule', async () => {
  const { job, appointments } = await createInstall();
  await owner.api.post(`/jobs/${job.id}/cancel`, { reason: 'Sold the house' });
  await assert.rejects(
    owner.api.post(`/appointments/${appointments[0].id}/status`, {
      status: 'scheduled',
    }),
    /job_cancelled/,
  );
});
