import range from 'lodash-es/range.js';
import { HOUR_MS } from '../../domain/time';
import { createSession } from '../../src/services/session';
import { createId } from '../../src/utils/createId';
import { buildAppointment, createAppointment } from '../support/appointments';
import { createLead } from '../support/leads';
import { TEST_PASSWORD } from '../support/registration';
import { createTestEnvironment } from './support/testDevice';

let environment;
let session;

const getAccount = () => session.store.getState().account;
const listEntries = () => getAccount().outbox.store.getState().entries;
const listLocalLeads = () =>
  Object.values(getAccount().recordStore.getState().leads ?? {});
const listServerLeads = async (account = environment.owner) =>
  (await account.api.get('/leads')).items;
const advanceTime = (durationMs = 30000) =>
  jest.advanceTimersByTimeAsync(durationMs);
const setFaults = faults => Object.assign(environment.server.faults, faults);

const submitWrite = async (type, payload) => {
  await getAccount().outbox.submit(type, payload);
  await advanceTime(0);
};

const submitLead = async (name = 'Ines') => {
  const id = createId();
  await submitWrite('lead.create', { id, name });
  return id;
};

const restartApp = async () => {
  await getAccount()?.stop();
  session = createSession(environment.device);
  await session.restore();
  await advanceTime(0);
};

const signIn = async account => {
  await session.begin(account);
  await advanceTime(0);
};

beforeEach(async () => {
  jest.useFakeTimers();
  environment = await createTestEnvironment();
  session = createSession(environment.device);
  await signIn(environment.owner);
});

afterEach(async () => {
  await getAccount()?.stop();
  jest.useRealTimers();
});

describe('working set', () => {
  const receiveLead = async overrides => {
    const lead = await createLead(environment.owner, overrides);
    environment.socket.emit('changes');
    await advanceTime(0);
    return lead;
  };

  test('a record that was never opened is readable after an offline restart 72 hours later', async () => {
    const lead = await receiveLead();
    setFaults({ isUnreachable: true });
    jest.setSystemTime(Date.now() + 72 * HOUR_MS);
    await restartApp();
    expect(listLocalLeads()).toEqual([lead]);
  });

  test('a reconnect fetches what was missed', async () => {
    const lead = await createLead(environment.owner);
    environment.socket.emit('connect');
    await advanceTime(0);
    expect(listLocalLeads()).toEqual([lead]);
  });

  test('no stored value approaches Android’s 2 MB limit', async () => {
    const idsInOneShard = range(100).map(() => `${createId().slice(0, -1)}0`);
    await Promise.all(
      idsInOneShard.map(id => receiveLead({ id, notes: '屋'.repeat(10000) })),
    );
    const byteLengths = [...environment.device.storage.values.values()].map(
      value => Buffer.byteLength(value),
    );
    expect(Math.max(...byteLengths)).toBeLessThan(1000000);
  });

  test('changes received while storage was full are persisted once there is room', async () => {
    environment.device.storage.isFull = true;
    await receiveLead();
    environment.device.storage.isFull = false;
    await receiveLead();
    setFaults({ isUnreachable: true });
    await restartApp();
    expect(listLocalLeads()).toHaveLength(2);
  });
});

