// A quote's statuses, expiry and list order.
import { parseQuoteNumber } from './documentNumbers.js';
import { matchesSearchTerms, parseSearchTerms } from './search.js';
import { formatDate, formatInstant } from './time.js';

export const QUOTE_STATUS_LABELS = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
};
export const OPEN_QUOTE_STATUSES = ['draft', 'sent'];

/** Sort keys of the quote list, all descending. */
export const QUOTE_SORT_KEYS = ['createdAt', 'id'];

/** Returns the status on `date` in the company's time zone, whether or not the expiry task has run. */
export const resolveQuoteStatus = ({ status, validUntil }, date) =>
  OPEN_QUOTE_STATUSES.includes(status) && validUntil < date
    ? 'expired'
    : status;

/** Any edit starts the next revision as a draft, which also revives an expired or declined quote. */
export const EDITED_QUOTE_STATE = {
  status: 'draft',
  declinedAt: null,
  declineReason: null,
  supersededAt: null,
};

export const buildDeclinedChanges = (quote, declineReason, declinedAt) => ({
  status: 'declined',
  customerStatus: quote.revision > 0 ? 'declined' : null,
  declineReason,
  declinedAt,
});

/** The text that goes to the customer with the link to a sent quote. */
export const buildQuoteMessage = ({ revision, validUntil }) =>
  `Your ${revision > 1 ? 'updated ' : ''}quote is ready. It’s good through ${formatDate(validUntil)}.`;

/** A quote drafted offline has no number until it reaches the server. */
export const getQuoteTitle = quote =>
  quote?.number ? `Quote ${quote.number}` : 'New quote';

export const describeQuoteSite = ({ customerName, address }) =>
  [customerName, address].filter(Boolean).join(' · ');

/** Formats the date of the quote's latest step. */
export const formatQuoteDate = (quote, timeZone) =>
  formatInstant(
    quote.acceptedAt ?? quote.declinedAt ?? quote.sentAt ?? quote.createdAt,
    timeZone,
    'MMM D, YYYY',
  );

/** `state` is 'accepted', 'conflict' or 'dismissed'. */
export const findSignature = (quote, state) =>
  quote.signatures.find(signature => signature.state === state);

export const createQuotePredicate = ({ q, status, leadId }, date) => {
  const terms = parseSearchTerms(q ?? '');
  const number = parseQuoteNumber(q ?? '');
  const matchesSearch = quote =>
    (number !== null && quote.number === number) ||
    matchesSearchTerms(
      { name: quote.customerName, address: quote.address },
      terms,
    );
  return quote =>
    (!leadId || quote.leadId === leadId) &&
    (!status || resolveQuoteStatus(quote, date) === status) &&
    matchesSearch(quote);
};
