// Signing a quote in person: the content that the signer saw, and when it conflicts with the stored quote.
import isEqual from 'lodash-es/isEqual.js';
import { idField, integerField } from './fields.js';
import { contactFields } from './leads.js';
import { listField } from './listField.js';
import { MAX_SITE_PHOTO_COUNT, photoDetailsSchema } from './photos.js';
import { buildAcceptedChanges } from './quoteAcceptance.js';
import { hasSameFields, quoteSchema } from './quoteSchema.js';

export const SIGNATURE_CONFLICT_MESSAGES = {
  changed: 'Someone changed this quote before the signature arrived.',
  declined: 'This quote was marked declined after that.',
  lead_won: 'Another quote for this lead was accepted in the meantime.',
  reassigned: 'The lead went to someone else before the signature arrived.',
  accepted_differently:
    'This quote had already been accepted with different choices or prices. Add a change order to the job to match.',
};

const shownPhotoSchema = photoDetailsSchema.omit(['isShared']).shape({
  id: idField('Photo', { required: true }),
  width: integerField('Width', { max: 1e5 }),
  height: integerField('Height', { max: 1e5 }),
});

export const shownContentSchema = quoteSchema.shape({
  customerName: contactFields.name,
  address: contactFields.address,
  photos: listField('Photos', shownPhotoSchema, {
    maxCount: MAX_SITE_PHOTO_COUNT,
  }),
});

/** Returns a key of SIGNATURE_CONFLICT_MESSAGES, or null when the signature agrees with `quote`. */
export const findSignatureConflict = (
  quote,
  { content, selection, signedAt, wasLeadWonMeanwhile, wasLeadReassigned },
) => {
  if (quote.status === 'accepted') {
    const isSameSale =
      isEqual(quote.selection, selection) &&
      hasSameFields(quote, buildAcceptedChanges(content, selection, signedAt));
    return isSameSale ? null : 'accepted_differently';
  }
  if (quote.supersededAt || wasLeadWonMeanwhile) {
    return 'lead_won';
  }
  if (quote.declinedAt && quote.declinedAt > signedAt) {
    return 'declined';
  }
  // After a reassignment the witness's own edits are refused, so the content may differ for that reason alone.
  if (wasLeadReassigned) {
    return 'reassigned';
  }
  return hasSameFields(quote, content) ? null : 'changed';
};
