// Outbox write types for quotes.
import {
  buildAcceptedChanges,
  buildJobFields,
  isSelectionOffered,
} from '../../../domain/quoteAcceptance';
import {
  buildDeclinedChanges,
  EDITED_QUOTE_STATE,
} from '../../../domain/quotes';
import { previewQuote } from '../../../domain/quoteSchema';
import {
  calculateQuote,
  calculateStoredTotals,
} from '../../../domain/quoteTotals';
import { ensureLeadCustomerLocally } from './customerWrites';
import { insertJobLocally } from './jobWrites';
import { advanceLeadLocally } from './leadWrites';

const describeQuote = (quoteId, records) => {
  const customerName = records.quotes?.[quoteId]?.customerName;
  return customerName ? `${customerName}’s quote` : 'a quote';
};

/** An accepted quote never changes, so a queued write has no effect on one. */
const findUnacceptedQuote = (draft, quoteId) => {
  const quote = draft.get('quotes', quoteId);
  return quote?.status === 'accepted' ? undefined : quote;
};

/** Mirrors the server's completeSale. */
const completeSaleLocally = (
  draft,
  quote,
  { content, selection, at, sale },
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
  insertJobLocally(
    draft,
    buildJobFields({ ...quote, ...changes }, customerId),
    at,
  );
};

const QUOTE_WRITE = {
  getLinkPath: ({ id }) => `/quotes/${id}`,
  listDependencyIds: ({ leadId }) => [leadId],
};

export const quoteWrites = {
  'quote.create': {
    ...QUOTE_WRITE,
    isCreate: true,
    describe: ({ customerName }) => `New quote for ${customerName}`,
    buildRequest: ({ id, leadId, fields }) => ({
      method: 'POST',
      url: '/quotes',
      data: { ...fields, id, leadId },
    }),
    applyLocally: (draft, { fields, ...identity }, { userId, at }) =>
      draft.insert('quotes', {
        ...fields,
        ...identity,
        ...calculateStoredTotals(fields),
        ...EDITED_QUOTE_STATE,
        number: null,
        revision: 0,
        customerStatus: null,
        signatures: [],
        version: 1,
        createdById: userId,
        createdAt: at,
      }),
  },

  'quote.update': {
    ...QUOTE_WRITE,
    describe: ({ id }, records) => `Changes to ${describeQuote(id, records)}`,
    buildRequest: ({ id, version, changes }) => ({
      method: 'PATCH',
      url: `/quotes/${id}`,
      data: { ...changes, version },
    }),
    applyLocally: (draft, { id, version, changes }) =>
      draft.update('quotes', id, quote => {
        // Laid over a colleague's edit, `changes` can give a quote that has no valid price.
        const editedQuote = previewQuote({ ...quote, ...changes }).quote;
        return quote.status === 'accepted' || !editedQuote
          ? {}
          : {
              ...changes,
              ...editedQuote,
              ...calculateStoredTotals(editedQuote),
              ...EDITED_QUOTE_STATE,
              version: version + 1,
            };
      }),
  },

  'quote.accept': {
    ...QUOTE_WRITE,
    describe: ({ id }, records) => `Accepted: ${describeQuote(id, records)}`,
    buildRequest: ({ id, selection, total, at, sale }) => ({
      method: 'POST',
      url: `/quotes/${id}/accept`,
      data: { ...selection, ...sale, total, at },
    }),
    applyLocally: (draft, payload) => {
      const { id, selection, total } = payload;
      const quote = findUnacceptedQuote(draft, id);
      draft.update('quotes', id, {});
      if (
        quote &&
        isSelectionOffered(quote, selection) &&
        calculateQuote(quote, selection).total === total
      ) {
        completeSaleLocally(draft, quote, { ...payload, content: quote });
      }
    },
  },

  'quote.decline': {
    ...QUOTE_WRITE,
    describe: ({ id }, records) => `Declined: ${describeQuote(id, records)}`,
    buildRequest: ({ id, at }) => ({
      method: 'POST',
      url: `/quotes/${id}/decline`,
      data: { at },
    }),
    applyLocally: (draft, { id, at }) =>
      draft.update('quotes', id, quote =>
        quote.status === 'accepted'
          ? {}
          : buildDeclinedChanges(quote, null, at),
      ),
  },

  'quote.sign': {
    ...QUOTE_WRITE,
    describe: ({ signature }) => `${signature.signerName}’s signature`,
    // The server freezes the photos that were shown, so they must arrive first.
    listDependencyIds: ({ leadId, content }) => [
      leadId,
      ...content.photos.map(photo => photo.id),
    ],
    buildRequest: ({
      id,
      signatureId,
      content,
      selection,
      signature,
      sale,
    }) => ({
      method: 'POST',
      url: `/quotes/${id}/signatures`,
      data: { ...signature, ...selection, ...sale, id: signatureId, content },
    }),
    applyLocally: (draft, payload) => {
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
      if (findUnacceptedQuote(draft, id)) {
        completeSaleLocally(draft, quote, {
          ...payload,
          at: signature.signedAt,
        });
      }
    },
  },
};
