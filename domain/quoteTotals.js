// The one price calculation, for the builder, the server, the customer's page and the PDF.
import Big from 'big.js';
import { roundToCents, sumDecimals } from './numbers.js';
import { calculateLineAmount } from './quoteLineItems.js';
import { calculateSquares } from './quoteSquares.js';
import { listTierOptions } from './quoteTiers.js';

// Its division rounds the exact quotient straight to cents, which avoids double rounding.
const Cents = Big();
Cents.DP = 2;
Cents.RM = Big.roundHalfUp;

const applyPercent = (amount, percent) =>
  new Big(amount).times(percent).times('0.01');

const sumLineAmounts = lineItems =>
  sumDecimals(lineItems.map(calculateLineAmount));

/**
 * Returns `{ beforeDiscount, subtotal, tax, total }` for all of `lineItems`. The discount is spread
 * over taxed and untaxed amounts in proportion. The total is rounded once, and `tax` is the total
 * less the rounded subtotal.
 */
export const calculateTotals = ({ lineItems, taxPct, discount = 0 }) => {
  const taxedAmount = sumLineAmounts(lineItems.filter(item => item.taxed));
  const gross = taxedAmount.plus(
    sumLineAmounts(lineItems.filter(item => !item.taxed)),
  );
  const grossWithTax = gross.plus(applyPercent(taxedAmount, taxPct));
  const isDiscounted = new Big(discount).gt(0) && gross.gt(0);
  // A discount of the rounded gross amount can exceed the exact one by half a cent.
  const cappedDiscount = gross.lt(discount) ? gross : discount;
  const net = isDiscounted ? gross.minus(cappedDiscount) : gross;
  const subtotal = roundToCents(net);
  const total = roundToCents(
    isDiscounted ? new Cents(grossWithTax.times(net)).div(gross) : grossWithTax,
  );
  return {
    beforeDiscount: roundToCents(gross),
    subtotal,
    tax: new Big(total).minus(subtotal).toFixed(2),
    total,
  };
};

/** A selection is the chosen `tier` and the indexes in `lineItems` of the chosen optional items. */
export const getDefaultSelection = quote => ({
  tier: quote.tier,
  optionalIndexes: [],
});

/** Returns the totals with `squares`, `roofCost`, `deposit`, the chosen `option` and the included `lineItems`. */
export const calculateQuote = (
  quote,
  selection = getDefaultSelection(quote),
) => {
  const option = listTierOptions(quote).find(
    ({ tier }) => tier === selection.tier,
  );
  const squares = calculateSquares(quote);
  const roofLine = {
    qty: squares,
    unitPrice: option.pricePerSquare,
    taxed: quote.roofTaxed,
  };
  const chosenIndexes = new Set(selection.optionalIndexes);
  const lineItems = quote.lineItems.filter(
    (item, index) => !item.optional || chosenIndexes.has(index),
  );
  const totals = calculateTotals({
    lineItems: [roofLine, ...lineItems],
    taxPct: quote.taxPct,
    discount: quote.discount,
  });
  return {
    ...totals,
    option,
    squares,
    lineItems,
    roofCost: roundToCents(calculateLineAmount(roofLine)),
    deposit: roundToCents(applyPercent(totals.total, quote.depositPct)),
  };
};

/** Returns the calculated fields that a quote record stores. */
export const calculateStoredTotals = (quote, selection) => {
  const { squares, subtotal, total } = calculateQuote(quote, selection);
  return { squares, subtotal, total };
};
