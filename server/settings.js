// The syntax of the production settings. docs/deploying.md describes each one.
import ipaddr from 'ipaddr.js';
import pickBy from 'lodash-es/pickBy.js';
import { array, number, object, string } from 'yup';

const MISSING = '${path} is missing';

const urlSetting = protocols =>
  string()
    .required(MISSING)
    .test({
      message: ({ path }) =>
        `${path} must be a URL that starts with ${protocols.join(' or ')}`,
      skipAbsent: true,
      test: text => protocols.includes(URL.parse(text)?.protocol),
    });

const integerSetting = () =>
  number().integer().typeError('${path} must be a number');

const listSetting = (isValidItem, itemDescription) =>
  array()
    .transform(text => text.split(',').map(item => item.trim()))
    .test({
      message: ({ path }) =>
        `${path} must be comma-separated ${itemDescription}`,
      skipAbsent: true,
      test: items => items.every(isValidItem),
    });

const isAddressOrRange = text =>
  ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
const isFingerprint = text => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(text);

const settingsSchema = object({
  DATABASE_URL: urlSetting(['postgres:', 'postgresql:']),
  PUBLIC_URL: urlSetting(['https:']).test({
    message: '${path} must have no path',
    test: text => (URL.parse(text)?.pathname ?? '/') === '/',
  }),
  SMTP_URL: urlSetting(['smtp:', 'smtps:']),
  MAIL_FROM: string().required(MISSING).email(),
  SUPPORT_EMAIL: string().email(),
  TLS_CERT_FILE: string().when('TRUSTED_PROXIES', {
    is: undefined,
    then: schema =>
      schema.required(
        'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES',
      ),
  }),
  TLS_KEY_FILE: string().when('TLS_CERT_FILE', {
    is: Boolean,
    then: schema => schema.required(MISSING),
  }),
  TRUSTED_PROXIES: listSetting(isAddressOrRange, 'IP addresses or CIDR ranges'),
  HOST: string(),
  PORT: integerSetting().min(0).max(65535).default(3000),
  DATABASE_POOL_SIZE: integerSetting().min(8).default(16),
  LOG_LEVEL: string().oneOf(['error', 'warn', 'info', 'debug']).default('info'),
  APPLE_TEAM_ID: string().length(10),
  ANDROID_CERT_FINGERPRINTS: listSetting(
    isFingerprint,
    'SHA-256 fingerprints in upper case, with colons',
  ),
});

/** Throws an Error that names every missing or malformed setting. */
export const parseSettings = environment => {
  try {
    return settingsSchema.validateSync(pickBy(environment), {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    throw new Error(error.errors.join('; '));
  }
};
