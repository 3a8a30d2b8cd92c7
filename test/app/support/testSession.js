// The app's services, without screens, signed in to the in-memory server under fake timers.
import { createSession } from '../../../src/services/session';
import { createId } from '../../../src/utils/createId';
import { createTestEnvironment } from './testDevice';

export const advanceTime = (durationMs = 30000) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Returns an object that, in each test, has a new environment's members and a `session` for its owner. */
export const setUpTestSession = () => {
  const app = {
    getAccount: () => app.session.store.getState().account,
    listEntries: () => app.getAccount().outbox.store.getState().entries,
    listRecords: collectionName =>
      Object.values(
        app.getAccount().recordStore.getState()[collectionName] ?? {},
      ),
    listServerLeads: async (account = app.owner) =>
      (await account.api.get('/leads')).items,
    readStoredText: () => [...app.device.storage.values.values()].join(''),
    setFaults: faults => Object.assign(app.server.faults, faults),

    submitWrite: async (type, payload) => {
      await app.getAccount().outbox.submit(type, payload);
      await advanceTime(0);
    },
    submitLead: async (name = 'Ines') => {
      const id = createId();
      await app.submitWrite('lead.create', { id, name });
      return id;
    },
    receiveChanges: async () => {
      app.socket.emit('changes');
      await advanceTime(0);
    },
    restart: async () => {
      await app.getAccount()?.stop();
      app.session = createSession(app.device);
      await app.session.restore();
      await advanceTime(0);
    },
    signIn: async account => {
      await app.session.begin(account);
      await advanceTime(0);
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers();
    Object.assign(app, await createTestEnvironment());
    app.session = createSession(app.device);
    await app.signIn(app.owner);
  });

  afterEach(async () => {
    await app.getAccount()?.stop();
    jest.useRealTimers();
  });

  return app;
};
