// Reads a collection's records, always scoped to the company and to what the user may see.
// docs/architecture.md describes the collection definition.
import { randomUUID } from 'node:crypto';
import memoize from 'lodash-es/memoize.js';
import sql, { empty, join, raw } from 'sql-template-tag';
import { object } from 'yup';
import { idField, isUuid } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { prepareStatement } from '../database/preparedStatements.js';
import { acquireLock, hasRow, toColumnName } from '../database/rows.js';
import { createNotFoundError } from '../http/errors.js';
import { ALL_ROWS } from './visibility.js';

// Background tasks and customer pages have no user; they act for the whole company.
const SYSTEM_VIEWER = { id: null, role: 'owner' };

const getViewer = context => context.user ?? SYSTEM_VIEWER;

/** Joins the truthy entries of `conditions` with AND. */
export const combineConditions = conditions =>
  join(
    [
      ALL_ROWS,
      ...conditions.filter(Boolean).map(condition => sql`(${condition})`),
    ],
    ' AND ',
  );

export const whereVisible = (context, collection) =>
  sql`t.company_id = ${context.company.id} AND (${collection.whereVisible(getViewer(context))})`;

const listFieldColumns = memoize(fields =>
  raw(fields.map(field => `t.${toColumnName(field)}`).join(', ')),
);
listFieldColumns.cache = new WeakMap();

const buildSelectList = (context, { fields, computeFields }) =>
  join([
    listFieldColumns(fields),
    ...Object.entries(computeFields?.(getViewer(context)) ?? {}).map(
      ([field, expression]) =>
        sql`(${expression}) AS ${raw(toColumnName(field))}`,
    ),
  ]);

export const buildRecordQuery = (
  context,
  collection,
  { where = ALL_ROWS, orderBy, limit } = {},
) => {
  const orderClause = orderBy ? sql`ORDER BY ${orderBy}` : empty;
  const rows = sql`${raw(collection.table)} t
    WHERE ${whereVisible(context, collection)} AND (${where})
    ${orderClause} ${limit ? sql`LIMIT ${limit}` : empty}`;
  // OFFSET 0 stops PostgreSQL from inlining the related query into each field that uses it.
  const source = collection.selectRelated
    ? sql`(SELECT * FROM ${rows}) t, LATERAL (${collection.selectRelated(getViewer(context))} OFFSET 0) related ${orderClause}`
    : rows;
  return sql`SELECT ${buildSelectList(context, collection)} FROM ${source}`;
};

/** `selection` is `{ where?, orderBy?, limit? }`. */
export const selectRecords = (context, collection, selection) =>
  context.db.queryRows(buildRecordQuery(context, collection, selection));

export const findRecord = async (context, collection, id) => {
  if (!isUuid(id)) {
    return null;
  }
  const query = buildRecordQuery(context, collection, {
    where: sql`t.id = ${id}`,
  });
  return context.db.queryRow(prepareStatement(query));
};

/** Throws a 404 both for a missing record and for one that the user may not see. */
export const getRecord = async (context, collection, id) => {
  const record = await findRecord(context, collection, id);
  if (!record) {
    throw createNotFoundError();
  }
  return record;
};

/** Like getRecord, and holds the row lock until commit. */
export const lockRecord = async (context, collection, id) => {
  // A separate statement, so that computed fields read the state left by the previous lock holder.
  const [, record] = await Promise.all([
    isUuid(id) &&
      context.db.execute(
        sql`SELECT FROM ${raw(collection.table)} WHERE company_id = ${context.company.id} AND id = ${id} FOR NO KEY UPDATE`,
      ),
    getRecord(context, collection, id),
  ]);
  return record;
};

const clientIdSchema = object({ id: idField('Id') });

/** Calls `createRecord(id)`, or returns the existing record when `input.id` is a replay. */
export const createRecordOnce = async (
  context,
  collection,
  input,
  createRecord,
) => {
  const { id } = validateInput(clientIdSchema, input);
  if (!id) {
    return createRecord(randomUUID());
  }
  const [, isIdUsed] = await Promise.all([
    acquireLock(context.db, `create:${id}`),
    hasRow(context, collection.table, id),
  ]);
  const existingRecord = isIdUsed
    ? await findRecord(context, collection, id)
    : null;
  return existingRecord ?? createRecord(id);
};
