// Keyset pagination and text search for list routes.
import at from 'lodash-es/at.js';
import sql, { join, raw } from 'sql-template-tag';
import { object } from 'yup';
import { integerField, textField } from '../../domain/fields.js';
import { parseSearchTerms } from '../../domain/search.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { toColumnName } from '../database/rows.js';
import { decodeCursor, encodeCursor } from '../http/cursors.js';
import { joinJsonObject, JsonText } from '../http/jsonText.js';
import { selectPageAsJson } from './recordJson.js';
import { combineConditions, whereVisible } from './records.js';

const pageSchema = object({
  cursor: textField('Cursor', { maxLength: 2000 }),
  limit: integerField('Limit', { min: 1, max: 200, defaultValue: 50 }),
});

export const whereTermMatches = term => sql`t.search_text LIKE ${`%${term}%`}`;

export const whereSearchMatches = query =>
  combineConditions(parseSearchTerms(query).map(whereTermMatches));

const whereAfterCursor = (cursor, columns, isAscending) => {
  const values = decodeCursor(cursor);
  if (!Array.isArray(values) || values.length !== columns.length) {
    throw new InputError({ cursor: 'Cursor isn’t valid.' });
  }
  return sql`(${raw(columns.join(', '))}) ${raw(isAscending ? '>' : '<')} (${join(values)})`;
};

/**
 * Resolves to `{ items, nextCursor }` as JsonText. `sortKeys` are non-null fields that are unique
 * together; timestamps among them must be `timestamptz(3)`. `query` supplies `cursor` and `limit`.
 * `selectsIdsFirst` suits a list that skips many rows, where one index holds every filtered column.
 */
export const listRecordPageAsJson = async (
  context,
  collection,
  {
    query,
    conditions = [],
    sortKeys,
    isAscending = false,
    isPrepared,
    selectsIdsFirst,
  },
) => {
  const { cursor, limit } = validateInput(pageSchema, query);
  const columns = sortKeys.map(key => `t.${toColumnName(key)}`);
  const where = combineConditions([
    ...conditions,
    cursor && whereAfterCursor(cursor, columns, isAscending),
  ]);
  const orderBy = raw(
    columns
      .map(column => `${column} ${isAscending ? 'ASC' : 'DESC'}`)
      .join(', '),
  );
  const { itemsJson, lastItem } = await selectPageAsJson(context, collection, {
    where: selectsIdsFirst
      ? sql`t.id = ANY(ARRAY(
          SELECT t.id FROM ${raw(collection.table)} t WHERE ${whereVisible(context, collection)} AND ${where}
          ORDER BY ${orderBy} LIMIT ${limit + 1}))`
      : where,
    orderBy,
    limit,
    isPrepared,
  });
  const nextCursor = lastItem && encodeCursor(at(lastItem, sortKeys));
  return new JsonText(
    joinJsonObject({
      items: itemsJson,
      nextCursor: JSON.stringify(nextCursor),
    }),
  );
};

/** For a caller that reads or changes the items. */
export const listRecordPage = async (context, collection, options) =>
  JSON.parse((await listRecordPageAsJson(context, collection, options)).text);
