// Hashing and checking passwords, with Argon2id at the library's defaults (19 MiB, 2 passes).
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { getLimit, limitFailures } from '../limits/limitPolicies.js';
import { generateToken } from './tokens.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const PRODUCT_WORD_PATTERN =
  /^(eavesline|roof|roofer|roofing|shingles?)[\d\W]*$/;

const decoyHash = await hash(generateToken());

/** Takes as long without a `storedHash` as with one, so timing does not reveal which accounts exist. */
export const verifySecret = (storedHash, secret) =>
  verify(storedHash ?? decoyHash, secret);

/** Throws an InputError on `fieldName` when `password` is easy to guess. */
export const hashNewPassword = (password, { email, fieldName }) => {
  const lowerCasePassword = password.toLowerCase();
  if (
    COMMON_PASSWORDS.has(lowerCasePassword) ||
    PRODUCT_WORD_PATTERN.test(lowerCasePassword) ||
    lowerCasePassword === email
  ) {
    throw new InputError({
      [fieldName]: 'That password is too common. Try a few unrelated words.',
    });
  }
  return hash(password);
};

/** Re-authenticates the signed-in user before a sensitive change. Call it outside a transaction. */
export const confirmPassword = (context, password) => {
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
