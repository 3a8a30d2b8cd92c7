// Has PostgreSQL serialize records, which spares the event loop from parsing and serializing each value.
import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';
import { toFieldName } from '../database/database.js';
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

/** Like selectRecords, but resolves to each record's JSON text. */
export const selectRecordsAsJson = async (context, collection, selection) => {
  const query = buildRecordQuery(context, collection, selection);
  if (!selectListsByCollection.has(collection)) {
    selectListsByCollection.set(
      collection,
      await listJsonColumns(context.db, query),
    );
  }
  const rows = await context.db.queryRows(sql`
    SELECT row_to_json(formatted)::text AS json
    FROM (SELECT ${selectListsByCollection.get(collection)} FROM (${query}) selected) formatted`);
  return rows.map(row => row.json);
};
