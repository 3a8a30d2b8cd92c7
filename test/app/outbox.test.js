import { HOUR_MS } from '../../domain/time';
import { createId } from '../../src/utils/createId';
import { buildAppointment, createAppointment } from '../support/appointments';
import { createLead } from '../support/leads';
import { advanceTime, setUpTestSession } from './support/testSession';

const app = setUpTestSession();

test('having no signal uses up no attempts', async () => {
  app.setFaults({ isUnreachable: true });
  await app.submitLead();
  await advanceTime(HOUR_MS);
  expect(app.listEntries()).toMatchObject([
    { state: 'pending', attemptCount: 0 },
  ]);
});

test('a write queued before a restart is sent when the server is back', async () => {
  app.setFaults({ isUnreachable: true });
  await app.submitLead();
  await app.restart();
  app.setFaults({ isUnreachable: false });
  await advanceTime();
  expect(await app.listServerLeads()).toMatchObject([{ name: 'Ines' }]);
});

test('three server errors mark a write failed', async () => {
  app.setFaults({ writeStatus: 500 });
  await app.submitLead();
  await advanceTime();
  expect(app.listEntries()).toMatchObject([
    { state: 'failed', attemptCount: 3 },
  ]);
});

test.each([403, 409])(
  'a %i marks a write failed at once',
  async writeStatus => {
    app.setFaults({ writeStatus });
    await app.submitLead();
    expect(app.listEntries()).toMatchObject([
      { state: 'failed', attemptCount: 1 },
    ]);
  },
);

test('a refetch does not hide an unsent record', async () => {
  app.setFaults({ writeStatus: 500 });
  await app.submitLead();
  await app.getAccount().synchronizer.sync();
  expect(app.listRecords('leads')).toMatchObject([
    { name: 'Ines', syncState: 'pending' },
  ]);
});

test('a failed write holds up only what depends on it', async () => {
  const leadId = await app.submitLead('');
  await app.submitWrite('appointment.create', {
    ...(await buildAppointment(app.owner, { leadId })),
    id: createId(),
  });
  await app.submitLead('Independent');
  expect(
    app.listEntries().map(({ type, state }) => `${type} ${state}`),
  ).toEqual(['lead.create failed', 'appointment.create pending']);
});

test('discarding a new record discards the writes that depend on it', async () => {
  await app.submitWrite('lead.update', {
    id: await app.submitLead(''),
    changes: { issue: 'Leak' },
  });
  await app.getAccount().outbox.discard(app.listEntries()[0].id);
  expect(app.listEntries()).toEqual([]);
});

test('keeping a conflicting edit also applies the edits queued after it', async () => {
  const { api } = app.owner;
  const { id } = await createAppointment(app.owner);
  await api.patch(`/appointments/${id}`, { version: 1, notes: 'Theirs' });
  await app.submitWrite('appointment.update', {
    id,
    version: 1,
    changes: { notes: 'Mine' },
  });
  await app.submitWrite('appointment.update', {
    id,
    version: 2,
    changes: { type: 'repair' },
  });
  await app.getAccount().outbox.retry(app.listEntries()[0].id, { version: 2 });
  await advanceTime(0);
  expect(await api.get(`/appointments/${id}`)).toMatchObject({
    notes: 'Mine',
    type: 'repair',
  });
});

test('full storage rejects a write instead of showing it as pending', async () => {
  app.device.storage.isFull = true;
  await expect(app.submitLead()).rejects.toThrow('storage is full');
  expect(app.listRecords('leads')).toEqual([]);
});

test.each([200, 401, 404, 502])(
  'a proxy’s page with status %i leaves a write pending',
  async proxyStatus => {
    app.setFaults({ proxyStatus });
    await app.submitLead();
    await advanceTime();
    expect(app.listEntries()).toMatchObject([
      { state: 'pending', attemptCount: 0 },
    ]);
  },
);

test('a write is sent within seconds of a signal gap that no event reports', async () => {
  app.setFaults({ isUnreachable: true });
  await app.submitLead();
  app.setFaults({ isUnreachable: false });
  await advanceTime(3000);
  expect(await app.listServerLeads()).toHaveLength(1);
});

test('a write that awaits its retry is not overtaken', async () => {
  app.setFaults({ writeStatus: 500 });
  await app.submitLead('First');
  app.setFaults({ writeStatus: null });
  await app.submitLead('Second');
  expect(await app.listServerLeads()).toEqual([]);
});

