// Schema builders for typed input. A blank value becomes `defaultValue`, or null.
import Big from 'big.js';
import moment from 'moment';
import { mixed } from 'yup';
import { normalizeEmail } from './emails.js';
import { parseTypedNumber } from './numbers.js';
import { normalizePhone } from './phones.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const UTC_OFFSET_PATTERN = /T.*(Z|[+-]\d\d:?\d\d)$/;
// PostgreSQL rejects NUL and unpaired surrogates.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/u;
const TRUE_WORDS = ['true', 'yes', 'y', 'on', '1'];
const FALSE_WORDS = ['false', 'no', 'n', 'off', '0'];
const MIN_YEAR = 1970;
const MAX_YEAR = 2100;
export const MAX_MONEY = 9999999.99;

export const isUuid = value =>
  typeof value === 'string' && UUID_PATTERN.test(value);

/** Returned by a field parser in place of a value. */
export class ParseFailure {
  constructor(message) {
    this.message = message;
  }
}

/** Builds a schema from `parseText`, which receives trimmed, non-blank text. */
export const createField = (
  label,
  { required = false, defaultValue = null },
  parseText,
) =>
  mixed()
    .nullable()
    .default(defaultValue)
    .transform(value => {
      if (value !== null && typeof value === 'object') {
        return new ParseFailure(`${label} must be a single value.`);
      }
      const text = String(value ?? '').trim();
      if (UNSTORABLE_PATTERN.test(text)) {
        return new ParseFailure(
          `${label} has a character that can’t be saved.`,
        );
      }
      return text === '' ? defaultValue : parseText(text);
    })
    .test((value, { createError }) => {
      if (value instanceof ParseFailure) {
        // A function stops yup from interpolating `${…}` in the message.
        return createError({ message: () => value.message });
      }
      return (
        value !== null ||
        !required ||
        createError({ message: `${label} is required.` })
      );
    });

export const textField = (label, { maxLength, ...options }) =>
  createField(label, options, text =>
    text.length > maxLength
      ? new ParseFailure(
          `${label} can be up to ${maxLength.toLocaleString('en-US')} characters.`,
        )
      : text,
  );

// A discount of "10%" must not become $10, nor a tax of "$8" become 8%.
const parseBoundedNumber = (
  label,
  text,
  { min, max, decimalPlaces, isMoney = false },
) => {
  const number = text.includes(isMoney ? '%' : '$')
    ? null
    : parseTypedNumber(text);
  if (number === null) {
    return new ParseFailure(
      /\d,\d/.test(text)
        ? `${label} is unclear. Use a period for decimals and commas only for thousands.`
        : `${label} must be a plain number.`,
    );
  }
  if (!number.round(decimalPlaces, Big.roundDown).eq(number)) {
    return new ParseFailure(
      decimalPlaces === 0
        ? `${label} must be a whole number.`
        : `${label} can have up to ${decimalPlaces} decimals.`,
    );
  }
  if (number.lt(min) || number.gt(max)) {
    return new ParseFailure(
      `${label} must be between ${min.toLocaleString('en-US')} and ${max.toLocaleString('en-US')}.`,
    );
  }
  return number;
};

export const integerField = (label, { min = 0, max, ...options }) =>
  createField(label, options, text => {
    const result = parseBoundedNumber(label, text, {
      min,
      max,
      decimalPlaces: 0,
    });
    return result instanceof ParseFailure ? result : result.toNumber();
  });

/** Yields a string with exactly `decimalPlaces` decimals, as PostgreSQL returns a numeric column. */
export const decimalField = (
  label,
  { min = 0, max, decimalPlaces, isMoney, ...options },
) =>
  createField(label, options, text => {
    const result = parseBoundedNumber(label, text, {
      min,
      max,
      decimalPlaces,
      isMoney,
    });
    return result instanceof ParseFailure
      ? result
      : result.toFixed(decimalPlaces);
  });

export const moneyField = (label, options = {}) =>
  decimalField(label, {
    max: MAX_MONEY,
    decimalPlaces: 2,
    isMoney: true,
    ...options,
  });

export const booleanField = (label, options = {}) =>
  createField(label, { defaultValue: false, ...options }, text => {
    const word = text.toLowerCase();
    if (TRUE_WORDS.includes(word)) {
      return true;
    }
    return FALSE_WORDS.includes(word)
      ? false
      : new ParseFailure(`${label} must be yes or no.`);
  });

export const enumField = (label, values, options = {}) =>
  createField(
    label,
    options,
    text =>
      values.find(value => value.toLowerCase() === text.toLowerCase()) ??
      new ParseFailure(`${label} must be one of: ${values.join(', ')}.`),
  );

export const idField = (label, options = {}) =>
  createField(label, options, text =>
    isUuid(text)
      ? text.toLowerCase()
      : new ParseFailure(`${label} isn’t valid.`),
  );

export const phoneField = (label, options = {}) =>
  createField(
    label,
    options,
    text =>
      normalizePhone(text) ??
      new ParseFailure('Enter a phone number with its area code.'),
  );

export const emailField = (label, options = {}) =>
  createField(
    label,
    options,
    text =>
      normalizeEmail(text) ??
      new ParseFailure('Enter an e-mail like name@example.com.'),
  );

const isSupportedMoment = value =>
  value.isValid() && value.year() >= MIN_YEAR && value.year() <= MAX_YEAR;

/** Yields `YYYY-MM-DD`. */
export const dateField = (label, options = {}) =>
  createField(label, options, text =>
    isSupportedMoment(moment.utc(text, 'YYYY-MM-DD', true))
      ? text
      : new ParseFailure(`${label} must be a real date.`),
  );

/** Requires a UTC offset and yields ISO 8601 in UTC. */
export const instantField = (label, options = {}) =>
  createField(label, options, text => {
    const instant = moment.utc(text.slice(0, 64), moment.ISO_8601, true);
    return isSupportedMoment(instant) && UTC_OFFSET_PATTERN.test(text)
      ? instant.toISOString()
      : new ParseFailure(
          `${label} must be a date and time with its time zone.`,
        );
  });

export const versionField = () =>
  integerField('Version', { min: 1, max: 1e9, required: true });
