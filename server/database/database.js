// Query and transaction helpers over a pg pool. Queries are `sql` templates; row keys are camelCase.
import camelCase from 'lodash-es/camelCase.js';
import memoize from 'lodash-es/memoize.js';
import { createGroupCommit } from './groupCommit.js';
import { apiTypeParsers } from './pool.js';
import { createTransactionClient } from './transactionClient.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export const toFieldName = memoize(camelCase);

const createExecutor = client => {
  const queryRows = async ({ name, text, values }) => {
    const { fields, rows } = await client.query({
      name,
      text,
      values,
      rowMode: 'array',
      types: apiTypeParsers,
    });
    const fieldNames = fields.map(field => toFieldName(field.name));
    return rows.map(cells => {
      const row = {};
      fieldNames.forEach((fieldName, index) => {
        row[fieldName] = cells[index];
      });
      return row;
    });
  };
  return {
    queryRows,
    queryRow: async query => (await queryRows(query))[0] ?? null,
    /** Resolves to the number of affected rows. */
    execute: async ({ name, text, values }) =>
      (await client.query({ name, text, values })).rowCount,
    /** Resolves to a SELECT's columns, as `{ name, dataTypeID }`, without reading a row. */
    describeColumns: async ({ text, values }) =>
      (
        await client.query({
          text: `SELECT * FROM (${text}) selected LIMIT 0`,
          values,
        })
      ).fields,
  };
};

/** `onCommit` receives the id of each committed transaction that wrote a row. */
export const createDatabase = (pool, { onCommit } = {}) => {
  const commitInserts = createGroupCommit(pool);

  const runWithClient = async (beginStatement, callback) => {
    const transactionClient = createTransactionClient(
      { pool, commitInserts },
      beginStatement,
    );
    const commitCallbacks = [];
    const transaction = {
      queueInsert: transactionClient.queueInsert,
      runTransaction: nestedCallback => nestedCallback(transaction),
      runAfterCommit: commitCallback => commitCallbacks.push(commitCallback),
      ...createExecutor(transactionClient),
    };
    let result;
    let transactionId;
    try {
      result = await callback(transaction);
      transactionId = await transactionClient.commit();
    } catch (error) {
      await transactionClient.rollBack();
      throw error;
    }
    if (transactionId) {
      onCommit?.(transactionId);
    }
    commitCallbacks.forEach(commitCallback => commitCallback());
    return result;
  };

  const runWithRetries = async (callback, attempt) => {
    try {
      return await runWithClient('BEGIN', callback);
    } catch (error) {
      if (
        error.code !== DEADLOCK_DETECTED ||
        attempt === MAX_TRANSACTION_ATTEMPTS
      ) {
        throw error;
      }
      return runWithRetries(callback, attempt + 1);
    }
  };

  return {
    ...createExecutor(pool),
    /** After a deadlock, `callback` runs again, so its other effects belong in `runAfterCommit`. */
    runTransaction: callback => runWithRetries(callback, 1),
    /** Every query in `callback` reads the same snapshot. */
    runSnapshot: callback =>
      runWithClient(
        'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
        callback,
      ),
  };
};

/** Calls `callback` with a copy of `context` whose `db` is a transaction. Nested calls share it. */
export const runInTransaction = (context, callback) =>
  context.db.runTransaction(db => callback({ ...context, db }));