test('a sent write whose result could not be stored still shows after an offline restart', async () => {
  app.setFaults({ delayMs: 100 });
  await app.submitLead();
  app.device.storage.isFull = true;
  await advanceTime(1000);
  app.setFaults({ isUnreachable: true });
  await app.restart();
  expect(app.listRecords('leads')).toMatchObject([{ name: 'Ines' }]);
});

test('a refused status change marks its record and leaves the status as it was', async () => {
  const { id } = await createLead(app.owner);
  await app.receiveChanges();
  app.setFaults({ writeStatus: 403 });
  await app.submitWrite('lead.setStatus', { id, status: 'contacted' });
  expect(app.listRecords('leads')).toMatchObject([
    { status: 'new', syncState: 'failed' },
  ]);
});

test.each([
  { writeStatus: 403, balance: '9840.00' },
  { writeStatus: 500, balance: '9000.00' },
])(
  'a payment of 840 that failed with $writeStatus leaves a balance of $balance',
  async ({ writeStatus, balance }) => {
    const jobId = createId();
    await app.getAccount().workingSet.addRecords('jobs', [
      {
        id: jobId,
        status: 'pending',
        scope: { total: '9840.00' },
        balance: '9840.00',
        signedChanges: [],
        invoices: [],
        payments: [],
      },
    ]);
    app.setFaults({ writeStatus });
    await app.submitWrite('payment.record', {
      id: createId(),
      jobId,
      kind: 'payment',
      method: 'cash',
      amount: '840.00',
      dependencyIds: [],
    });
    await advanceTime();
    expect(app.listRecords('jobs')).toMatchObject([
      { balance, syncState: 'failed' },
    ]);
  },
);

test('a refused edit stays in view', async () => {
  const { id } = await createLead(app.owner);
  await app.receiveChanges();
  app.setFaults({ writeStatus: 403 });
  await app.submitWrite('lead.update', {
    id,
    changes: { notes: 'Soft decking' },
  });
  expect(app.listRecords('leads')).toMatchObject([{ notes: 'Soft decking' }]);
});

test('a save does not wait for the server behind a stalled write', async () => {
  app.setFaults({ delayMs: 15000 });
  await app.submitLead();
  await advanceTime(5000);
  const onSaved = jest.fn();
  app
    .getAccount()
    .outbox.submit(
      'lead.create',
      { id: createId(), name: 'Hal' },
      { waitForServer: true },
    )
    .then(onSaved);
  await advanceTime(0);
  expect(onSaved).toHaveBeenCalled();
});

test('waiting for a write that a failure holds up throws that failure at once', async () => {
  const id = createId();
  const appointment = await buildAppointment(app.owner, {
    leadId: await app.submitLead(''),
  });
  await app.submitWrite('appointment.create', { ...appointment, id });
  await expect(app.getAccount().outbox.waitUntilSent(id)).rejects.toMatchObject(
    { status: 400 },
  );
});

describe('while a site photo is uploading', () => {
  let leadId;

  beforeEach(async () => {
    leadId = await app.submitLead();
    app.device.photoFiles.getUploadPart = () => new Promise(() => {});
    await app.submitWrite('photo.upload', {
      id: createId(),
      leadId,
      purpose: 'site',
    });
  });

  test('an edit of its lead is sent', async () => {
    await app.submitWrite('lead.update', {
      id: leadId,
      changes: { notes: 'Soft decking' },
    });
    expect(await app.listServerLeads()).toMatchObject([
      { notes: 'Soft decking' },
    ]);
  });

  test('a hand-over of its lead waits', async () => {
    await app.submitWrite('lead.update', {
      id: leadId,
      changes: { assigneeId: app.owner.user.id },
    });
    expect(await app.listServerLeads()).toMatchObject([{ assigneeId: null }]);
  });
});

test('a pending record keeps its identity when another write is queued', async () => {
  app.setFaults({ isUnreachable: true });
  await app.submitLead('First');
  const [lead] = app.listRecords('leads');
  await app.submitLead('Second');
  expect(app.listRecords('leads')[0]).toBe(lead);
});

test('an unsent edit is laid over a teammate’s later change', async () => {
  const { id } = await createLead(app.owner);
  await app.receiveChanges();
  app.setFaults({ writeStatus: 403 });
  await app.submitWrite('lead.update', { id, changes: { notes: 'Mine' } });
  app.setFaults({ writeStatus: null });
  await app.owner.api.patch(`/leads/${id}`, { issue: 'Theirs' });
  await app.receiveChanges();
  expect(app.listRecords('leads')).toMatchObject([
    { notes: 'Mine', issue: 'Theirs' },
  ]);
});
