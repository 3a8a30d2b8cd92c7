// The owner's pricing defaults and price book, and the defaults that they give a new quote.
import { object } from 'yup';
import { integerField, moneyField } from './fields.js';
import { listField } from './listField.js';
import { lineItemSchema } from './quoteLineItems.js';
import { wasteField } from './quoteRoof.js';
import {
  contractTextField,
  depositField,
  roofTaxedField,
  taxField,
} from './quoteSchema.js';
import { MAX_PRICE_PER_SQUARE, tierOptionFields, TIERS } from './quoteTiers.js';
import { addDays } from './time.js';

const MAX_SAVED_ITEM_COUNT = 300;
const DEFAULT_TIER = 'better';

/** Stored on the company. */
export const pricingDefaultFields = {
  pricePerSquareDefault: tierOptionFields.pricePerSquare,
  wasteDefaultPct: wasteField,
  taxPct: taxField,
};

const objectField = (fields, message) =>
  object(fields).typeError(message).nonNullable(message);

// A tier with no price of its own uses pricePerSquareDefault.
const tierSchema = objectField(
  {
    pricePerSquare: moneyField('Price per square', {
      max: MAX_PRICE_PER_SQUARE,
    }),
    product: tierOptionFields.product,
    warranty: tierOptionFields.warranty,
  },
  'A tier must be an object.',
);

export const priceBookFields = {
  tiers: objectField(
    Object.fromEntries(TIERS.map(tier => [tier, tierSchema])),
    'Tiers must be an object with good, better and best.',
  ),
  savedItems: listField('Saved items', lineItemSchema, {
    maxCount: MAX_SAVED_ITEM_COUNT,
  }),
  roofTaxed: roofTaxedField,
  depositPct: depositField,
  validDayCount: integerField('Days valid', {
    min: 1,
    max: 365,
    defaultValue: 30,
  }),
};

export const termsFields = {
  terms: contractTextField('Terms', 30000),
  cancellationNotice: contractTextField('Cancellation notice', 3000),
};

export const pricingSchema = object({
  ...pricingDefaultFields,
  ...priceBookFields,
  ...termsFields,
});

export const EMPTY_TERMS = object(termsFields).getDefault();
export const EMPTY_PRICE_BOOK = {
  ...object(priceBookFields).getDefault(),
  termsId: null,
};

export const getBookTierOption = ({ company, priceBook }, tier) => ({
  ...priceBook.tiers[tier],
  tier,
  pricePerSquare:
    priceBook.tiers[tier].pricePerSquare ?? company.pricePerSquareDefault,
});

/** `pricing` is `{ company, priceBook }`, and `date` is today in the company's time zone. */
export const buildQuoteDefaults = (pricing, date, tier) => {
  const { company, priceBook } = pricing;
  return {
    ...getBookTierOption(pricing, tier ?? DEFAULT_TIER),
    wastePct: company.wasteDefaultPct,
    taxPct: company.taxPct,
    roofTaxed: priceBook.roofTaxed,
    depositPct: priceBook.depositPct,
    termsId: priceBook.termsId,
    validUntil: addDays(date, priceBook.validDayCount),
  };
};
