// Material tiers. A quote's own tier is the recommended one, and `alternatives` holds the others on offer.
import pick from 'lodash-es/pick.js';
import sortBy from 'lodash-es/sortBy.js';
import { enumField, moneyField, textField } from './fields.js';

export const TIER_LABELS = { good: 'Good', better: 'Better', best: 'Best' };
export const TIERS = Object.keys(TIER_LABELS);
export const MAX_PRICE_PER_SQUARE = 99999.99;

export const tierOptionFields = {
  tier: enumField('Tier', TIERS, { required: true }),
  pricePerSquare: moneyField('Price per square', {
    required: true,
    max: MAX_PRICE_PER_SQUARE,
  }),
  product: textField('Product', { maxLength: 200, defaultValue: '' }),
  warranty: textField('Warranty', { maxLength: 300, defaultValue: '' }),
};

export const getMainOption = quote =>
  pick(quote, Object.keys(tierOptionFields));

/** Returns every `{ tier, pricePerSquare, product, warranty }` on offer, from good to best. */
export const listTierOptions = quote =>
  sortBy([getMainOption(quote), ...quote.alternatives], option =>
    TIERS.indexOf(option.tier),
  );

/** Returns the quote fields that offer `options` with `tier` as the main one. */
export const buildTierFields = (options, tier) => ({
  ...options.find(option => option.tier === tier),
  alternatives: options.filter(option => option.tier !== tier),
});
