// What a job cost the company, and its margin. Only owners see either.
import Big from 'big.js';
import { object } from 'yup';
import { enumField, moneyField, textField } from './fields.js';
import { calculateSignedTotal, sumAmounts } from './jobLedger.js';
import { roundToCents, sumDecimals } from './numbers.js';

export const COST_CATEGORY_LABELS = {
  materials: 'Materials',
  labor: 'Labor',
  subcontractor: 'Subcontractor',
  disposal: 'Dumpster and disposal',
  permit: 'Permits',
  commission: 'Commission',
  other: 'Other',
};
export const MAX_COST_COUNT = 200;

export const jobCostSchema = object({
  category: enumField('Category', Object.keys(COST_CATEGORY_LABELS), {
    defaultValue: 'other',
  }),
  description: textField('Description', { maxLength: 200, defaultValue: '' }),
  amount: moneyField('Amount', { required: true, min: 0.01 }),
});

// Sales tax is collected for the state, so it is not revenue. A cancellation charge holds
// tax in the same proportion as the signed contract.
const calculateRevenue = job => {
  const signedTotal = calculateSignedTotal(job);
  if (signedTotal.eq(0)) {
    return '0.00';
  }
  const signedSubtotal = sumDecimals(
    [job.scope, ...job.signedChanges].map(({ subtotal }) => subtotal),
  );
  return roundToCents(signedSubtotal.times(job.contractTotal).div(signedTotal));
};

/** `marginPct` is profit over revenue with one decimal, or null when there is no revenue. */
export const calculateMargin = (job, costs) => {
  const revenue = new Big(calculateRevenue(job));
  const costTotal = sumAmounts(costs);
  const profit = revenue.minus(costTotal);
  return {
    tax: new Big(job.contractTotal).minus(revenue).toFixed(2),
    revenue: revenue.toFixed(2),
    costTotal: costTotal.toFixed(2),
    profit: profit.toFixed(2),
    marginPct: revenue.gt(0)
      ? profit.times(100).div(revenue).round(1).toFixed(1)
      : null,
  };
};
