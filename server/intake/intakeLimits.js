// Rate limits for website requests, narrowest first. A refused request does not count against the
// wider limits, so one spammer cannot use up what real homeowners need.
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { consumeRateLimit } from '../limits/rateLimit.js';

const WINDOW_MS = 10 * MINUTE_MS;
const CONTACT_LIMIT = 30;
// A form tool forwards a whole storm's requests from one address.
const ADDRESS_LIMIT = 400;
const DAILY_ADDRESS_LIMIT = 3000;
const KEY_LIMIT = 5000;
const UPLOAD_LIMIT = 600;
const MESSAGE = 'Too many requests. Please try again later, or call us.';

/** Bounds photo processing, which happens before a request's contact is known. */
export const consumeUploadLimit = (context, { key, clientIp }) =>
  consumeRateLimit(context, {
    key: `intake:${key}:upload:${clientIp}`,
    limit: UPLOAD_LIMIT,
    windowMs: WINDOW_MS,
    message: MESSAGE,
  });

export const consumeIntakeLimits = async (
  context,
  { key, clientIp, contacts },
) => {
  const addressLimits = [
    { scope: `address:${clientIp}`, limit: ADDRESS_LIMIT },
    {
      scope: `address-daily:${clientIp}`,
      limit: DAILY_ADDRESS_LIMIT,
      windowMs: DAY_MS,
    },
  ];
  const limits = [
    ...contacts.map(contact => ({
      scope: `contact:${contact}`,
      limit: CONTACT_LIMIT,
    })),
    ...(key === context.company.formKey ? addressLimits : []),
    { scope: 'key', limit: KEY_LIMIT },
  ];
  for (const { scope, limit, windowMs = WINDOW_MS } of limits) {
    await consumeRateLimit(context, {
      key: `intake:${key}:${scope}`,
      limit,
      windowMs,
      message: MESSAGE,
    });
  }
};
