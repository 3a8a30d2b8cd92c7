// Who owes what, and for how long.
import Big from 'big.js';
import {
  clampToZero,
  isPositive,
  listOpenInvoices,
  negateAmount,
} from './jobLedger.js';
import { sumDecimals } from './numbers.js';
import { DAY_MS } from './time.js';

const AGEING_BUCKETS = [
  { label: 'Not late yet', maxDaysLate: 0 },
  { label: '1–30 days late', maxDaysLate: 30 },
  { label: '31–60 days late', maxDaysLate: 60 },
  { label: '61–90 days late', maxDaysLate: 90 },
  { label: 'Over 90 days late', maxDaysLate: Infinity },
];

/** The `owed` filters of the job list. Each lists the jobs with a positive amount, oldest first. */
export const OWED_FILTERS = {
  invoiced: {
    sortKeys: ['oldestDueDate', 'id'],
    getAmount: job => job.dueNow,
  },
  uninvoiced: {
    sortKeys: ['createdAt', 'id'],
    getAmount: job =>
      new Big(job.balance).minus(clampToZero(job.dueNow)).toFixed(2),
  },
  refund: {
    sortKeys: ['createdAt', 'id'],
    getAmount: job => negateAmount(job.balance),
  },
};

/** Zero on the due date, and negative before it. `YYYY-MM-DD` parses as UTC, so days are equal in length. */
export const countDaysLate = (dueDate, today) =>
  (Date.parse(today) - Date.parse(dueDate)) / DAY_MS;

/** Sums `openInvoices` (`[{ dueDate, openAmount }]`) into `[{ label, amount }]`. */
export const summarizeAgeing = (openInvoices, today) => {
  const amounts = AGEING_BUCKETS.map(() => new Big(0));
  for (const { dueDate, openAmount } of openInvoices) {
    const daysLate = countDaysLate(dueDate, today);
    const index = AGEING_BUCKETS.findIndex(
      bucket => daysLate <= bucket.maxDaysLate,
    );
    amounts[index] = amounts[index].plus(openAmount);
  }
  return AGEING_BUCKETS.map(({ label }, index) => ({
    label,
    amount: amounts[index].toFixed(2),
  }));
};

/** Computes the response of GET /receivables from job records. */
export const summarizeReceivables = (jobs, today) => {
  const sumOwed = ({ getAmount }) =>
    sumDecimals(jobs.map(getAmount).filter(isPositive)).toFixed(2);
  return {
    invoiced: sumOwed(OWED_FILTERS.invoiced),
    uninvoiced: sumOwed(OWED_FILTERS.uninvoiced),
    refund: sumOwed(OWED_FILTERS.refund),
    ageing: summarizeAgeing(
      jobs.filter(job => job.oldestDueDate).flatMap(listOpenInvoices),
      today,
    ),
  };
};
