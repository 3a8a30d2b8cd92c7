// Converts a report's rows to a chart: `{ summary, bars: [{ key, label, value, fraction }] }`.
import sumBy from 'lodash-es/sumBy.js';
import {
  formatMoney,
  formatNumber,
  sumDecimals,
} from '../../../domain/numbers';
import { formatPercent } from '../../../domain/reports';
import { formatCount } from '../../utils/formatCount';

const buildBars = (rows, getLength, formatValue) => {
  const maxLength = Math.max(1, ...rows.map(getLength));
  return rows.map(row => ({
    key: row.key,
    label: row.label,
    value: formatValue(row),
    fraction: Math.max(0, getLength(row)) / maxLength,
  }));
};

const createMoneyChart = describeTotal => rows => ({
  summary: `${formatMoney(sumDecimals(rows.map(row => row.amount)))} ${describeTotal(sumBy(rows, 'count'))}`,
  color: 'success',
  bars: buildBars(
    rows,
    row => Number(row.amount),
    row => formatMoney(row.amount),
  ),
});

const buildShareBars = (rows, totalCount) =>
  buildBars(
    rows,
    row => row.count,
    row =>
      `${formatNumber(row.count)} · ${formatPercent(row.count, totalCount)}`,
  );

export const CHART_BUILDERS = {
  sold: createMoneyChart(
    count => `in ${formatCount(count, 'job')}, with tax and change orders`,
  ),
  collected: createMoneyChart(() => 'received, less refunds'),
  funnel: rows => ({
    summary: 'How far this period’s leads got',
    bars: buildShareBars(rows, rows[0].count),
  }),
  sources: rows => ({
    summary: `${formatCount(sumBy(rows, 'count'), 'lead')} came in`,
    bars: buildBars(
      rows,
      row => row.count,
      row => `${formatNumber(row.count)} · ${formatNumber(row.wonCount)} won`,
    ),
  }),
  'close-rate': rows => ({
    summary: `${formatPercent(sumBy(rows, 'wonCount'), sumBy(rows, 'count'))} of this period’s leads were won`,
    bars: buildBars(
      rows,
      row => row.wonCount / row.count,
      row =>
        `${formatNumber(row.wonCount)} of ${formatNumber(row.count)} · ${formatPercent(row.wonCount, row.count)}`,
    ),
  }),
  'response-time': rows => ({
    summary: 'From a new lead to the first call or message',
    bars: buildShareBars(rows, sumBy(rows, 'count')),
  }),
  'lost-reasons': rows => ({
    summary: 'The most common reasons among this period’s leads',
    color: 'warning',
    bars: buildBars(
      rows,
      row => row.count,
      row => formatNumber(row.count),
    ),
  }),
};
