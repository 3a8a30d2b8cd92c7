// Renders the customer's quote page.
import { parseSelection } from '../../domain/quoteAcceptance.js';
import { presentQuote } from '../../domain/quotePresentation.js';
import { findSignature } from '../../domain/quotes.js';
import { describeSignature } from '../../domain/signatures.js';
import { sendPage } from '../pages/templates.js';
import { isShownRevision } from './customerAnswers.js';
import { getQuotePagePath } from './customerQuotes.js';
import { getSignature } from './signatureStore.js';

const describeAcceptedSignature = async (context, quote) => {
  const summary = findSignature(quote, 'accepted');
  return (
    summary &&
    describeSignature(
      await getSignature(context, quote, summary.id),
      context.company.timeZone,
    )
  );
};

/** `form` is what the customer submitted, and `error` is the HttpError that refused it. */
export const sendQuotePage = async (
  reply,
  { context, basePath, offer },
  { form, error },
) => {
  const { quote, content } = offer;
  // Choices and consent given for an older revision must not carry over to this one.
  const values = isShownRevision(offer, form)
    ? form
    : { signerName: form.signerName, reason: form.reason };
  const selection = quote.selection ?? parseSelection(content, values);
  return sendPage(reply, 'quotes/quote', {
    title: `Quote ${content.number}`,
    company: context.company,
    stylesheets: ['signature.css', 'quote.css'],
    basePath,
    quotePath: basePath + getQuotePagePath(quote),
    revision: offer.revision,
    status: offer.status,
    content,
    view: presentQuote(content, selection),
    signature: await describeAcceptedSignature(context, quote),
    hasAsked: Boolean(form.asked),
    values: { ...values, question: form.question },
    errors: error?.details.fields ?? {},
    errorMessage: error?.message,
  });
};
