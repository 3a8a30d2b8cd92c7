// Computes a report's figures, and lists the records behind them.
import isNil from 'lodash-es/isNil.js';
import omitBy from 'lodash-es/omitBy.js';
import sql, { raw } from 'sql-template-tag';
import { textField } from '../../domain/fields.js';
import { reportPeriodSchema } from '../../domain/reports.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPage } from '../access/paging.js';
import { combineConditions, whereVisible } from '../access/records.js';
import { createNotFoundError } from '../http/errors.js';
import { REPORT_DEFINITIONS } from './reportDefinitions.js';

const reportQuerySchema = reportPeriodSchema.shape({
  key: textField('Key', { maxLength: 400 }),
});

const resolveReport = ({ company }, reportName, query) => {
  if (!Object.hasOwn(REPORT_DEFINITIONS, reportName)) {
    throw createNotFoundError();
  }
  const { from, to, key } = validateInput(reportQuerySchema, query);
  const report = REPORT_DEFINITIONS[reportName];
  return {
    report,
    key,
    period: { from, to },
    source: report.defineSource({ from, to, timeZone: company.timeZone }),
  };
};

/** Resolves to `[{ key, label, count, wonCount?, amount? }]`. */
export const computeReportRows = async (context, reportName, query) => {
  const { report, source, period } = resolveReport(context, reportName, query);
  // IS TRUE keeps the scan on the period's index. Through a status index, it reads each page many times.
  const reportCondition = report.where && sql`(${report.where}) IS TRUE`;
  const groups = await context.db.queryRows(sql`
    SELECT ${report.selectKey(source)} AS key, count(*)::integer AS count,
      (${report.countWon ?? sql`NULL`})::integer AS won_count, sum(${source.amount}) AS amount
    FROM ${raw(source.collection.table)} t
    WHERE ${combineConditions([whereVisible(context, source.collection), source.where, reportCondition])}
    GROUP BY 1`);
  return report.buildRows(
    groups.map(group => omitBy(group, isNil)),
    context,
    period,
  );
};

/** Pages through the records behind the figure `query.key`, or behind the whole report without it. */
export const listReportRecords = async (context, reportName, query) => {
  const { report, source, key } = resolveReport(context, reportName, query);
  const page = await listRecordPage(context, source.collection, {
    query,
    sortKeys: source.sortKeys,
    conditions: [
      source.where,
      report.where,
      key &&
        sql`${report.selectKey(source)} = ANY(${report.expandKey?.(key) ?? [key]})`,
    ],
  });
  return {
    ...page,
    items: page.items.map(record => ({
      ...record,
      statusLabel: source.statusLabels[record.status],
    })),
  };
};
