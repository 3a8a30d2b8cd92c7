// A quote as the customer reads it, worded once for the phone, the customer's page and the PDF.
import Big from 'big.js';
import {
  formatMoney,
  formatNumber,
  roundToCents,
  sumDecimals,
} from './numbers.js';
import { calculateLineAmount, describeQuantity } from './quoteLineItems.js';
import { describeSection, listRoofSections } from './quoteRoof.js';
import { listTierOptions, TIER_LABELS } from './quoteTiers.js';
import { calculateQuote } from './quoteTotals.js';

export const presentLineItem = item => ({
  title: item.description,
  detail: describeQuantity(item),
  amount: roundToCents(calculateLineAmount(item)),
});

const presentRoof = ({ option, squares, roofCost }) => ({
  title: `Roof: ${option.product || TIER_LABELS[option.tier]}`,
  detail: `${squares} squares × ${formatMoney(option.pricePerSquare)}`,
  amount: roofCost,
});

// Without the note, the tax would not be the stated rate of the amounts shown.
const noteUntaxed = (line, isTaxed, { taxPct }) =>
  isTaxed || new Big(taxPct).eq(0)
    ? line
    : { ...line, detail: `${line.detail}, no tax` };

const listMeasurements = (quote, { squares }) => [
  ...listRoofSections(quote).map(section => ({
    name: section.name,
    detail: describeSection(section),
  })),
  {
    name: 'Material',
    detail: `${squares} squares, with ${quote.wastePct}% waste`,
  },
];

/** A subtotal is rounded once and each line on its own. Returns the row that reconciles them, or null. */
export const buildRoundingRow = (lines, { subtotal, discount = 0 }) => {
  const difference = new Big(subtotal)
    .plus(discount)
    .minus(sumDecimals(lines.map(line => line.amount)));
  return difference.eq(0)
    ? null
    : { label: 'Rounding', amount: difference.toFixed(2) };
};

const listSummaryRows = (quote, price, lines) =>
  [
    buildRoundingRow(lines, { ...price, discount: quote.discount }),
    new Big(quote.discount).gt(0) && {
      label: 'Discount',
      amount: `-${quote.discount}`,
    },
    { label: 'Subtotal', amount: price.subtotal },
    new Big(quote.taxPct).gt(0) && {
      label: `Tax (${formatNumber(quote.taxPct)}%)`,
      amount: price.tax,
    },
    { label: 'Total', amount: price.total, isTotal: true },
    quote.depositPct > 0 && {
      label: `Deposit (${quote.depositPct}%)`,
      amount: price.deposit,
    },
  ].filter(Boolean);

/** Amounts are decimal strings. Each of `tierOptions` is priced with the selected optional items. */
export const presentQuote = (quote, selection) => {
  const price = calculateQuote(quote, selection);
  const hasRoof = quote.kind !== 'repair';
  const isProposal = quote.alternatives.length > 0;
  const lines = [
    ...(hasRoof
      ? [noteUntaxed(presentRoof(price), quote.roofTaxed, quote)]
      : []),
    ...price.lineItems.map(item =>
      noteUntaxed(presentLineItem(item), item.taxed, quote),
    ),
  ];
  return {
    total: price.total,
    warranty: price.option.warranty,
    sections: hasRoof ? listMeasurements(quote, price) : [],
    tierOptions: (isProposal ? listTierOptions(quote) : []).map(option => ({
      ...option,
      label: TIER_LABELS[option.tier],
      total: calculateQuote(quote, { ...selection, tier: option.tier }).total,
      isRecommended: option.tier === quote.tier,
      isSelected: option.tier === selection.tier,
    })),
    optionalItems: quote.lineItems.flatMap((item, index) =>
      item.optional
        ? {
            ...presentLineItem(item),
            index,
            isSelected: selection.optionalIndexes.includes(index),
          }
        : [],
    ),
    lines,
    summaryRows: listSummaryRows(quote, price, lines),
  };
};
