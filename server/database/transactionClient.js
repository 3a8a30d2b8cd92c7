// One transaction, in as few round trips as possible. It takes a connection for its first statement. BEGIN and
// queued inserts are sent with the next statement, and the error of the first one that fails is thrown in its place.
import sql from 'sql-template-tag';
import { prepareStatement } from './preparedStatements.js';
import { combineInserts } from './rows.js';

const SELECT_TRANSACTION_ID = prepareStatement(
  sql`SELECT pg_current_xact_id_if_assigned() AS id`,
);

/** `commitInserts` comes from createGroupCommit. End the transaction with `commit`, or `rollBack` after any error. */
export const createTransactionClient = (
  { pool, commitInserts },
  beginStatement,
) => {
  const queuedInserts = [];
  let clientPromise;
  let hasEnded = false;
  let firstError;

  // Later statements fail only because the transaction is aborted, which would hide a deadlock from its retry.
  const throwFirstError = error => {
    firstError ??= error;
    throw firstError;
  };

  /** Resolves to the results of `statements`. */
  const sendStatements = async statements => {
    if (hasEnded) {
      throw new Error('The transaction has already ended');
    }
    const batch = [
      !clientPromise && beginStatement,
      queuedInserts.length > 0 && combineInserts(queuedInserts.splice(0)),
      ...statements,
    ].filter(Boolean);
    clientPromise ??= pool.connect();
    const client = await clientPromise;
    const results = await Promise.all(
      batch.map(statement => client.query(statement).catch(throwFirstError)),
    );
    return results.slice(-statements.length);
  };

  return {
    query: async statement => (await sendStatements([statement]))[0],

    queueInsert: (table, rows) => {
      queuedInserts.push({ table, rows });
    },

    /** Resolves to the transaction's id, or to null when it wrote nothing. */
    commit: async () => {
      if (!clientPromise) {
        hasEnded = true;
        return queuedInserts.length > 0 ? commitInserts(queuedInserts) : null;
      }
      const [{ rows }] = await sendStatements([
        SELECT_TRANSACTION_ID,
        'COMMIT',
      ]);
      hasEnded = true;
      (await clientPromise).release();
      return rows[0].id;
    },

    rollBack: async () => {
      hasEnded = true;
      const client = await clientPromise?.catch(() => null);
      await client?.query('ROLLBACK').then(
        () => client.release(),
        connectionError => client.release(connectionError),
      );
    },
  };
};
