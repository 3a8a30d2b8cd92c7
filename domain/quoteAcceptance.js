// What a customer chooses on a quote, and what accepting it produces.
import sortBy from 'lodash-es/sortBy.js';
import { array, object } from 'yup';
import {
  booleanField,
  enumField,
  idField,
  integerField,
  textField,
} from './fields.js';
import { MAX_LINE_ITEM_COUNT } from './quoteLineItems.js';
import { listRoofSections } from './quoteRoof.js';
import { pickQuoteFields } from './quoteSchema.js';
import { buildTierFields, listTierOptions, TIERS } from './quoteTiers.js';
import { calculateQuote, calculateStoredTotals } from './quoteTotals.js';
import { InputError, validateInput } from './validation.js';

/** What a device adds to a sale that it may have made offline. */
export const saleFields = {
  // The id for the lead's customer, when the lead has none yet.
  customerId: idField('Customer'),
  // True when the device saw the lead as not yet won, so a second job would be unintended.
  expectsOpenLead: booleanField('Expects an open lead'),
};
export const declineReasonField = textField('Reason', { maxLength: 1000 });

const selectionSchema = object({
  tier: enumField('Tier', TIERS),
  // `ensure` wraps the single value that an HTML form sends for one checked box.
  optionalIndexes: array(
    integerField('Optional item', { required: true, max: MAX_LINE_ITEM_COUNT }),
  ).ensure(),
});

export const isSelectionOffered = (quote, { tier, optionalIndexes }) =>
  listTierOptions(quote).some(option => option.tier === tier) &&
  optionalIndexes.every(index => quote.lineItems[index]?.optional);

/** Returns the selection in `input`, or throws an InputError when the quote does not offer it. */
export const parseSelection = (quote, input) => {
  if (input.optionalIndexes?.length > MAX_LINE_ITEM_COUNT) {
    throw new InputError({ optionalIndexes: 'Too many optional items.' });
  }
  const { tier, optionalIndexes } = validateInput(selectionSchema, input);
  const selection = {
    tier: tier ?? quote.tier,
    optionalIndexes: sortBy([...new Set(optionalIndexes)]),
  };
  if (!isSelectionOffered(quote, selection)) {
    throw new InputError({ selection: 'That option isn’t on this quote.' });
  }
  return selection;
};

export const hasChoices = quote =>
  quote.alternatives.length > 0 || quote.lineItems.some(item => item.optional);

/** Returns the changes that make a quote record describe what was sold. */
export const buildAcceptedChanges = (content, selection, acceptedAt) => ({
  ...pickQuoteFields(content),
  ...buildTierFields(listTierOptions(content), selection.tier),
  ...calculateStoredTotals(content, selection),
  selection,
  status: 'accepted',
  customerStatus: 'accepted',
  acceptedAt,
  declinedAt: null,
  declineReason: null,
  supersededAt: null,
});

/** Returns the fields of the job for an accepted quote record. `witnessId` took its signature, and `assigneeId` is its lead's. */
export const buildJobFields = (
  quote,
  customerId,
  { witnessId, assigneeId } = {},
) => {
  const price = calculateQuote(quote, quote.selection);
  return {
    quoteId: quote.id,
    leadId: quote.leadId,
    customerId,
    soldById: witnessId ?? assigneeId ?? quote.createdById,
    address: quote.address,
    contractTotal: price.total,
    // Reports date a sale by its job, and an offline sale can arrive in the next month.
    createdAt: quote.acceptedAt,
    scope: {
      quoteNumber: quote.number,
      kind: quote.kind,
      ...price.option,
      tier: quote.kind === 'repair' ? null : price.option.tier,
      squares: price.squares,
      wastePct: quote.wastePct,
      sections: listRoofSections(quote),
      lineItems: price.lineItems,
      notes: quote.notes,
      roofCost: price.roofCost,
      discount: quote.discount,
      subtotal: price.subtotal,
      taxPct: quote.taxPct,
      depositPct: quote.depositPct,
      total: price.total,
    },
  };
};