describe('outbox', () => {
  test('having no signal uses up no attempts', async () => {
    setFaults({ isUnreachable: true });
    await submitLead();
    await advanceTime(HOUR_MS);
    expect(listEntries()).toMatchObject([
      { state: 'pending', attemptCount: 0 },
    ]);
  });

  test('a write queued before a restart is sent when the server is back', async () => {
    setFaults({ isUnreachable: true });
    await submitLead();
    await restartApp();
    setFaults({ isUnreachable: false });
    await advanceTime();
    expect(await listServerLeads()).toMatchObject([{ name: 'Ines' }]);
  });

  test('three server errors mark a write failed', async () => {
    setFaults({ writeStatus: 500 });
    await submitLead();
    await advanceTime();
    expect(listEntries()).toMatchObject([{ state: 'failed', attemptCount: 3 }]);
  });

  test.each([403, 409])(
    'a %i marks a write failed at once',
    async writeStatus => {
      setFaults({ writeStatus });
      await submitLead();
      expect(listEntries()).toMatchObject([
        { state: 'failed', attemptCount: 1 },
      ]);
    },
  );

  test('a refetch does not hide an unsent record', async () => {
    setFaults({ writeStatus: 500 });
    await submitLead();
    await getAccount().synchronizer.sync();
    expect(listLocalLeads()).toMatchObject([
      { name: 'Ines', syncState: 'pending' },
    ]);
  });

  test('a failed write holds up only what depends on it', async () => {
    const leadId = await submitLead('');
    await submitWrite('appointment.create', {
      ...(await buildAppointment(environment.owner, { leadId })),
      id: createId(),
    });
    await submitLead('Independent');
    expect(listEntries().map(({ type, state }) => `${type} ${state}`)).toEqual([
      'lead.create failed',
      'appointment.create pending',
    ]);
  });

  test('discarding a new record discards the writes that depend on it', async () => {
    await submitWrite('lead.update', {
      id: await submitLead(''),
      changes: { issue: 'Leak' },
    });
    await getAccount().outbox.discard(listEntries()[0].id);
    expect(listEntries()).toEqual([]);
  });

  test('keeping a conflicting edit also applies the edits queued after it', async () => {
    const { api } = environment.owner;
    const { id } = await createAppointment(environment.owner);
    await api.patch(`/appointments/${id}`, { version: 1, notes: 'Theirs' });
    await submitWrite('appointment.update', {
      id,
      version: 1,
      changes: { notes: 'Mine' },
    });
    await submitWrite('appointment.update', {
      id,
      version: 2,
      changes: { type: 'repair' },
    });
    await getAccount().outbox.retry(listEntries()[0].id, { version: 2 });
    await advanceTime(0);
    expect(await api.get(`/appointments/${id}`)).toMatchObject({
      notes: 'Mine',
      type: 'repair',
    });
  });

  test('full storage rejects a write instead of showing it as pending', async () => {
    environment.device.storage.isFull = true;
    await expect(submitLead()).rejects.toThrow('storage is full');
    expect(listLocalLeads()).toEqual([]);
  });
});

describe('sessions', () => {
  const expireTokenWithUnsentLead = async () => {
    setFaults({ writeStatus: 401 });
    await submitLead();
    setFaults({ writeStatus: null });
  };

  test('an expired token keeps the outbox for the same person', async () => {
    await expireTokenWithUnsentLead();
    await signIn(environment.owner);
    expect(await listServerLeads()).toHaveLength(1);
  });

  test('a second person sees and sends nothing of the first’s', async () => {
    await expireTokenWithUnsentLead();
    const secondOwner = await environment.signUp();
    await signIn(secondOwner);
    await advanceTime();
    expect([
      ...listLocalLeads(),
      ...(await listServerLeads()),
      ...(await listServerLeads(secondOwner)),
    ]).toEqual([]);
  });

  test('a closed account wipes the device', async () => {
    setFaults({ writeStatus: 403 });
    await submitLead();
    setFaults({ writeStatus: null });
    await environment.owner.api.post('/deletion-request', {
      password: TEST_PASSWORD,
    });
    environment.socket.disconnect();
    await advanceTime(0);
    expect(await environment.device.storage.getAllKeys()).toEqual([]);
  });

  test('a keychain token that survived a reinstall is cleared', async () => {
    environment.device.storage.values.clear();
    await restartApp();
    expect(await environment.device.tokenStore.readToken()).toBeNull();
  });

  test('a slow call counts toward the spinner until it ends', async () => {
    setFaults({ delayMs: 2000 });
    const { api } = getAccount();
    const counts = [];
    api.get('/leads');
    for (const durationMs of [100, 1000, 1000]) {
      await advanceTime(durationMs);
      counts.push(api.store.getState().slowRequestCount);
    }
    expect(counts).toEqual([0, 1, 0]);
  });
});
