// A company's tables as CSV. Rows are read in batches, so a slow download holds no connection.
import camelCase from 'lodash-es/camelCase.js';
import without from 'lodash-es/without.js';
import sql, { join } from 'sql-template-tag';
import { formatPhone } from '../../domain/phones.js';
import {
  listCompanyTables,
  quoteIdentifier,
} from '../company/companyTables.js';
import { formatCsv, formatCsvRows } from '../files/csv.js';

// Small enough that formatting one batch does not delay other requests.
const BATCH_SIZE = 200;

// Credentials and bookkeeping. Every other table with a company_id is exported.
const INTERNAL_TABLES = [
  'authenticators',
  'calendar_feeds',
  'customer_links',
  'device_tokens',
  'document_counters',
  'files',
  'idempotency_keys',
  'import_batches',
  'intake_contacts',
  'mailed_codes',
  'notifications',
  'open_lead_counts',
  'outgoing_mails',
  'record_changes',
  'recovery_codes',
  'sessions',
  'skipped_import_rows',
  'unread_messages',
];
const INTERNAL_COLUMN_PATTERN =
  /^company_id$|^viewer_ids$|search_text$|_hash$|_secret$/;

/** Resolves to `[{ name, columns, keyColumns }]`. */
export const listExportedTables = async context =>
  (await listCompanyTables(context))
    .filter(table => !INTERNAL_TABLES.includes(table.name))
    .map(table => ({
      ...table,
      columns: table.columns.filter(
        column => !INTERNAL_COLUMN_PATTERN.test(column),
      ),
    }));

const formatCell = (fieldName, value) => {
  if (value === null) {
    return '';
  }
  // A spreadsheet would read the + of an E.164 number as a formula.
  if (/phone$/i.test(fieldName) && /^\+\d+$/.test(value)) {
    return formatPhone(value);
  }
  return typeof value === 'object' ? JSON.stringify(value) : value;
};

const selectBatch = ({ db, company }, table, previousKey) => {
  // In a row comparison, company_id would make PostgreSQL start each batch at the company's first row.
  const keyColumns = (
    table.keyColumns.length > 1
      ? without(table.keyColumns, 'company_id')
      : table.keyColumns
  ).map(quoteIdentifier);
  return db.queryRows(sql`
    SELECT ${join(table.columns.map(quoteIdentifier))},
      ARRAY[${join(keyColumns.map(column => sql`${column}::text`))}] AS export_key
    FROM ${quoteIdentifier(table.name)}
    WHERE company_id = ${company.id} AND ${previousKey ? sql`(${join(keyColumns)}) > (${join(previousKey)})` : sql`true`}
    ORDER BY ${join(keyColumns)} LIMIT ${BATCH_SIZE}`);
};

export async function* generateTableCsv(context, table) {
  const fieldNames = table.columns.map(column => camelCase(column));
  yield formatCsv(fieldNames, []);
  let rows = [];
  do {
    rows = await selectBatch(context, table, rows.at(-1)?.exportKey);
    yield formatCsvRows(
      rows.map(row => fieldNames.map(name => formatCell(name, row[name]))),
    );
  } while (rows.length === BATCH_SIZE);
}

export const countExportedRows = async context => {
  const rowCounts = (await listExportedTables(context)).map(
    table =>
      sql`(SELECT count(*) FROM ${quoteIdentifier(table.name)} WHERE company_id = ${context.company.id})`,
  );
  const { rowCount } = await context.db.queryRow(
    sql`SELECT (${join(rowCounts, ' + ')})::int AS row_count`,
  );
  return rowCount;
};
