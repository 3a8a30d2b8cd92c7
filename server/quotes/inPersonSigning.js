// Signatures taken on a team member's device, which may arrive days later. One that conflicts
// with what happened meanwhile is stored all the same, and a user decides what it means.
import { formatMoney } from '../../domain/numbers.js';
import { parseSelection, saleFields } from '../../domain/quoteAcceptance.js';
import { idField } from '../../domain/fields.js';
import { findSignature } from '../../domain/quotes.js';
import {
  findSignatureConflict,
  shownContentSchema,
  SIGNATURE_CONFLICT_MESSAGES,
} from '../../domain/quoteSigning.js';
import { signatureSchema } from '../../domain/signatures.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { filterPhotoIds } from '../photos/photoStore.js';
import { assertNotAccepted, createExpiredError } from './quoteErrors.js';
import { notifyQuoteStaff } from './quoteNotifications.js';
import {
  getCompanyDate,
  getQuote,
  isLeadWon,
  lockQuote,
  recordQuoteActivity,
} from './quoteQueries.js';
import { buildQuoteContent } from './quoteRevisions.js';
import { completeSale } from './quoteSale.js';
import {
  getSignature,
  insertSignature,
  setSignatureState,
} from './signatureStore.js';

const signingSchema = signatureSchema.shape({
  ...saleFields,
  id: idField('Id'),
});

const parseShownContent = async (context, quote, input) => {
  const shown = validateInput(shownContentSchema, input);
  const storedPhotoIds = await filterPhotoIds(
    context,
    shown.photos.map(photo => photo.id),
    quote,
  );
  return buildQuoteContent(
    context,
    { ...quote, ...shown },
    shown.photos.filter(photo => storedPhotoIds.includes(photo.id)),
  );
};

const completeSignedSale = (context, quote, signature) =>
  completeSale(context, quote, {
    ...signature,
    at: signature.signedAt,
    customerId: signature.proposedCustomerId,
  });

const reportConflict = async (context, quote, signature) => {
  const { signerName, total, conflictReason } = signature;
  const title = `${signerName}’s signature on ${quote.number} needs a look`;
  const body = SIGNATURE_CONFLICT_MESSAGES[conflictReason];
  await recordQuoteActivity(context, quote, {
    kind: 'quote_signature_conflict',
    summary: title,
    details: [
      { label: 'Signed for', value: formatMoney(total) },
      { label: 'Why', value: body },
    ],
  });
  // The witness left believing that the sale was made, so the acting user is notified too.
  await notifyQuoteStaff({ ...context, user: null }, quote, {
    title,
    body,
    extraUserId: signature.witnessId,
  });
};

const chooseSignatureState = (quote, conflictReason) => {
  if (conflictReason) {
    return 'conflict';
  }
  return findSignature(quote, 'accepted') ? 'dismissed' : 'accepted';
};

/** Expiry is judged by `input.signedAt` and the date that the signer saw. Resolves to the quote. */
export const signQuoteInPerson = async (context, quoteId, input) => {
  const quote = await lockQuote(context, quoteId);
  const { customerId, expectsOpenLead, ...fields } = validateInput(
    signingSchema,
    input,
  );
  if (quote.signatures.some(({ id }) => id === fields.id)) {
    return quote;
  }
  const content = await parseShownContent(context, quote, input.content);
  const selection = parseSelection(content, input);
  const signedAt = clampToPast(fields.signedAt, context.now);
  if (
    quote.status !== 'accepted' &&
    content.validUntil < getCompanyDate(context, signedAt)
  ) {
    throw createExpiredError(quote);
  }

  const conflictReason = findSignatureConflict(quote, {
    content,
    selection,
    signedAt,
    wasLeadWonMeanwhile: expectsOpenLead && (await isLeadWon(context, quote)),
  });
  const signature = await insertSignature(context, quote, {
    ...fields,
    id: fields.id ?? undefined,
    content,
    selection,
    signedAt,
    conflictReason,
    state: chooseSignatureState(quote, conflictReason),
    proposedCustomerId: customerId,
  });
  if (conflictReason) {
    await reportConflict(context, quote, signature);
  } else if (quote.status !== 'accepted') {
    await completeSignedSale(context, quote, signature);
  }
  return getQuote(context, quote.id);
};

/** Resolves a conflict in favor of the signed content. */
export const acceptSignature = async (context, quoteId, signatureId) => {
  const quote = await lockQuote(context, quoteId);
  const signature = await getSignature(context, quote, signatureId);
  if (signature.state === 'accepted') {
    return quote;
  }
  assertNotAccepted(quote);
  await setSignatureState(context, signature, 'accepted');
  return completeSignedSale(context, quote, signature);
};

/** Resolves a conflict in favor of the stored quote. The signature stays on file. */
export const dismissSignature = async (context, quoteId, signatureId) => {
  const quote = await lockQuote(context, quoteId);
  const signature = await getSignature(context, quote, signatureId);
  if (signature.state === 'conflict') {
    await setSignatureState(context, signature, 'dismissed');
    await recordQuoteActivity(context, quote, {
      kind: 'quote_signature_dismissed',
      summary: `${signature.signerName}’s signature on ${quote.number} was set aside`,
    });
  }
  return getQuote(context, quote.id);
};
