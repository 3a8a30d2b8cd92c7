// Has PostgreSQL serialize records, which spares the event loop from parsing and serializing each value.
import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';
import { toFieldName } from '../database/database.js';
import { prepareStatement } from '../database/preparedStatements.js';
import { buildRecordQuery } from './records.js';

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

export const toIsoInstant = column =>
  sql`to_char(${raw(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const toText = column => sql`${raw(column)}::text`;

// The types whose JSON differs from what selectRecords returns.
const FORMATTERS_BY_TYPE = {
  [INT8]: toText,
  [NUMERIC]: toText,
  [TIMESTAMPTZ]: toIsoInstant,
};

const formatColumn = ({ name, dataTypeID }) => {
  const column = pg.escapeIdentifier(name);
  const value = FORMATTERS_BY_TYPE[dataTypeID]?.(column) ?? raw(column);
  return sql`${value} AS ${raw(pg.escapeIdentifier(toFieldName(name)))}`;
};

/** Resolves to a select list that formats the columns of `query` for row_to_json. */
export const listJsonColumns = async (db, query) =>
  join((await db.describeColumns(query)).map(formatColumn));

const selectListsByCollection = new WeakMap();

/** Resolves to a query for each record's JSON text. */
const buildJsonQuery = async (context, collection, selection) => {
  const query = buildRecordQuery(context, collection, selection);
  if (!selectListsByCollection.has(collection)) {
    selectListsByCollection.set(
      collection,
      await listJsonColumns(context.db, query),
    );
  }
  return sql`
    SELECT row_to_json(formatted)::text AS json
    FROM (SELECT ${selectListsByCollection.get(collection)} FROM (${query}) selected) formatted`;
};

/** Like selectRecords, but resolves to each record's JSON text. */
export const selectRecordsAsJson = async (context, collection, selection) => {
  const rows = await context.db.queryRows(
    await buildJsonQuery(context, collection, selection),
  );
  return rows.map(row => row.json);
};

/**
 * Resolves to `{ itemsJson, lastItem }`. `lastItem` is null unless more records follow it.
 * `isPrepared` is for a selection that meets the conditions in database/preparedStatements.js.
 */
export const selectPageAsJson = async (
  context,
  collection,
  { where, orderBy, limit, isPrepared },
) => {
  const query = await buildJsonQuery(context, collection, {
    where,
    orderBy,
    // A plan for a known limit always looks cheaper, so PostgreSQL would never reuse the generic one.
    limit: isPrepared ? sql`(SELECT ${limit + 1}::integer)` : limit + 1,
  });
  // OFFSET 0 stops PostgreSQL from running the query for each use of `items`.
  const statement = sql`
    SELECT '[' || array_to_string(items[:${limit}], ',') || ']' AS items_json,
      CASE WHEN cardinality(items) > ${limit} THEN items[${limit}]::json END AS last_item
    FROM (SELECT ARRAY(${query}) AS items OFFSET 0) page`;
  return context.db.queryRow(
    isPrepared ? prepareStatement(statement) : statement,
  );
};
