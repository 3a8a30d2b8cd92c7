// Checks who the signed-in user is before a sensitive change.
import sql from 'sql-template-tag';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { InputError } from '../../domain/validation.js';
import { getLimit, limitFailures } from '../limits/limitPolicies.js';
import { verifySecret } from './passwords.js';
import { checkTwoStepCode, MISSING_CODE_MESSAGE } from './twoStepCodes.js';

// Lets someone who signed in with their last recovery code replace their authenticator.
const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

const confirmPassword = (context, password) => {
  const { db, user } = context;
  const limit = getLimit(context, 'passwordFailuresPerUser', user.id);
  return limitFailures(context, [limit], async () => {
    const { passwordHash } = await db.queryRow(
      sql`SELECT password_hash FROM users WHERE id = ${user.id}`,
    );
    if (!(await verifySecret(passwordHash, password))) {
      throw new InputError({ password: 'That isn’t your password.' });
    }
  });
};

const needsTwoStepCode = async ({ db, sessionId, now }) =>
  (await db.execute(sql`
    SELECT FROM sessions JOIN authenticators USING (user_id)
    WHERE sessions.id = ${sessionId} AND is_confirmed
      AND sessions.created_at < ${addMilliseconds(now, -RECENT_SIGN_IN_MS)}`)) >
  0;

/** Call it outside a transaction. */
export const confirmIdentity = async (context, { password, twoStepCode }) => {
  await confirmPassword(context, password);
  if (!(await needsTwoStepCode(context))) {
    return;
  }
  // checkTwoStepCode would answer 401, which signs the device out.
  if (!twoStepCode) {
    throw new InputError({ twoStepCode: MISSING_CODE_MESSAGE });
  }
  await checkTwoStepCode(context, twoStepCode);
};
