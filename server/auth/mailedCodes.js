// Random, expiring, single-use codes that prove access to a mailbox.
import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import {
  MAILED_CODE_LENGTH,
  MAILED_CODE_LIFETIME_MINUTES,
} from '../../domain/accounts.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { InputError } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import {
  consumeLimit,
  getLimit,
  limitFailures,
} from '../limits/limitPolicies.js';
import { queueAccountMail } from './accountMail.js';
import { verifySecret } from './passwords.js';

const MAX_ATTEMPTS = 5;
const ACTIONS_BY_PURPOSE = {
  password_reset: 'reset your password',
  email_change: 'confirm your new e-mail',
  account_deletion: 'delete your account',
  company_deletion: 'delete your company',
};

const generateCode = () =>
  String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');

const createWrongCodeError = () =>
  new InputError({
    code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  });

/** Replaces the user's earlier code for `purpose`. With a null `user` it does the same work and sends nothing. */
export const sendCode = async (
  requestContext,
  { user, purpose, email, warnings = [] },
) => {
  await consumeLimit(requestContext, 'codesPerEmail', email);
  await consumeLimit(requestContext, 'codesPerIp', requestContext.clientIp);
  const code = generateCode();
  const codeHash = await hash(code);
  if (!user) {
    return;
  }
  await runInTransaction(requestContext, async context => {
    const expiresAt = addMilliseconds(
      context.now,
      MAILED_CODE_LIFETIME_MINUTES * MINUTE_MS,
    );
    await context.db.execute(sql`
      INSERT INTO mailed_codes (company_id, user_id, purpose, email, code_hash, expires_at)
      VALUES (${user.companyId}, ${user.id}, ${purpose}, ${email}, ${codeHash}, ${expiresAt})
      ON CONFLICT (user_id, purpose) DO UPDATE SET
        email = excluded.email, code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
    await queueAccountMail(context, {
      to: email,
      subject: `Your code to ${ACTIONS_BY_PURPOSE[purpose]}`,
      paragraphs: [
        `Enter this code to ${ACTIONS_BY_PURPOSE[purpose]}:`,
        code,
        ...warnings,
        `It works once, for ${MAILED_CODE_LIFETIME_MINUTES} minutes. Don’t share it. If you didn’t ask for it, ignore this e-mail and nothing will change.`,
      ],
    });
  });
};

/** Resolves to the stored code, for consumeCode. Call it outside a transaction, so that a wrong guess counts. */
export const checkCode = (context, { user, purpose, code }) => {
  const limit = getLimit(context, 'codeFailuresPerIp', context.clientIp);
  return limitFailures(context, [limit], async () => {
    const storedCode = await context.db.queryRow(sql`
      UPDATE mailed_codes SET attempt_count = attempt_count + 1
      WHERE user_id = ${user?.id ?? null} AND purpose = ${purpose}
        AND attempt_count < ${MAX_ATTEMPTS} AND expires_at > ${context.now}
      RETURNING user_id, email, code_hash`);
    if (!(await verifySecret(storedCode?.codeHash, code))) {
      throw createWrongCodeError();
    }
    return storedCode;
  });
};

export const consumeCode = async ({ db }, { userId, codeHash }) => {
  const deletedCount = await db.execute(
    sql`DELETE FROM mailed_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`,
  );
  if (deletedCount === 0) {
    throw createWrongCodeError();
  }
};

export const revokeCodes = ({ db }, userIds) =>
  db.execute(sql`DELETE FROM mailed_codes WHERE user_id = ANY(${userIds})`);
