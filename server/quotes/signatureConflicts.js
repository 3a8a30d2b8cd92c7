// Puts a conflicting signature to the staff, and carries out their decision.
import { formatMoney } from '../../domain/numbers.js';
import { SIGNATURE_CONFLICT_MESSAGES } from '../../domain/quoteSigning.js';
import { notifyUsers } from '../notifications/notify.js';
import { assertNotAccepted } from './quoteErrors.js';
import { notifyQuoteStaff } from './quoteNotifications.js';
import { getQuote, lockQuote, recordQuoteActivity } from './quoteQueries.js';
import { completeSignedSale } from './quoteSale.js';
import { getSignature, setSignatureState } from './signatureStore.js';

export const reportConflict = async (context, quote, signature) => {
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

/** The sale is about to disappear from the witness's device, along with the lead. */
export const notifyFormerAssignee = (context, { signerName, witnessId }) =>
  notifyUsers(
    { ...context, user: null },
    {
      userIds: [witnessId],
      kind: 'quote_answered',
      title: `${signerName}’s signature is saved`,
      body: 'The lead has gone to a colleague, who has the signed quote now.',
      path: '/leads',
    },
  );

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
