// The account and mail limits. `config.rateLimits` overrides a policy's `limit` by name.
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { consumeRateLimit, refundRateLimit } from './rateLimit.js';

const SHORT_WINDOW = {
  windowMs: 15 * MINUTE_MS,
  message: 'Too many tries. Wait 15 minutes and try again.',
};
const LONG_WINDOW = {
  windowMs: HOUR_MS,
  message: 'That’s too many for now. Try again in an hour.',
};

// One IP address can spend only 40 of an account's 50 hourly failures, so it cannot lock the account.
const POLICIES = {
  signInFailuresPerEmailAndIp: { limit: 8, ...SHORT_WINDOW },
  signInFailuresPerEmail: { limit: 50, ...LONG_WINDOW },
  signInFailuresPerIp: { limit: 300, ...SHORT_WINDOW },
  passwordFailuresPerUser: { limit: 8, ...SHORT_WINDOW },
  twoStepFailuresPerUser: { limit: 10, ...LONG_WINDOW },
  signUpsPerIp: { limit: 30, ...LONG_WINDOW },
  codesPerEmail: { limit: 5, ...LONG_WINDOW },
  codesPerIp: { limit: 60, ...LONG_WINDOW },
  codeFailuresPerIp: { limit: 100, ...SHORT_WINDOW },
  invitesPerCompany: { limit: 100, ...LONG_WINDOW },
  exportsPerCompany: { limit: 10, ...LONG_WINDOW },
  mailsPerCompany: { limit: 500, ...LONG_WINDOW },
};

/** Returns the consumeRateLimit options that apply policy `name` to `subject`. */
export const getLimit = ({ config }, name, subject) => ({
  ...POLICIES[name],
  limit: config.rateLimits?.[name] ?? POLICIES[name].limit,
  key: `${name}:${subject}`,
});

export const consumeLimit = (context, name, subject) =>
  consumeRateLimit(context, getLimit(context, name, subject));

/** Counts `runAttempt` against each of `limits` unless it resolves. Counting first also bounds parallel attempts. */
export const limitFailures = async (context, limits, runAttempt) => {
  for (const limit of limits) {
    await consumeRateLimit(context, limit);
  }
  const result = await runAttempt();
  await Promise.all(limits.map(limit => refundRateLimit(context, limit)));
  return result;
};
