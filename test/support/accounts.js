// Creates signed-in users. Each is `{ api, token, user, company }`.
import { hash } from '@node-rs/argon2';
import { URI } from 'otpauth';
import { createApiClient } from '../../dev/server/apiClient.js';
import { insertRow } from '../../server/database/rows.js';
import {
  buildRegistration,
  generateEmail,
  TEST_PASSWORD,
} from './registration.js';

export { generateEmail, TEST_PASSWORD };

const TOTP_STEP_MS = 30000;

const attachApiClient = (server, session) => ({
  ...session,
  api: createApiClient(server.url, session.token),
});

export const createOwner = async (server, overrides) => {
  const session = await createApiClient(server.url).post(
    '/auth/sign-up',
    buildRegistration(overrides),
  );
  return attachApiClient(server, session);
};

/** Starts another session, for a second device or after the clock has passed the token's expiry. */
export const signInAgain = async (server, { user }) =>
  attachApiClient(
    server,
    await createApiClient(server.url).post('/auth/sign-in', {
      email: user.email,
      password: TEST_PASSWORD,
    }),
  );

export const createMember = async (server, owner, overrides) => {
  const row = {
    companyId: owner.company.id,
    name: 'Luis Ortega',
    email: generateEmail(),
    passwordHash: await hash(TEST_PASSWORD),
    role: 'member',
    createdAt: server.clock.now(),
    ...overrides,
  };
  const user = await server.db.runTransaction(db =>
    insertRow(db, 'users', row),
  );
  return signInAgain(server, { user });
};

/** Resolves to `{ status, headers, body }`. */
export const attemptSignIn = (server, { user }, overrides, headers) =>
  createApiClient(server.url).request(
    'POST',
    '/auth/sign-in',
    { email: user.email, password: TEST_PASSWORD, ...overrides },
    headers,
  );

/** Resolves to the error code that the account's token gets, or to 'valid'. */
export const getTokenState = async ({ api }) =>
  (await api.request('GET', '/account')).body.code ?? 'valid';

export const waitForMailedCode = async (server, email) =>
  /^\d{8}$/m.exec((await server.waitForMail(email, /^Your code/)).text)[0];

/** Resolves to `{ recoveryCodes, generateCode }`. The current time step's code is already used. */
export const enableTwoStep = async (server, { api }) => {
  const { uri } = await api.post('/account/two-step/setup', {
    password: TEST_PASSWORD,
  });
  const generateCode = (stepOffset = 0) =>
    URI.parse(uri).generate({
      timestamp: server.clock.now().getTime() + stepOffset * TOTP_STEP_MS,
    });
  const { recoveryCodes } = await api.post('/account/two-step/enable', {
    code: generateCode(),
  });
  return { recoveryCodes, generateCode };
};
