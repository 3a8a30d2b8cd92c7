import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import times from 'lodash-es/times.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createLogger } from '../../server/logger.js';
import {
  attemptSignIn,
  createOwner,
  enableTwoStep,
  generateEmail,
  getTokenState,
  signInAgain,
  TEST_PASSWORD,
  waitForMailedCode,
} from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

const logLines = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
});
const publicApi = createApiClient(server.url);
afterEach(() => server.clock.reset());
after(() => server.close());

const NEW_PASSWORD = 'drip edge and valley metal';

const requestResetCode = async ({ user: { email } }) => {
  await publicApi.post('/auth/password-reset', { email });
  return waitForMailedCode(server, email);
};
const attemptReset = ({ user: { email } }, code, newPassword = NEW_PASSWORD) =>
  publicApi.request('POST', '/auth/password-reset/confirm', {
    email,
    code,
    newPassword,
  });
const changeEmail = async ({ api }, email) => {
  await api.post('/account/email', { email, password: TEST_PASSWORD });
  await api.post('/account/email/confirm', {
    code: await waitForMailedCode(server, email),
  });
};
const getSignInStatus = async (account, overrides) =>
  (await attemptSignIn(server, account, overrides)).status;

test('a reset replaces the password and ends every session', async () => {
  const owner = await createOwner(server);
  await attemptReset(owner, await requestResetCode(owner));
  assert.equal(await getTokenState(owner), 'signed_out');
  assert.equal(await getSignInStatus(owner), 401);
  assert.equal(await getSignInStatus(owner, { password: NEW_PASSWORD }), 200);
});

test('a mailed code works once, even when sent twice at the same time', async () => {
  const owner = await createOwner(server);
  const code = await requestResetCode(owner);
  const responses = await Promise.all(
    times(2, () => attemptReset(owner, code)),
  );
  assert.deepEqual(countBy(responses, 'status'), { 200: 1, 400: 1 });
});

test('a mailed code expires after 10 minutes', async () => {
  const owner = await createOwner(server);
  const code = await requestResetCode(owner);
  server.clock.advance(10 * MINUTE_MS);
  assert.equal((await attemptReset(owner, code)).status, 400);
});

test('five wrong guesses invalidate a mailed code', async () => {
  const owner = await createOwner(server);
  const code = await requestResetCode(owner);
  await Promise.all(times(5, () => attemptReset(owner, '00000000')));
  assert.equal((await attemptReset(owner, code)).status, 400);
});

test('a refused new password leaves the code usable', async () => {
  const owner = await createOwner(server);
  const code = await requestResetCode(owner);
  assert.equal((await attemptReset(owner, code, 'password')).status, 400);
  assert.equal((await attemptReset(owner, code)).status, 200);
});

test('a reset lifts the sign-in limit', async () => {
  const owner = await createOwner(server);
  await Promise.all(
    times(8, () => attemptSignIn(server, owner, { password: 'forgotten' })),
  );
  await attemptReset(owner, await requestResetCode(owner));
  assert.equal(await getSignInStatus(owner, { password: NEW_PASSWORD }), 200);
});

test('an unknown e-mail is answered and limited as a known one is, and gets no mail', async () => {
  const email = generateEmail();
  const responses = await Promise.all(
    times(6, () =>
      publicApi.request('POST', '/auth/password-reset', { email }),
    ),
  );
  await server.worker.runQueuedTasks();
  assert.deepEqual(countBy(responses, 'status'), { 200: 5, 429: 1 });
  assert.deepEqual(server.listMailTo(email), []);
});

test('a password change needs the current password', async () => {
  const { api } = await createOwner(server);
  const { body } = await api.request('POST', '/account/password', {
    password: 'wrong',
    newPassword: NEW_PASSWORD,
  });
  assert.deepEqual(body.fields, { password: 'That isn’t your password.' });
});

