// Line items of quotes, change orders and the price book.
import Big from 'big.js';
import memoize from 'lodash-es/memoize.js';
import { object } from 'yup';
import {
  booleanField,
  decimalField,
  MAX_MONEY,
  moneyField,
  textField,
} from './fields.js';
import { listField, validateListItem } from './listField.js';
import { formatMoney, formatNumber } from './numbers.js';

export const MAX_LINE_ITEM_COUNT = 200;

export const trimTrailingZeros = value =>
  typeof value === 'string' ? new Big(value).toFixed() : value;

export const lineItemSchema = object({
  description: textField('Description', { required: true, maxLength: 500 }),
  qty: decimalField('Quantity', {
    required: true,
    min: 0.001,
    max: 999999,
    decimalPlaces: 3,
  }).transform(trimTrailingZeros),
  unit: textField('Unit', { maxLength: 20, defaultValue: '' }),
  unitPrice: moneyField('Unit price', { required: true }),
  optional: booleanField('Optional'),
  taxed: booleanField('Taxed', { defaultValue: true }),
});

/** A credit has a negative `unitPrice`. */
export const creditableLineItemSchema = lineItemSchema.shape({
  unitPrice: moneyField('Unit price', { required: true, min: -MAX_MONEY }),
});

export const lineItemsField = ({ allowsCredits = false } = {}) =>
  listField(
    'Line items',
    allowsCredits ? creditableLineItemSchema : lineItemSchema,
    { maxCount: MAX_LINE_ITEM_COUNT },
  );

/** Returns the normalized items of a half-filled form, without those that are not valid yet. */
export const listValidLineItems = items =>
  items.flatMap(
    item => validateListItem(creditableLineItemSchema, item).value ?? [],
  );

/** Returns the unrounded amount, as a Big. It is cached by the identity of the item, which must not be mutated. */
export const calculateLineAmount = memoize(({ qty, unitPrice }) =>
  new Big(qty).times(unitPrice),
);
calculateLineAmount.cache = new WeakMap();

/** `40 ft × $9.50` */
export const describeQuantity = ({ qty, unit, unitPrice }) =>
  [formatNumber(qty), unit, '×', formatMoney(unitPrice)]
    .filter(Boolean)
    .join(' ');
