// A quote's editable fields and their input rules.
import Big from 'big.js';
import isEqual from 'lodash-es/isEqual.js';
import pick from 'lodash-es/pick.js';
import pickBy from 'lodash-es/pickBy.js';
import { object } from 'yup';
import {
  booleanField,
  dateField,
  decimalField,
  idField,
  integerField,
  MAX_MONEY,
  moneyField,
  textField,
} from './fields.js';
import { FOOTPRINT_LIMITS } from './leads.js';
import { listField } from './listField.js';
import { tryValidateInput } from './validation.js';
import { formatMoney, formatNumber, sumDecimals } from './numbers.js';
import { lineItemsField } from './quoteLineItems.js';
import { getMeasuredArea, roofSchema } from './quoteRoof.js';
import { listTierOptions, tierOptionFields, TIERS } from './quoteTiers.js';
import { calculateQuote } from './quoteTotals.js';

export const taxField = decimalField('Tax', {
  max: 100,
  decimalPlaces: 3,
  defaultValue: '0.000',
});
export const depositField = integerField('Deposit', {
  max: 100,
  defaultValue: 0,
});
export const roofTaxedField = booleanField('Tax the roof', {
  defaultValue: true,
});

// Word pastes list bullets as private-use characters, which no other font can draw.
const WORD_BULLET_PATTERN = /[\uf076\uf0a7\uf0b7\uf0d8\uf0fc]/g;

export const contractTextField = (label, maxLength) =>
  textField(label, { maxLength, defaultValue: '' }).transform(value =>
    typeof value === 'string' ? value.replace(WORD_BULLET_PATTERN, '•') : value,
  );

const pricedFieldsSchema = roofSchema.shape({
  ...tierOptionFields,
  alternatives: listField('Other tiers', object(tierOptionFields), {
    maxCount: TIERS.length - 1,
  }),
  lineItems: lineItemsField(),
  discount: moneyField('Discount', { defaultValue: '0.00' }),
  taxPct: taxField,
  roofTaxed: roofTaxedField,
  depositPct: depositField,
});

const findScopeError = quote => {
  const { min, max } = FOOTPRINT_LIMITS;
  const area = sumDecimals(quote.sections.map(getMeasuredArea));
  if (quote.kind === 'sections' && (area.lt(min) || area.gt(max))) {
    return {
      path: 'sections',
      message: `The sections must add up to between ${formatNumber(min)} and ${formatNumber(max)} sq ft.`,
    };
  }
  if (quote.kind === 'repair' && quote.lineItems.every(item => item.optional)) {
    return {
      path: 'lineItems',
      message: 'A repair needs at least one item that isn’t optional.',
    };
  }
  const tiers = listTierOptions(quote).map(option => option.tier);
  return new Set(tiers).size < tiers.length
    ? { path: 'alternatives', message: 'Each tier can be offered only once.' }
    : null;
};

const findAmountError = quote => {
  const options = listTierOptions(quote).sort((first, second) =>
    new Big(first.pricePerSquare).cmp(second.pricePerSquare),
  );
  const { beforeDiscount } = calculateQuote(quote, {
    tier: options[0].tier,
    optionalIndexes: [],
  });
  if (new Big(quote.discount).gt(beforeDiscount)) {
    const limitName = options.length > 1 ? 'cheapest option' : 'subtotal';
    return {
      path: 'discount',
      message: `Discount can’t be more than the ${limitName}, ${formatMoney(beforeDiscount)}.`,
    };
  }
  const { total } = calculateQuote(quote, {
    tier: options.at(-1).tier,
    optionalIndexes: quote.lineItems.map((item, index) => index),
  });
  return new Big(total).gt(MAX_MONEY)
    ? {
        path: quote.lineItems.length > 0 ? 'lineItems' : 'pricePerSquare',
        message: `A quote can total up to ${formatMoney(MAX_MONEY)}.`,
      }
    : null;
};

const findPriceError = quote => findScopeError(quote) ?? findAmountError(quote);

export const quoteSchema = pricedFieldsSchema
  .shape({
    notes: contractTextField('Scope of work', 5000),
    validUntil: dateField('Valid until', { required: true }),
    termsId: idField('Terms'),
  })
  .test((input, { createError }) => {
    // yup runs this before it has checked the fields that the price depends on.
    const { value } = tryValidateInput(pricedFieldsSchema, input);
    const error = value && findPriceError(value);
    return !error || createError(error);
  });

export const QUOTE_FIELD_NAMES = Object.keys(quoteSchema.fields);

export const pickQuoteFields = quote => pick(quote, QUOTE_FIELD_NAMES);

export const hasSameFields = (first, second) =>
  isEqual(pickQuoteFields(first), pickQuoteFields(second));

/** A repair stores zeros for these fields, which must not become the price of a roof. */
export const clearRepairZeros = quote =>
  quote.kind === 'repair'
    ? { ...quote, pricePerSquare: null, wastePct: null }
    : quote;

/** Compares structurally, because jsonb does not keep the key order of line items. */
export const pickQuoteChanges = (quote, fields) => {
  const stored = quote.kind === fields.kind ? quote : clearRepairZeros(quote);
  return pickBy(fields, (value, key) => !isEqual(value, stored[key]));
};

/** Parses a half-filled form. `quote` is null until it has a valid price, and `message` then says why. */
export const previewQuote = values => {
  const { value, fields } = tryValidateInput(pricedFieldsSchema, values);
  const message = value
    ? findPriceError(value)?.message
    : Object.values(fields)[0];
  return { quote: message ? null : value, message };
};