test('a password change signs out only the other devices', async () => {
  const owner = await createOwner(server);
  const otherDevice = await signInAgain(server, owner);
  await owner.api.post('/account/password', {
    password: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  assert.equal(await getTokenState(otherDevice), 'signed_out');
  assert.equal(await getTokenState(owner), 'valid');
});

test('an e-mail change moves sign-in to the new address and tells the old one', async () => {
  const owner = await createOwner(server);
  const email = generateEmail();
  await changeEmail(owner, email);
  assert.equal(await getSignInStatus(owner), 401);
  assert.equal(await getSignInStatus(owner, { email }), 200);
  assert.ok((await server.waitForMail(owner.user.email)).text.includes(email));
});

test('a code for an e-mail change cannot reset the password', async () => {
  const owner = await createOwner(server);
  const email = generateEmail();
  await owner.api.post('/account/email', { email, password: TEST_PASSWORD });
  assert.equal(
    (await attemptReset(owner, await waitForMailedCode(server, email))).status,
    400,
  );
});

test('an e-mail change revokes the codes sent to the old address', async () => {
  const owner = await createOwner(server);
  const code = await requestResetCode(owner);
  const email = generateEmail();
  await changeEmail(owner, email);
  assert.equal((await attemptReset({ user: { email } }, code)).status, 400);
});

test('an unconfirmed two-step setup does not affect sign-in', async () => {
  const owner = await createOwner(server);
  await owner.api.post('/account/two-step/setup', { password: TEST_PASSWORD });
  assert.equal(await getSignInStatus(owner), 200);
});

test('an authenticator code signs in once', async () => {
  const owner = await createOwner(server);
  const { generateCode } = await enableTwoStep(server, owner);
  const twoStepCode = generateCode(1);
  assert.equal(await getSignInStatus(owner, { twoStepCode }), 200);
  assert.equal(await getSignInStatus(owner, { twoStepCode }), 400);
});

test('a recovery code signs in once, in any letter case', async () => {
  const owner = await createOwner(server);
  const { recoveryCodes } = await enableTwoStep(server, owner);
  const twoStepCode = recoveryCodes[0].toLowerCase();
  assert.equal(await getSignInStatus(owner, { twoStepCode }), 200);
  assert.equal(await getSignInStatus(owner, { twoStepCode }), 400);
});

test('a password reset does not bypass two-step sign-in', async () => {
  const owner = await createOwner(server);
  await enableTwoStep(server, owner);
  await attemptReset(owner, await requestResetCode(owner));
  const { body } = await attemptSignIn(server, owner, {
    password: NEW_PASSWORD,
  });
  assert.equal(body.code, 'two_step_required');
});

test('turning two-step sign-in off restores sign-in by password', async () => {
  const owner = await createOwner(server);
  await enableTwoStep(server, owner);
  await owner.api.post('/account/two-step/disable', {
    password: TEST_PASSWORD,
  });
  assert.equal(await getSignInStatus(owner), 200);
});

test('the log names the user and holds no password, token or e-mail', async () => {
  const owner = await createOwner(server);
  await attemptReset(owner, await requestResetCode(owner));
  const log = logLines.join('');
  const secrets = [TEST_PASSWORD, NEW_PASSWORD, owner.token, owner.user.email];
  assert.ok(log.includes(owner.user.id));
  assert.deepEqual(
    secrets.filter(secret => log.includes(secret)),
    [],
  );
});

test('replacing the recovery codes is reported by mail', async () => {
  const owner = await createOwner(server);
  await enableTwoStep(server, owner);
  await owner.api.post('/account/two-step/recovery-codes', {
    password: TEST_PASSWORD,
  });
  const mail = await server.waitForMail(owner.user.email, /recovery codes/);
  assert.match(mail.text, /no longer work/);
});

test('a session’s id ends it without its token', async () => {
  const owner = await createOwner(server);
  await publicApi.post('/auth/end-session', { sessionId: owner.sessionId });
  assert.equal(await getTokenState(owner), 'signed_out');
});

test('with two-step sign-in on, 11 minutes after signing in', async testContext => {
  const owner = await createOwner(server);
  const { generateCode } = await enableTwoStep(server, owner);
  testContext.beforeEach(() => server.clock.advance(11 * MINUTE_MS));
  const fields = {
    password: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    email: generateEmail(),
  };

  for (const path of [
    '/account/password',
    '/account/email',
    '/account/two-step/disable',
    '/account/two-step/recovery-codes',
    '/deletion-request',
  ]) {
    await testContext.test(`${path} asks for the code`, async () => {
      const { status, body } = await owner.api.request('POST', path, fields);
      assert.deepEqual(
        [status, Object.keys(body.fields)],
        [400, ['twoStepCode']],
      );
    });
  }

  await testContext.test('the code allows the change', async () => {
    await owner.api.post('/account/two-step/disable', {
      ...fields,
      twoStepCode: generateCode(),
    });
    assert.equal(await getSignInStatus(owner), 200);
  });
});

test('a refused new password does not use up a recovery code', async () => {
  const owner = await createOwner(server);
  const { recoveryCodes } = await enableTwoStep(server, owner);
  server.clock.advance(11 * MINUTE_MS);
  const attemptChange = newPassword =>
    owner.api.request('POST', '/account/password', {
      password: TEST_PASSWORD,
      twoStepCode: recoveryCodes[0],
      newPassword,
    });
  const { body } = await attemptChange('roofing123456789');
  assert.match(body.fields.newPassword, /too common/);
  assert.equal((await attemptChange(NEW_PASSWORD)).status, 200);
});
