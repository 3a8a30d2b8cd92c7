// One transaction on a pooled client, in as few round trips as possible. BEGIN and queued inserts are
// sent with the next statement, and the error of the first one that fails is thrown in its place.
import sql, { join, raw } from 'sql-template-tag';
import { prepareStatement } from './preparedStatements.js';
import { buildInsert } from './rows.js';

const SELECT_TRANSACTION_ID = prepareStatement(
  sql`SELECT pg_current_xact_id_if_assigned() AS id`,
);

// The SELECT runs before the inserts, so it has to assign the id.
const combineInserts = rowsByTable => {
  const inserts = [...rowsByTable].map(
    ([table, rows]) =>
      sql`${raw(`new_${table}`)} AS (${buildInsert(table, rows)})`,
  );
  return prepareStatement(
    sql`WITH ${join(inserts)} SELECT pg_current_xact_id() AS id`,
  );
};

export const createTransactionClient = (client, beginStatement) => {
  const queuedRowsByTable = new Map();
  let hasBegun = false;
  let firstError;

  // Later statements fail only because the transaction is aborted, which would hide a deadlock from its retry.
  const throwFirstError = error => {
    firstError ??= error;
    throw firstError;
  };

  /** Resolves to the results of `statements`. */
  const sendStatements = async statements => {
    const batch = [
      !hasBegun && beginStatement,
      queuedRowsByTable.size > 0 && combineInserts(queuedRowsByTable),
      ...statements,
    ].filter(Boolean);
    hasBegun = true;
    queuedRowsByTable.clear();
    const results = await Promise.all(
      batch.map(statement => client.query(statement).catch(throwFirstError)),
    );
    return results.slice(-statements.length);
  };

  return {
    query: async statement => (await sendStatements([statement]))[0],

    queueInsert: (table, rows) => {
      const queuedRows = queuedRowsByTable.get(table) ?? [];
      queuedRowsByTable.set(table, queuedRows.concat(rows));
    },

    /** Resolves to the transaction's id, or to null when it wrote nothing. */
    commit: async () => {
      // A single statement is a transaction without BEGIN and COMMIT.
      const isSingleStatement = !hasBegun && queuedRowsByTable.size > 0;
      const [{ rows }] = isSingleStatement
        ? [await client.query(combineInserts(queuedRowsByTable))]
        : await sendStatements([SELECT_TRANSACTION_ID, 'COMMIT']);
      return rows[0].id;
    },

    rollBack: async () => {
      if (hasBegun) {
        await client.query('ROLLBACK');
      }
    },
  };
};
