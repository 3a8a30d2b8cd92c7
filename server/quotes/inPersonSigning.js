// Signatures taken on a team member's device, which may arrive days later. One that conflicts
// with what happened meanwhile is stored all the same, and a user decides what it means.
import { idField } from '../../domain/fields.js';
import { parseSelection, saleFields } from '../../domain/quoteAcceptance.js';
import { findSignature } from '../../domain/quotes.js';
import {
  findSignatureConflict,
  shownContentSchema,
} from '../../domain/quoteSigning.js';
import { signatureSchema } from '../../domain/signatures.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { filterPhotoIds } from '../photos/photoStore.js';
import { createExpiredError } from './quoteErrors.js';
import { getCompanyDate, getQuote, isLeadWon } from './quoteQueries.js';
import { buildQuoteContent } from './quoteRevisions.js';
import { completeSignedSale } from './quoteSale.js';
import { notifyFormerAssignee, reportConflict } from './signatureConflicts.js';
import { insertSignature } from './signatureStore.js';
import { lockSignatureTarget } from './signatureTarget.js';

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

const chooseSignatureState = (quote, conflictReason) => {
  if (conflictReason) {
    return 'conflict';
  }
  return findSignature(quote, 'accepted') ? 'dismissed' : 'accepted';
};

/** Expiry is judged by `input.signedAt` and the date that the signer saw. */
const saveSignature = async (context, { quote, isVisible }, input) => {
  const { customerId, expectsOpenLead, ...fields } = validateInput(
    signingSchema,
    input,
  );
  if (quote.signatures.some(({ id }) => id === fields.id)) {
    return;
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
    wasLeadReassigned: !isVisible,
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
  if (!isVisible) {
    await notifyFormerAssignee(context, signature);
  }
};

/** Resolves to the quote, or to an empty object when the user can no longer see its lead. */
export const signQuoteInPerson = async (context, quoteId, input) => {
  const target = await lockSignatureTarget(context, quoteId, input);
  await saveSignature(context, target, input);
  return target.isVisible ? getQuote(context, quoteId) : {};
};
