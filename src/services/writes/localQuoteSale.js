// The effect of a queued acceptance or signature on the working set.
import {
  buildAcceptedChanges,
  buildJobFields,
  isSelectionOffered,
} from '../../../domain/quoteAcceptance';
import { calculateQuote } from '../../../domain/quoteTotals';
import { ensureLeadCustomerLocally } from './customerWrites';
import { insertJobLocally } from './jobWrites';
import { advanceLeadLocally } from './leadWrites';

/** Mirrors the server's completeSale. */
const completeSaleLocally = (
  draft,
  quote,
  { content, selection, at, sale, witnessId },
) => {
  const changes = buildAcceptedChanges(content, selection, at);
  draft.update('quotes', quote.id, changes);
  draft
    .list('quotes')
    .filter(
      other => other.leadId === quote.leadId && other.customerStatus === 'sent',
    )
    .forEach(other =>
      draft.update('quotes', other.id, {
        status: 'expired',
        customerStatus: 'expired',
        supersededAt: at,
      }),
    );
  advanceLeadLocally(draft, quote.leadId, 'won', at);
  const customerId = ensureLeadCustomerLocally(
    draft,
    quote.leadId,
    sale.customerId,
    at,
  );
  const assigneeId = draft.get('leads', quote.leadId)?.assigneeId;
  insertJobLocally(
    draft,
    buildJobFields({ ...quote, ...changes }, customerId, {
      witnessId,
      assigneeId,
    }),
    at,
  );
};

/** When the server would refuse or ignore the acceptance, only the quote's sync state changes. */
export const acceptQuoteLocally = (draft, payload) => {
  const { id, selection, total } = payload;
  const quote = draft.get('quotes', id);
  const isAcceptable =
    quote &&
    quote.status !== 'accepted' &&
    !quote.supersededAt &&
    isSelectionOffered(quote, selection) &&
    calculateQuote(quote, selection).total === total;
  if (isAcceptable) {
    completeSaleLocally(draft, quote, { ...payload, content: quote });
  } else {
    draft.update('quotes', id, {});
  }
};

export const signQuoteLocally = (draft, payload, { userId }) => {
  const { id, signatureId, content, selection, signature } = payload;
  const quote = draft.get('quotes', id);
  if (!quote || quote.signatures.some(other => other.id === signatureId)) {
    return;
  }
  const localSignature = {
    ...signature,
    id: signatureId,
    method: 'in_person',
    state: 'accepted',
    total: calculateQuote(content, selection).total,
  };
  draft.update('quotes', id, {
    signatures: [...quote.signatures, localSignature],
  });
  if (quote.status !== 'accepted') {
    completeSaleLocally(draft, quote, {
      ...payload,
      at: signature.signedAt,
      witnessId: userId,
    });
  }
};
