// Turning two-step sign-in on and off, and issuing recovery codes.
import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import times from 'lodash-es/times.js';
import { TOTP } from 'otpauth';
import sql from 'sql-template-tag';
import {
  authenticatorCodeSchema,
  identitySchema,
} from '../../domain/accounts.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import { insertRows } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { queueSecurityNotice } from './accountMail.js';
import { confirmIdentity } from './reauthentication.js';
import { endOtherSessions } from './signedInDevices.js';
import {
  consumeAuthenticatorCode,
  findAuthenticator,
  WRONG_CODE_MESSAGE,
} from './twoStepCodes.js';

const RECOVERY_CODE_COUNT = 8;
const RECOVERY_CODE_LENGTH = 10;
// Omits the characters that are confused when copied by hand: 0, O, 1, I and L.
const RECOVERY_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const generateRecoveryCode = () =>
  times(
    RECOVERY_CODE_LENGTH,
    () => RECOVERY_CODE_ALPHABET[randomInt(RECOVERY_CODE_ALPHABET.length)],
  ).join('');

const deleteRecoveryCodes = ({ db, user }) =>
  db.execute(sql`DELETE FROM recovery_codes WHERE user_id = ${user.id}`);

const replaceRecoveryCodes = async context => {
  const { db, user } = context;
  const recoveryCodes = times(RECOVERY_CODE_COUNT, generateRecoveryCode);
  const codeHashes = await Promise.all(recoveryCodes.map(code => hash(code)));
  await deleteRecoveryCodes(context);
  await insertRows(
    db,
    'recovery_codes',
    codeHashes.map(codeHash => ({
      companyId: user.companyId,
      userId: user.id,
      codeHash,
    })),
  );
  return { recoveryCodes };
};

export const getTwoStepStatus = ({ db, user }) =>
  db.queryRow(sql`
    SELECT EXISTS (SELECT FROM authenticators WHERE user_id = ${user.id} AND is_confirmed) AS is_enabled,
      (SELECT count(*)::int FROM recovery_codes WHERE user_id = ${user.id}) AS recovery_code_count`);

const assertTwoStepEnabled = async context => {
  if (!(await findAuthenticator(context))?.isConfirmed) {
    throw new HttpError(409, 'two_step_disabled', 'Two-step sign-in is off.');
  }
};

/** Resolves to `{ secret, uri }`. Sign-in asks for no code until enableTwoStep has accepted one. */
export const startTwoStepSetup = async (context, input) => {
  const { db, user } = context;
  await confirmIdentity(context, validateInput(identitySchema, input));
  const totp = new TOTP({ issuer: 'Eavesline', label: user.email });
  const secret = totp.secret.base32;
  const savedCount = await db.execute(sql`
    INSERT INTO authenticators (company_id, user_id, totp_secret) VALUES (${user.companyId}, ${user.id}, ${secret})
    ON CONFLICT (user_id) DO UPDATE SET totp_secret = excluded.totp_secret WHERE NOT authenticators.is_confirmed`);
  if (savedCount === 0) {
    throw new HttpError(
      409,
      'two_step_enabled',
      'Two-step sign-in is already on.',
    );
  }
  return { secret, uri: totp.toString() };
};

export const enableTwoStep = (requestContext, input) =>
  runInTransaction(requestContext, async context => {
    const { code } = validateInput(authenticatorCodeSchema, input);
    const authenticator = await findAuthenticator(context);
    const isPending = authenticator?.isConfirmed === false;
    if (
      !isPending ||
      !(await consumeAuthenticatorCode(context, authenticator, code))
    ) {
      throw new InputError({ code: WRONG_CODE_MESSAGE });
    }
    await context.db.execute(
      sql`UPDATE authenticators SET is_confirmed = true WHERE user_id = ${context.user.id}`,
    );
    await endOtherSessions(context);
    await queueSecurityNotice(
      context,
      'Two-step sign-in is on',
      'Signing in to Eavesline now needs a code from your authenticator app.',
    );
    return replaceRecoveryCodes(context);
  });

export const disableTwoStep = async (requestContext, input) => {
  await confirmIdentity(requestContext, validateInput(identitySchema, input));
  await runInTransaction(requestContext, async context => {
    await assertTwoStepEnabled(context);
    await context.db.execute(
      sql`DELETE FROM authenticators WHERE user_id = ${context.user.id}`,
    );
    await deleteRecoveryCodes(context);
    await queueSecurityNotice(
      context,
      'Two-step sign-in is off',
      'Signing in to Eavesline now needs only your password.',
    );
  });
};

export const regenerateRecoveryCodes = async (requestContext, input) => {
  await confirmIdentity(requestContext, validateInput(identitySchema, input));
  return runInTransaction(requestContext, async context => {
    await assertTwoStepEnabled(context);
    await queueSecurityNotice(
      context,
      'You have new recovery codes',
      'Your earlier Eavesline recovery codes no longer work.',
    );
    return replaceRecoveryCodes(context);
  });
};
