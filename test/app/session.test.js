import { createLead } from '../support/leads';
import { TEST_PASSWORD } from '../support/registration';
import { advanceTime, setUpTestSession } from './support/testSession';

const app = setUpTestSession();

const expireTokenWithUnsentLead = async () => {
  app.setFaults({ writeStatus: 401 });
  await app.submitLead();
  app.setFaults({ writeStatus: null });
};

test('an expired token keeps the outbox for the same person', async () => {
  await expireTokenWithUnsentLead();
  await app.signIn(app.owner);
  expect(await app.listServerLeads()).toHaveLength(1);
});

test('a second person sees and sends nothing of the first’s', async () => {
  await expireTokenWithUnsentLead();
  const secondOwner = await app.signUp();
  await app.signIn(secondOwner);
  await advanceTime();
  expect([
    ...app.listRecords('leads'),
    ...(await app.listServerLeads()),
    ...(await app.listServerLeads(secondOwner)),
  ]).toEqual([]);
});

test('a closed account wipes the device', async () => {
  app.setFaults({ writeStatus: 403 });
  await app.submitLead();
  app.setFaults({ writeStatus: null });
  await app.owner.api.post('/deletion-request', {
    password: TEST_PASSWORD,
  });
  app.socket.disconnect();
  await advanceTime(0);
  expect(await app.device.storage.getAllKeys()).toEqual([]);
});

test('a session that ended while the socket was down signs out at the reconnect', async () => {
  await app.owner.api.post('/deletion-request', { password: TEST_PASSWORD });
  app.socket.active = false;
  app.socket.emit('connect_error');
  await advanceTime(0);
  expect(await app.device.tokenStore.readToken()).toBeNull();
});

test('a keychain token that survived a reinstall is cleared', async () => {
  app.device.storage.values.clear();
  await app.restart();
  expect(await app.device.tokenStore.readToken()).toBeNull();
});

test('a slow call counts toward the spinner until it ends', async () => {
  app.setFaults({ delayMs: 2000 });
  const { api } = app.getAccount();
  const counts = [];
  api.get('/leads');
  for (const durationMs of [100, 1000, 1000]) {
    await advanceTime(durationMs);
    counts.push(api.store.getState().slowRequestCount);
  }
  expect(counts).toEqual([0, 1, 0]);
});

test('an expired token erases the company’s records', async () => {
  const lead = await createLead(app.owner);
  await app.receiveChanges();
  await expireTokenWithUnsentLead();
  expect(app.readStoredText()).not.toContain(lead.id);
});

test('unsent work that outlived its token is erased when sign-in finds the account closed', async () => {
  await expireTokenWithUnsentLead();
  const credentials = { email: app.owner.user.email, password: TEST_PASSWORD };
  await app.owner.api.post('/deletion-request', credentials);
  await app.session.publicApi
    .post('/auth/sign-in', credentials)
    .catch(() => {});
  await advanceTime(0);
  expect(await app.device.storage.getAllKeys()).toEqual([]);
});

test('a sign-out with no signal ends the token at the next start', async () => {
  app.setFaults({ isUnreachable: true });
  await app.session.signOut();
  await advanceTime();
  app.setFaults({ isUnreachable: false });
  await app.restart();
  await expect(app.owner.api.get('/leads')).rejects.toThrow(/sign in again/);
});

test('a sign-out ends the token even when the keychain cannot erase it', async () => {
  jest
    .spyOn(app.device.tokenStore, 'clearToken')
    .mockRejectedValueOnce(new Error('Keychain is unavailable'));
  await expect(app.session.signOut()).rejects.toThrow(/Keychain/);
  await advanceTime(0);
  await expect(app.owner.api.get('/leads')).rejects.toThrow(/sign in again/);
});
