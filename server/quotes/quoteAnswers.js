// Staff marking a quote accepted or declined.
import { object } from 'yup';
import { instantField, moneyField } from '../../domain/fields.js';
import {
  declineReasonField,
  parseSelection,
  saleFields,
} from '../../domain/quoteAcceptance.js';
import { buildDeclinedChanges } from '../../domain/quotes.js';
import { SIGNATURE_CONFLICT_MESSAGES } from '../../domain/quoteSigning.js';
import { calculateQuote } from '../../domain/quoteTotals.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { HttpError } from '../http/errors.js';
import { createSupersededError } from '../leads/leadStatus.js';
import {
  assertNotAccepted,
  assertShownTotal,
  createExpiredError,
} from './quoteErrors.js';
import {
  getCompanyDate,
  isLeadWon,
  lockQuote,
  recordQuoteActivity,
  saveQuoteChanges,
} from './quoteQueries.js';
import { buildQuoteContent, findLatestRevision } from './quoteRevisions.js';
import { completeSale } from './quoteSale.js';

const acceptanceSchema = object({
  at: instantField('Time'),
  total: moneyField('Total'),
  ...saleFields,
});
const declineSchema = object({
  at: instantField('Time'),
  reason: declineReasonField,
});

/** Expiry is judged at `input.at`, so an acceptance that waited in an outbox still counts. */
export const acceptQuote = async (context, quoteId, input) => {
  const quote = await lockQuote(context, quoteId);
  const { at, total, customerId, expectsOpenLead } = validateInput(
    acceptanceSchema,
    input,
  );
  if (quote.status === 'accepted') {
    assertShownTotal(total, quote.total);
    return quote;
  }
  const acceptedAt = clampToPast(at, context.now);
  if (
    quote.supersededAt ||
    quote.validUntil < getCompanyDate(context, acceptedAt)
  ) {
    throw createExpiredError(quote);
  }
  if (quote.declinedAt && quote.declinedAt > acceptedAt) {
    throw createSupersededError(`Quote ${quote.number} was declined`);
  }
  if (expectsOpenLead && (await isLeadWon(context, quote))) {
    throw new HttpError(409, 'lead_won', SIGNATURE_CONFLICT_MESSAGES.lead_won);
  }
  const selection = parseSelection(quote, input);
  assertShownTotal(total, calculateQuote(quote, selection).total);
  const content =
    quote.status === 'sent'
      ? (await findLatestRevision(context, quote)).content
      : await buildQuoteContent(context, quote);
  return completeSale(context, quote, {
    content,
    selection,
    customerId,
    at: acceptedAt,
  });
};

/** `quote` must be locked. */
export const recordDecline = async (context, quote, { reason, at }) => {
  await recordQuoteActivity(context, quote, {
    kind: 'quote_declined',
    summary: `Quote ${quote.number} declined`,
    details: reason ? [{ label: 'Reason', value: reason }] : [],
  });
  return saveQuoteChanges(
    context,
    quote,
    buildDeclinedChanges(quote, reason, at),
  );
};

export const declineQuote = async (context, quoteId, input) => {
  const quote = await lockQuote(context, quoteId);
  const { at, reason } = validateInput(declineSchema, input);
  assertNotAccepted(quote);
  if (quote.status === 'declined') {
    return quote;
  }
  const declinedAt = clampToPast(at, context.now);
  if (quote.sentAt && quote.sentAt > declinedAt) {
    throw createSupersededError(`Quote ${quote.number} was sent`);
  }
  return recordDecline(context, quote, { reason, at: declinedAt });
};
