// Hashing and checking passwords, with Argon2id at the library's defaults (19 MiB, 2 passes).
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { InputError } from '../../domain/validation.js';
import { generateToken } from './tokens.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const PRODUCT_WORD_PATTERN =
  /^(eavesline|roof|roofer|roofing|shingles?)[\d\W]*$/;

const decoyHash = await hash(generateToken());

/** Takes as long without a `storedHash` as with one, so timing does not reveal which accounts exist. */
export const verifySecret = (storedHash, secret) =>
  verify(storedHash ?? decoyHash, secret);

/** Throws an InputError on `fieldName` when `password` is easy to guess. */
export const assertStrongPassword = (password, { email, fieldName }) => {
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
};

/** Throws as assertStrongPassword does. */
export const hashNewPassword = (password, options) => {
  assertStrongPassword(password, options);
  return hash(password);
};
