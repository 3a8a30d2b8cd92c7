// The 409 refusals that depend on a quote's state.
import { formatMoney } from '../../domain/numbers.js';
import { HttpError } from '../http/errors.js';

export const assertNotAccepted = quote => {
  if (quote.status === 'accepted') {
    throw new HttpError(
      409,
      'quote_accepted',
      `Quote ${quote.number} has been accepted, so it can’t change. Copy it, or add a change order to its job.`,
    );
  }
};

/** `shownTotal` is the total that the user agreed to, or null when the client sent none. */
export const assertShownTotal = (shownTotal, total) => {
  if (shownTotal !== null && shownTotal !== total) {
    throw new HttpError(
      409,
      'quote_changed',
      `The total is now ${formatMoney(total)}, not ${formatMoney(shownTotal)}. Check the quote and try again.`,
    );
  }
};

export const createExpiredError = quote =>
  new HttpError(
    409,
    'quote_expired',
    quote.supersededAt
      ? `Quote ${quote.number} expired when another quote for this lead was accepted.`
      : `Quote ${quote.number} has expired. Give it a new date first.`,
  );
