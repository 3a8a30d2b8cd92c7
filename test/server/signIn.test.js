import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import times from 'lodash-es/times.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import {
  attemptSignIn,
  createOwner,
  generateEmail,
  getTokenState,
  signInAgain,
} from '../support/accounts.js';
import { buildRegistration } from '../support/registration.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const proxiedServer = await startTestServer({
  peer: server,
  config: {
    trustedProxies: ['127.0.0.1'],
    rateLimits: { signUpsPerIp: 1, signInFailuresPerIp: 12 },
  },
});
const publicApi = createApiClient(server.url);
afterEach(() => server.clock.reset());
after(async () => {
  await proxiedServer.close();
  await server.close();
});

const WRONG_PASSWORD = { password: 'not-the-password' };
const buildProxyHeaders = ip => ({
  'x-forwarded-for': ip,
  'x-forwarded-proto': 'https',
});
const attemptSignUp = overrides =>
  publicApi.request('POST', '/auth/sign-up', buildRegistration(overrides));
const signInFrom = (ip, account, overrides) =>
  attemptSignIn(proxiedServer, account, overrides, buildProxyHeaders(ip));
const failSignInsFrom = (ip, account, attemptCount) =>
  Promise.all(
    times(attemptCount, () => signInFrom(ip, account, WRONG_PASSWORD)),
  );

test('sign-up ignores a companyId and a role that the client sends', async () => {
  const neighbor = await createOwner(server);
  const { body } = await attemptSignUp({
    companyId: neighbor.company.id,
    role: 'member',
  });
  assert.notEqual(body.user.companyId, neighbor.company.id);
  assert.equal(body.user.role, 'owner');
});

test('simultaneous sign-ups with one e-mail create one account', async () => {
  const email = generateEmail();
  const responses = await Promise.all(times(3, () => attemptSignUp({ email })));
  assert.deepEqual(countBy(responses, 'status'), { 201: 1, 400: 2 });
});

for (const password of ['Password1', 'qwertyuiop', 'Roofing2027!']) {
  test(`the common password ${password} is refused`, async () => {
    const { body } = await attemptSignUp({ password });
    assert.match(body.fields.password, /too common/);
  });
}

test('sign-in trims the e-mail and ignores its case', async () => {
  const owner = await createOwner(server);
  const { status } = await attemptSignIn(server, owner, {
    email: ` ${owner.user.email.toUpperCase()} `,
  });
  assert.equal(status, 200);
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const owner = await createOwner(server);
  const wrongPassword = await attemptSignIn(server, owner, WRONG_PASSWORD);
  const unknownEmail = await attemptSignIn(server, owner, {
    email: generateEmail(),
  });
  assert.equal(wrongPassword.status, 401);
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test('a session expires after 30 days without use', async () => {
  const owner = await createOwner(server);
  server.clock.advance(30 * DAY_MS);
  assert.equal(await getTokenState(owner), 'signed_out');
});

test('a session in use lasts until it is a year old', async () => {
  const owner = await createOwner(server);
  const states = [];
  for (let month = 1; month <= 13; month++) {
    server.clock.advance(29 * DAY_MS);
    states.push(await getTokenState(owner));
  }
  assert.deepEqual(states, [...times(12, () => 'valid'), 'signed_out']);
});

test('the device list names each session and marks the current one', async () => {
  const owner = await createOwner(server, { deviceName: 'Pixel 9' });
  await attemptSignIn(server, owner, { deviceName: 'Office PC' });
  const { items } = await owner.api.get('/account/sessions');
  assert.deepEqual(
    items.map(session => [session.deviceName, session.isCurrent]),
    [
      ['Pixel 9', true],
      ['Office PC', false],
    ],
  );
});

test('signing a device out ends only its session', async () => {
  const owner = await createOwner(server);
  const lostPhone = await signInAgain(server, owner);
  const { items } = await owner.api.get('/account/sessions');
  await owner.api.delete(`/account/sessions/${items[1].id}`);
  assert.equal(await getTokenState(lostPhone), 'signed_out');
  assert.equal(await getTokenState(owner), 'valid');
});

test('another user’s session cannot be ended', async () => {
  const owner = await createOwner(server);
  const neighbor = await createOwner(server);
  const { items } = await owner.api.get('/account/sessions');
  const { status } = await neighbor.api.request(
    'DELETE',
    `/account/sessions/${items[0].id}`,
  );
  assert.equal(status, 404);
});

test('parallel wrong passwords share one limit across servers', async () => {
  const owner = await createOwner(server);
  const responses = await Promise.all([
    ...times(6, () => attemptSignIn(server, owner, WRONG_PASSWORD)),
    ...times(6, () => signInFrom('127.0.0.1', owner, WRONG_PASSWORD)),
  ]);
  assert.deepEqual(countBy(responses, 'status'), { 401: 8, 429: 4 });
});

test('the sign-in limit lifts after 15 minutes', async () => {
  const owner = await createOwner(server);
  await failSignInsFrom('192.0.2.1', owner, 8);
  assert.equal((await signInFrom('192.0.2.1', owner)).status, 429);
  server.clock.advance(15 * MINUTE_MS);
  assert.equal((await signInFrom('192.0.2.1', owner)).status, 200);
});

test('one person’s failures do not lock out a colleague at the same address', async () => {
  await failSignInsFrom('192.0.2.2', await createOwner(server), 20);
  assert.equal(
    (await signInFrom('192.0.2.2', await createOwner(server))).status,
    200,
  );
});

test('failures from one address do not lock the account elsewhere', async () => {
  const owner = await createOwner(server);
  await failSignInsFrom('192.0.2.3', owner, 60);
  assert.equal((await signInFrom('192.0.2.4', owner)).status, 200);
});

test('successful sign-ins do not count against the limit', async () => {
  const owner = await createOwner(server);
  for (let attempt = 0; attempt < 9; attempt++) {
    assert.equal((await attemptSignIn(server, owner)).status, 200);
  }
});

test('sign-ups from one IPv6 network share a limit', async () => {
  const signUpFrom = ip =>
    createApiClient(proxiedServer.url).request(
      'POST',
      '/auth/sign-up',
      buildRegistration(),
      buildProxyHeaders(ip),
    );
  assert.equal((await signUpFrom('2001:db8::1')).status, 201);
  assert.equal((await signUpFrom('2001:db8::2')).status, 429);
});

test('behind a proxy, a request that was not sent over TLS is refused', async () => {
  const { body } = await attemptSignIn(
    proxiedServer,
    await createOwner(server),
  );
  assert.equal(body.code, 'https_required');
});

test('behind a proxy, the health check answers in plain HTTP', async () => {
  assert.deepEqual(await createApiClient(proxiedServer.url).get('/health'), {
    status: 'ok',
  });
});
