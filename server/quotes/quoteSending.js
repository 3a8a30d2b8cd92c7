// Sending a quote to its customer.
import { object } from 'yup';
import { integerField } from '../../domain/fields.js';
import { formatMoney } from '../../domain/numbers.js';
import { buildQuoteMessage } from '../../domain/quotes.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { createCustomerLink } from '../customerPage/customerLinks.js';
import { assertVersion, HttpError } from '../http/errors.js';
import { advanceLead } from '../leads/leadProgress.js';
import { postOutboundMessage } from '../messages/outboundMessages.js';
import { lockThread } from '../messages/threads.js';
import { getQuotePagePath } from './customerQuotes.js';
import { assertNotAccepted, createExpiredError } from './quoteErrors.js';
import {
  getCompanyDate,
  lockQuote,
  recordQuoteActivity,
  saveQuoteChanges,
} from './quoteQueries.js';
import { buildQuoteContent, freezeRevision } from './quoteRevisions.js';

const sendingSchema = object({
  version: integerField('Version', { min: 1, max: 1e9 }),
});

export const buildQuoteAttachment = quote => ({
  kind: 'quote',
  id: quote.id,
  label: quote.number,
  amount: quote.total,
  pagePath: getQuotePagePath(quote),
});

/** With `input.version`, refuses to send edits that the user has not seen. Resolves to the quote and `isMailed`. */
export const sendQuote = async (context, quoteId, input) => {
  const quote = await lockQuote(context, quoteId);
  const { version } = validateInput(sendingSchema, input);
  assertNotAccepted(quote);
  assertVersion(quote, version ?? quote.version);
  if (quote.supersededAt) {
    throw createExpiredError(quote);
  }
  if (quote.validUntil < getCompanyDate(context)) {
    throw new InputError({
      validUntil: 'This date has passed. Choose a new one before sending.',
    });
  }

  const content = await buildQuoteContent(context, quote);
  const sentQuote = await saveQuoteChanges(context, quote, {
    revision: await freezeRevision(context, quote, content),
    status: 'sent',
    customerStatus: 'sent',
    sentAt: context.now,
    declinedAt: null,
    declineReason: null,
  });
  await recordQuoteActivity(context, quote, {
    kind: 'quote_sent',
    summary: `Quote ${quote.number} sent for ${formatMoney(quote.total)}`,
  });
  await advanceLead(context, quote.leadId, 'quoted');
  const { isMailed } = await postOutboundMessage(context, {
    leadId: quote.leadId,
    subject: `Your quote ${quote.number} from ${context.company.name}`,
    body: buildQuoteMessage(sentQuote),
    attachment: buildQuoteAttachment(quote),
  });
  return { ...sentQuote, isMailed };
};

export const createQuoteLink = async (context, quoteId) => {
  const quote = await lockQuote(context, quoteId);
  if (quote.revision === 0) {
    throw new HttpError(409, 'quote_not_sent', 'Send the quote first.');
  }
  const thread = await lockThread(context, { leadId: quote.leadId });
  return {
    url: await createCustomerLink(context, thread, getQuotePagePath(quote)),
  };
};
