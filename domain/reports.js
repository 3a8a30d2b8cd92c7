// The owner's reports and the periods that they cover.
import times from 'lodash-es/times.js';
import { object } from 'yup';
import { dateField } from './fields.js';
import { DATE_FORMAT, toZonedMoment } from './time.js';

export const REPORT_TITLES = {
  sold: 'Sold by month',
  collected: 'Collected by month',
  funnel: 'Sales funnel',
  sources: 'Leads by source',
  'close-rate': 'Close rate by person',
  'response-time': 'Time to first response',
  'lost-reasons': 'Why leads were lost',
};

export const REPORT_PERIOD_LABELS = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last3Months: 'Last 3 months',
  last12Months: 'Last 12 months',
  thisYear: 'This year',
  lastYear: 'Last year',
};

// Each period is a run of whole calendar units, counted back from the current one.
const PERIOD_RANGES = {
  thisMonth: { unit: 'month', firstOffset: 0, lastOffset: 0 },
  lastMonth: { unit: 'month', firstOffset: 1, lastOffset: 1 },
  last3Months: { unit: 'month', firstOffset: 2, lastOffset: 0 },
  last12Months: { unit: 'month', firstOffset: 11, lastOffset: 0 },
  thisYear: { unit: 'year', firstOffset: 0, lastOffset: 0 },
  lastYear: { unit: 'year', firstOffset: 1, lastOffset: 1 },
};

/** Returns the inclusive dates `{ from, to }`. */
export const resolveReportPeriod = (periodName, now, timeZone) => {
  const { unit, firstOffset, lastOffset } = PERIOD_RANGES[periodName];
  return {
    from: toZonedMoment(now, timeZone)
      .subtract(firstOffset, unit)
      .startOf(unit)
      .format(DATE_FORMAT),
    to: toZonedMoment(now, timeZone)
      .subtract(lastOffset, unit)
      .endOf(unit)
      .format(DATE_FORMAT),
  };
};

/** Returns each 'YYYY-MM' from `firstMonth` through the month of `lastDate`. */
export const listMonths = (firstMonth, lastDate) => {
  const start = toZonedMoment(firstMonth, 'UTC');
  return times(
    toZonedMoment(lastDate, 'UTC').diff(start, 'months') + 1,
    index => start.clone().add(index, 'months').format('YYYY-MM'),
  );
};

export const reportPeriodSchema = object({
  from: dateField('From', { required: true }),
  to: dateField('To', { required: true }).test(
    'notBeforeFrom',
    'To must not be before From.',
    (to, { parent }) => !(to < parent.from),
  ),
});

export const formatPercent = (part, whole) =>
  `${whole === 0 ? 0 : Math.round((100 * part) / whole)}%`;
