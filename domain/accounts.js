// Input rules for accounts and their credentials.
import { object, string } from 'yup';
import {
  createField,
  emailField,
  enumField,
  ParseFailure,
  phoneField,
  textField,
} from './fields.js';
import { findTimeZone } from './time.js';

const DEFAULT_TIME_ZONE = 'America/Chicago';
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const MAILED_CODE_LENGTH = 8;
export const MAILED_CODE_LIFETIME_MINUTES = 10;
export const AUTHENTICATOR_CODE_LENGTH = 6;
export const PURGE_DELAY_DAYS = 28;

const passwordField = () =>
  string()
    .strict()
    .typeError('Password must be text.')
    .required('Password is required.')
    .max(
      MAX_PASSWORD_LENGTH,
      `Password can be up to ${MAX_PASSWORD_LENGTH} characters.`,
    );

const newPasswordField = () =>
  passwordField().min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  );

export const timeZoneField = (options = {}) =>
  createField(
    'Time zone',
    options,
    text =>
      findTimeZone(text) ??
      new ParseFailure('Choose a time zone like America/Chicago.'),
  );

/** Removes the spaces and dashes that people type or paste inside a code. */
const normalizeCode = text => text.replace(/[\s-]/g, '').toUpperCase();

/** Splits `code` into groups that are easy to copy by hand. */
export const formatCode = (code, groupLength, separator) =>
  code.match(new RegExp(`.{1,${groupLength}}`, 'g')).join(separator);

const digitCodeField = digitCount =>
  createField('Code', { required: true }, text => {
    const code = normalizeCode(text);
    return code.length === digitCount && /^\d+$/.test(code)
      ? code
      : new ParseFailure(`The code has ${digitCount} digits.`);
  });

const name = textField('Your name', { required: true, maxLength: 120 });
const email = emailField('E-mail', { required: true });
const mailedCode = digitCodeField(MAILED_CODE_LENGTH);
const twoStepCode = createField('Code', {}, normalizeCode);
const deviceName = textField('Device name', {
  maxLength: 200,
  defaultValue: 'Unknown device',
});

export const signInSchema = object({
  email,
  password: passwordField(),
  twoStepCode,
  deviceName,
});

export const signUpSchema = object({
  name,
  companyName: textField('Company name', { required: true, maxLength: 120 }),
  email,
  password: newPasswordField(),
  timeZone: timeZoneField({ defaultValue: DEFAULT_TIME_ZONE }),
  deviceName,
});

export const joinSchema = object({
  inviteToken: textField('Invite', { required: true, maxLength: 200 }),
  name,
  password: newPasswordField(),
  deviceName,
});

export const profileSchema = object({ name, phone: phoneField('Phone') });
export const emailSchema = object({ email });
export const identitySchema = object({
  password: passwordField(),
  twoStepCode,
});
export const mailedCodeSchema = object({ code: mailedCode });
export const authenticatorCodeSchema = object({
  code: digitCodeField(AUTHENTICATOR_CODE_LENGTH),
});
export const emailChangeSchema = identitySchema.shape({ email });
export const deletionByMailSchema = object({
  email,
  code: mailedCode,
  twoStepCode,
});

export const passwordResetSchema = object({
  email,
  code: mailedCode,
  newPassword: newPasswordField(),
});

export const passwordChangeSchema = identitySchema.shape({
  newPassword: newPasswordField(),
});

export const deletionRequestSchema = identitySchema.shape({
  scope: enumField('Scope', ['account', 'company']),
});
