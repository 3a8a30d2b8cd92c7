// INSERT and UPDATE from camelCase objects. Values travel as one JSON parameter and are cast by
// column type, so arrays and jsonb need no special handling. Keys must never come from a client.
import groupBy from 'lodash-es/groupBy.js';
import memoize from 'lodash-es/memoize.js';
import snakeCase from 'lodash-es/snakeCase.js';
import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';
import { listTableColumns, prepareStatement } from './preparedStatements.js';

const toSnakeCase = memoize(snakeCase);
toSnakeCase.cache = new Map();

export const toColumnName = memoize(fieldName =>
  pg.escapeIdentifier(toSnakeCase(fieldName)),
);

// A key that is left out is read as NULL.
const toColumnValues = row => {
  const columnValues = {};
  for (const key of Object.keys(row)) {
    if (row[key] !== null) {
      columnValues[toSnakeCase(key)] = row[key];
    }
  }
  return columnValues;
};

/** An undefined field is not written. */
export const listWrittenFields = row =>
  Object.keys(row).filter(key => row[key] !== undefined);

const listColumns = row =>
  raw(
    listWrittenFields(row)
      .map(key => toColumnName(key))
      .join(', '),
  );

const buildInsert = (table, rows) => {
  const columns = listColumns(rows[0]);
  return sql`
    INSERT INTO ${raw(table)} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(rows.map(toColumnValues))})`;
};

/** Returns one statement that runs `inserts`, which are `[{ table, rows }]`, and selects the transaction's `id`. */
export const combineInserts = inserts => {
  const statements = Object.entries(groupBy(inserts, 'table')).map(
    ([table, tableInserts]) => {
      const rows = tableInserts.flatMap(insert => insert.rows);
      return sql`${raw(`new_${table}`)} AS (${buildInsert(table, rows)})`;
    },
  );
  // The SELECT runs before the inserts, so it has to assign the id.
  return prepareStatement(
    sql`WITH ${join(statements)} SELECT pg_current_xact_id() AS id`,
  );
};

/** Resolves to the inserted row. */
export const insertRow = async (db, table, row) =>
  db.queryRow(
    prepareStatement(
      sql`${buildInsert(table, [row])} RETURNING ${await listTableColumns(db, table)}`,
    ),
  );

/** Every row must have the keys of the first. */
export const insertRows = async (db, table, rows) => {
  if (rows.length > 0) {
    await db.execute(prepareStatement(buildInsert(table, rows)));
  }
};

/**
 * Like insertRows, but spares a round trip: the rows are sent, and can fail, with the transaction's next
 * statement or its commit. Queued rows share one statement, in which tables are written in no set order,
 * so all rows queued for a table, by any caller, must have the same keys.
 */
export const queueRows = async (db, table, rows) => {
  if (rows.length > 0) {
    await db.runTransaction(transaction =>
      transaction.queueInsert(table, rows),
    );
  }
};

/** Updates one row of the context's company. */
export const updateRow = async ({ db, company }, table, id, changes) => {
  if (Object.values(changes).every(value => value === undefined)) {
    return;
  }
  const columns = listColumns(changes);
  await db.execute(sql`
    UPDATE ${raw(table)}
    SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(NULL::${raw(table)}, ${JSON.stringify(toColumnValues(changes))}))
    WHERE company_id = ${company.id} AND id = ${id}`);
};

/** Resolves to whether the context's company has that row, without applying the user's visibility. */
export const hasRow = async ({ db, company }, table, id) =>
  (await db.execute(
    prepareStatement(
      sql`SELECT FROM ${raw(table)} WHERE company_id = ${company.id} AND id = ${id}`,
    ),
  )) > 0;

/** Reads and locks one row of the context's company, without applying the user's visibility. */
export const lockRow = ({ db, company }, table, id) =>
  db.queryRow(
    sql`SELECT * FROM ${raw(table)} WHERE company_id = ${company.id} AND id = ${id} FOR NO KEY UPDATE`,
  );

/** Serializes transactions that use the same `lockName`, until commit. */
export const acquireLock = (db, lockName) =>
  db.execute(
    prepareStatement(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
    ),
  );
