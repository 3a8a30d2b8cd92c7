// Rate limits for website requests, narrowest first. A refused request does not count against the
// wider limits, so one spammer cannot use up what real homeowners need.
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { consumeRateLimit } from '../limits/rateLimit.js';

const CONTACT_LIMIT = 30;
// A browser's IP address is one household's. A form tool forwards a whole storm's requests from one.
const BROWSER_IP_LIMITS = { name: 'browser', limit: 20, dailyLimit: 100 };
const WEBHOOK_IP_LIMITS = { name: 'webhook', limit: 400, dailyLimit: 3000 };
const KEY_LIMIT = 5000;
const UPLOAD_LIMIT = 600;

const consumeScopeLimit = (
  context,
  key,
  { scope, limit, windowMs = 10 * MINUTE_MS },
) =>
  consumeRateLimit(context, {
    key: `intake:${key}:${scope}`,
    limit,
    windowMs,
    message: 'Too many requests. Please try again later, or call us.',
  });

/** Bounds photo processing, which happens before a request's contact is known. */
export const consumeUploadLimit = (context, { key, clientIp }) =>
  consumeScopeLimit(context, key, {
    scope: `upload:${clientIp}`,
    limit: UPLOAD_LIMIT,
  });

const listIpLimits = ({ clientIp, isBrowser }) => {
  const { name, limit, dailyLimit } = isBrowser
    ? BROWSER_IP_LIMITS
    : WEBHOOK_IP_LIMITS;
  return [
    { scope: `${name}:${clientIp}`, limit },
    { scope: `${name}-daily:${clientIp}`, limit: dailyLimit, windowMs: DAY_MS },
  ];
};

/** `sender` is `{ key, clientIp, isBrowser, contacts }`. The secret intake key has no IP address limit. */
export const consumeIntakeLimits = async (context, sender) => {
  const { key, contacts } = sender;
  const limits = [
    ...contacts.map(contact => ({
      scope: `contact:${contact}`,
      limit: CONTACT_LIMIT,
    })),
    ...(key === context.company.formKey ? listIpLimits(sender) : []),
    { scope: 'key', limit: KEY_LIMIT },
  ];
  for (const limit of limits) {
    await consumeScopeLimit(context, key, limit);
  }
};
