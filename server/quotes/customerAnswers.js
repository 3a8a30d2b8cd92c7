// What a customer does on the quote page: sign, decline or ask.
import { object } from 'yup';
import { textField } from '../../domain/fields.js';
import {
  declineReasonField,
  parseSelection,
} from '../../domain/quoteAcceptance.js';
import { calculateQuote } from '../../domain/quoteTotals.js';
import { formatMoney } from '../../domain/numbers.js';
import { signatureSchema } from '../../domain/signatures.js';
import { validateInput } from '../../domain/validation.js';
import { HttpError } from '../http/errors.js';
import { postCustomerMessage } from '../messages/customerMessages.js';
import { getCustomerOffer } from './customerQuotes.js';
import { recordDecline } from './quoteAnswers.js';
import { notifyQuoteStaff } from './quoteNotifications.js';
import { lockQuote } from './quoteQueries.js';
import { completeSignedSale } from './quoteSale.js';
import { insertSignature } from './signatureStore.js';

const declineSchema = object({ reason: declineReasonField });
const questionSchema = object({
  question: textField('Your question', { required: true, maxLength: 1900 }),
});

export const isShownRevision = (offer, form) =>
  form.revision === String(offer.revision);

const lockOpenOffer = async (context, thread, quoteId, form) => {
  const offer = await getCustomerOffer(
    context,
    thread,
    await lockQuote(context, quoteId),
  );
  if (offer.status !== 'sent') {
    throw new HttpError(409, 'quote_closed', 'This quote is no longer open.');
  }
  if (!isShownRevision(offer, form)) {
    throw new HttpError(
      409,
      'quote_changed',
      'This quote was updated after you opened it. Please look over the new version below.',
    );
  }
  return offer;
};

/** The price comes from the stored revision. `form.total` only proves which price the customer saw. */
export const signAsCustomer = async (context, thread, quoteId, form) => {
  const { quote, content } = await lockOpenOffer(
    context,
    thread,
    quoteId,
    form,
  );
  const selection = parseSelection(content, form);
  const { total } = calculateQuote(content, selection);
  if (form.total !== total) {
    throw new HttpError(
      409,
      'quote_changed',
      `Not signed yet: with your choices the total is ${formatMoney(total)}. Please check it and sign again.`,
    );
  }
  const signature = await insertSignature(context, quote, {
    ...validateInput(signatureSchema, form),
    signedAt: context.now,
    content,
    selection,
    state: 'accepted',
  });
  await completeSignedSale(context, quote, signature);
};

export const declineAsCustomer = async (context, thread, quoteId, form) => {
  const { quote } = await lockOpenOffer(context, thread, quoteId, form);
  const { reason } = validateInput(declineSchema, form);
  await recordDecline(context, quote, { reason, at: context.now });
  await notifyQuoteStaff(context, quote, {
    title: `${quote.customerName} declined ${quote.number}`,
    body: reason ?? 'No reason given.',
  });
};

export const askAsCustomer = async (context, thread, quoteId, form) => {
  const { quote } = await getCustomerOffer(
    context,
    thread,
    await lockQuote(context, quoteId),
  );
  const { question } = validateInput(questionSchema, form);
  await postCustomerMessage(context, thread, {
    body: `About quote ${quote.number}: ${question}`,
  });
};
