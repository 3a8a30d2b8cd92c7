// What a job cost the company, and its margin. Only owners see either.
import Big from 'big.js';
import { object } from 'yup';
import { enumField, moneyField, textField } from './fields.js';
import { calculateContractTax, sumAmounts } from './jobLedger.js';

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

/** `marginPct` is profit over revenue with one decimal, or null when there is no revenue. */
export const calculateMargin = (job, costs) => {
  // Sales tax is collected for the state, so it is not revenue.
  const tax = calculateContractTax(job);
  const revenue = new Big(job.contractTotal).minus(tax);
  const costTotal = sumAmounts(costs);
  const profit = revenue.minus(costTotal);
  return {
    tax,
    revenue: revenue.toFixed(2),
    costTotal: costTotal.toFixed(2),
    profit: profit.toFixed(2),
    marginPct: revenue.gt(0)
      ? profit.times(100).div(revenue).round(1).toFixed(1)
      : null,
  };
};
