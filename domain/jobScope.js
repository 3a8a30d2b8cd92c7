// The scope that a job keeps from its accepted quote, worded for display.
import Big from 'big.js';
import { isPositive, negateAmount } from './jobLedger.js';
import { formatNumber } from './numbers.js';
import { buildRoundingRow, presentLineItem } from './quotePresentation.js';
import { describeSection } from './quoteRoof.js';
import { TIER_LABELS } from './quoteTiers.js';

const listRoofFacts = scope =>
  [
    {
      label: 'Size',
      value: `${scope.squares} squares, with ${formatNumber(scope.wastePct)}% waste`,
    },
    { label: 'Material', value: scope.product || TIER_LABELS[scope.tier] },
    { label: 'Warranty', value: scope.warranty },
    ...scope.sections.map(section => ({
      label: scope.sections.length > 1 ? section.name : 'Measurements',
      value: describeSection(section),
    })),
  ].filter(fact => fact.value);

/** `Roof, 24.6 squares, Architectural shingle`, or `Roof repair`. */
export const summarizeScope = ({ squares, product }) =>
  isPositive(squares)
    ? ['Roof', `${squares} squares`, product].filter(Boolean).join(', ')
    : 'Roof repair';

/** Returns the tax line of a priced document, or null when it has no tax. */
export const buildTaxRow = ({ taxPct, subtotal, total }) => {
  const tax = new Big(total).minus(subtotal);
  return tax.eq(0)
    ? null
    : { label: `Tax (${formatNumber(taxPct)}%)`, amount: tax.toFixed(2) };
};

export const presentJobScope = scope => {
  const hasRoof = isPositive(scope.squares);
  const lines = [
    hasRoof && {
      description: 'Roof',
      qty: scope.squares,
      unit: 'squares',
      unitPrice: scope.pricePerSquare,
    },
    ...scope.lineItems,
  ]
    .filter(Boolean)
    .map(presentLineItem);
  return {
    roofFacts: hasRoof ? listRoofFacts(scope) : [],
    lines,
    totalRows: [
      buildRoundingRow(lines, scope),
      isPositive(scope.discount) && {
        label: 'Discount',
        amount: negateAmount(scope.discount),
      },
      buildTaxRow(scope),
      { label: 'Sold for', amount: scope.total, isTotal: true },
    ].filter(Boolean),
  };
};
