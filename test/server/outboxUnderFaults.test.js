// Sends 500 seeded writes from the app's real outbox to the real server, through a faulty proxy,
// with the app killed and restarted between them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import groupBy from 'lodash-es/groupBy.js';
import sql from 'sql-template-tag';
import { runnerImport } from 'vite';
import { leadSchema } from '../../domain/leads.js';
import { quoteSchema } from '../../domain/quoteSchema.js';
import { validateInput } from '../../domain/validation.js';
import { createOwner, generateEmail } from '../support/accounts.js';
import { buildTimeRange, getRelativeDate } from '../support/appointments.js';
import { startFaultyProxy } from '../support/faultyProxy.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { SIMPLE_ROOF } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const WRITE_COUNT = 500;
const WRITES_PER_RESTART = 10;
const MAX_RESTART_COUNT = 2000;
const SEED = 20270108;

const { module: appServices } = await runnerImport('./src/services/account.js');
const server = await startTestServer();
after(server.close);
const owner = await createOwner(server);

const randomNumbers = fc.sample(fc.noBias(fc.nat()), {
  seed: SEED,
  numRuns: 20000,
});
const pickRandom = (values, number) => values[number % values.length];
const FAULTS = [
  'dropRequest',
  'dropResponse',
  'stall',
  ...Array(17).fill(null),
];
const faultCountsByKey = new Map();

// A third fault would mark the write failed and leave it to the user.
const proxy = await startFaultyProxy(server, request => {
  const key = request.headers['idempotency-key'];
  const faultCount = (key && faultCountsByKey.get(key)) ?? 0;
  const fault = faultCount < 2 ? pickRandom(FAULTS, randomNumbers.pop()) : null;
  faultCountsByKey.set(key, fault ? faultCount + 1 : faultCount);
  return fault;
});

// What the server must hold in the end, kept apart from the app's own state.
const expected = { leads: [], appointments: [], quotes: [], messages: [] };

const addExpected = (collectionName, fields) => {
  expected[collectionName].push({ id: randomUUID(), ...fields });
  return { ...expected[collectionName].at(-1) };
};

const editExpected = (collectionName, { notes, number }) => {
  const record = pickRandom(expected[collectionName].slice(-3), number);
  const payload = {
    id: record.id,
    version: record.version,
    changes: { notes },
  };
  Object.assign(
    record,
    { notes },
    record.version && { version: record.version + 1 },
  );
  return payload;
};

const PAYLOAD_BUILDERS = {
  'lead.create': ({ notes }) => ({
    ...validateInput(leadSchema, { name: notes, email: generateEmail() }),
    ...addExpected('leads', { notes }),
  }),
  'appointment.create': ({ notes, leadId, index }) => ({
    ...addExpected('appointments', { notes, version: 1, status: 'scheduled' }),
    ...buildTimeRange('10:00', '11:00', getRelativeDate(index)),
    leadId,
    type: 'inspection',
    assigneeId: owner.user.id,
  }),
  'quote.create': ({ notes, leadId }) => ({
    id: addExpected('quotes', { notes, version: 1 }).id,
    leadId,
    fields: validateInput(quoteSchema, {
      ...SIMPLE_ROOF,
      notes,
      validUntil: getRelativeDate(30),
    }),
  }),
  'message.send': ({ notes, leadId }) => ({
    ...addExpected('messages', { threadId: leadId, body: notes }),
    photoIds: [],
    internal: false,
  }),
  'lead.update': step => editExpected('leads', step),
  'appointment.update': step => editExpected('appointments', step),
  'quote.update': step => editExpected('quotes', step),
  'appointment.changeStatus': ({ number }) => {
    const appointment = expected.appointments.at(-1);
    appointment.status = pickRandom(
      ['scheduled', 'en_route', 'on_site'],
      number,
    );
    return {
      id: appointment.id,
      status: appointment.status,
      at: new Date().toISOString(),
    };
  },
};

let storage = createMemoryStorage();
let account;

// The killed instance keeps the old storage, so nothing that it still writes survives.
const restartApp = async () => {
  storage = createMemoryStorage(new Map(storage.values));
  await account?.stop();
  account = await appServices.openAccount({
    device: { serverUrl: proxy.url, storage, httpAdapter: 'fetch' },
    credentials: {
      token: owner.token,
      userId: owner.user.id,
      companyId: owner.company.id,
    },
  });
  assert.deepEqual(
    account.outbox.store
      .getState()
      .entries.filter(({ state }) => state === 'failed'),
    [],
  );
};

const writeTypeNames = Object.keys(PAYLOAD_BUILDERS);
for (let index = 0; index < WRITE_COUNT; index += 1) {
  if (index % WRITES_PER_RESTART === 0) {
    await restartApp();
  }
  const [typeNumber, number] = randomNumbers.splice(0, 2);
  const type = writeTypeNames[index] ?? pickRandom(writeTypeNames, typeNumber);
  const leadId = pickRandom(expected.leads.slice(-3), number)?.id;
  await account.outbox.submit(
    type,
    PAYLOAD_BUILDERS[type]({ index, number, leadId, notes: `Write ${index}.` }),
  );
  await sleep(number % 10);
}
for (
  let restartCount = 0;
  account.outbox.store.getState().entries.some(({ state }) => state !== 'sent');
  restartCount += 1
) {
  assert.ok(restartCount < MAX_RESTART_COUNT, 'the outbox did not drain');
  await restartApp();
  await account.outbox.flush();
}
await account.synchronizer.sync();
await account.stop();
await proxy.close();
await server.worker.runQueuedTasks();

const sortById = records =>
  records.toSorted((first, second) => first.id.localeCompare(second.id));

test('every kind of fault occurred', () => {
  assert.ok(Object.values(proxy.faultCounts).every(count => count >= 10));
});

for (const [collectionName, query] of Object.entries({
  leads: sql`SELECT id, notes FROM leads`,
  appointments: sql`SELECT id, notes, version, status FROM appointments`,
  quotes: sql`SELECT id, notes, version FROM quotes`,
})) {
  test(`every write to ${collectionName} was applied once, in order`, async () => {
    assert.deepEqual(
      sortById(await server.db.queryRows(query)),
      sortById(expected[collectionName]),
    );
  });
}

test('every message is stored once, in its thread’s order', async () => {
  const messages = await server.db.queryRows(
    sql`SELECT id, thread_id, body FROM messages ORDER BY sequence`,
  );
  assert.deepEqual(
    groupBy(messages, 'threadId'),
    groupBy(expected.messages, 'threadId'),
  );
});

test('every message was mailed once', () => {
  const mailedBodies = server.mailCatcher.messages.flatMap(
    mail => mail.text.match(/^Write \d+\.$/gm) ?? [],
  );
  assert.deepEqual(
    mailedBodies.sort(),
    expected.messages.map(message => message.body).sort(),
  );
});
