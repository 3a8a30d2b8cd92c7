// Input rules for signing up and signing in.
import { object, string } from 'yup';
import { createField, emailField, ParseFailure, textField } from './fields.js';
import { findTimeZone } from './time.js';

const DEFAULT_TIME_ZONE = 'America/Chicago';
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const passwordField = () =>
  string()
    .strict()
    .typeError('Password must be text.')
    .required('Password is required.')
    .max(
      MAX_PASSWORD_LENGTH,
      `Password can be up to ${MAX_PASSWORD_LENGTH} characters.`,
    );

export const newPasswordField = () =>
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

export const signInSchema = object({
  email: emailField('E-mail', { required: true }),
  password: passwordField(),
});

export const signUpSchema = object({
  name: textField('Your name', { required: true, maxLength: 120 }),
  companyName: textField('Company name', { required: true, maxLength: 120 }),
  email: emailField('E-mail', { required: true }),
  password: newPasswordField(),
  timeZone: timeZoneField({ defaultValue: DEFAULT_TIME_ZONE }),
});
