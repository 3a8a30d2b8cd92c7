// Outbox write types for quotes.
import {
  buildDeclinedChanges,
  EDITED_QUOTE_STATE,
} from '../../../domain/quotes';
import { previewQuote } from '../../../domain/quoteSchema';
import { calculateStoredTotals } from '../../../domain/quoteTotals';
import { getLeadOrderKey } from './leadWrites';
import { acceptQuoteLocally, signQuoteLocally } from './localQuoteSale';

const describeQuote = (quoteId, records) => {
  const customerName = records.quotes?.[quoteId]?.customerName;
  return customerName ? `${customerName}’s quote` : 'a quote';
};

const QUOTE_WRITE = {
  getLinkPath: ({ id }) => `/quotes/${id}`,
  listDependencyIds: ({ leadId }) => [leadId],
  getOrderKey: ({ leadId }) => getLeadOrderKey(leadId),
};
const SALE_WRITE = {
  ...QUOTE_WRITE,
  listImpliedIds: ({ sale }) => [sale.customerId],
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
    ...SALE_WRITE,
    describe: ({ id }, records) => `Accepted: ${describeQuote(id, records)}`,
    buildRequest: ({ id, selection, total, at, sale }) => ({
      method: 'POST',
      url: `/quotes/${id}/accept`,
      data: { ...selection, ...sale, total, at },
    }),
    applyLocally: acceptQuoteLocally,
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
    ...SALE_WRITE,
    isSelfContained: true,
    describe: ({ signature }) => `${signature.signerName}’s signature`,
    // The server freezes the photos that were shown, so they must arrive first.
    listDependencyIds: ({ leadId, content }) => [
      leadId,
      ...content.photos.map(photo => photo.id),
    ],
    buildRequest: ({
      id,
      leadId,
      signatureId,
      content,
      selection,
      signature,
      sale,
    }) => ({
      method: 'POST',
      url: `/quotes/${id}/signatures`,
      data: {
        ...signature,
        ...selection,
        ...sale,
        id: signatureId,
        leadId,
        content,
      },
    }),
    applyLocally: signQuoteLocally,
  },
};
