// Checks authenticator (TOTP) codes and recovery codes. Each is accepted once.
import { verify } from '@node-rs/argon2';
import { TOTP } from 'otpauth';
import sql from 'sql-template-tag';
import { AUTHENTICATOR_CODE_LENGTH } from '../../domain/accounts.js';
import { InputError } from '../../domain/validation.js';
import { HttpError } from '../http/errors.js';
import { getLimit, limitFailures } from '../limits/limitPolicies.js';

export const MISSING_CODE_MESSAGE =
  'Enter the code from your authenticator app, or a recovery code.';
export const WRONG_CODE_MESSAGE =
  'That code is wrong or was already used. Try the next one.';

export const findAuthenticator = ({ db, user }) =>
  db.queryRow(sql`SELECT * FROM authenticators WHERE user_id = ${user.id}`);

/** Resolves to whether `code` was accepted. It may be one time step early or late. */
export const consumeAuthenticatorCode = async (
  { db, now },
  { userId, totpSecret },
  code,
) => {
  const totp = new TOTP({ secret: totpSecret });
  const timestamp = Date.parse(now);
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  if (stepOffset === null) {
    return false;
  }
  const timeStep = totp.counter({ timestamp }) + stepOffset;
  const updatedCount = await db.execute(sql`
    UPDATE authenticators SET last_time_step = ${timeStep}
    WHERE user_id = ${userId} AND totp_secret = ${totpSecret} AND last_time_step < ${timeStep}`);
  return updatedCount === 1;
};

const consumeRecoveryCode = async ({ db, user }, code) => {
  const recoveryCodes = await db.queryRows(
    sql`SELECT code_hash FROM recovery_codes WHERE user_id = ${user.id}`,
  );
  for (const { codeHash } of recoveryCodes) {
    if (await verify(codeHash, code)) {
      const deletedCount = await db.execute(
        sql`DELETE FROM recovery_codes WHERE user_id = ${user.id} AND code_hash = ${codeHash}`,
      );
      return deletedCount === 1;
    }
  }
  return false;
};

/** Passes at once when the user has not turned two-step sign-in on. Call it outside a transaction. */
export const checkTwoStepCode = async (context, code) => {
  const authenticator = await findAuthenticator(context);
  if (!authenticator?.isConfirmed) {
    return;
  }
  if (!code) {
    throw new HttpError(401, 'two_step_required', MISSING_CODE_MESSAGE);
  }
  const limit = getLimit(context, 'twoStepFailuresPerUser', context.user.id);
  await limitFailures(context, [limit], async () => {
    const isAccepted =
      code.length === AUTHENTICATOR_CODE_LENGTH
        ? await consumeAuthenticatorCode(context, authenticator, code)
        : await consumeRecoveryCode(context, code);
    if (!isAccepted) {
      throw new InputError({ twoStepCode: WRONG_CODE_MESSAGE });
    }
  });
};
