// Commits transactions that consist only of queued rows. Those that end in one turn of the event loop
// share a statement, and so its round trip, its triggers and its flush to disk.
import DataLoader from 'dataloader';
import memoize from 'lodash-es/memoize.js';
import { isConnectionError } from '../http/connectionErrors.js';
import { combineInserts, listWrittenFields } from './rows.js';

// One statement runs on one core, so a burst is spread over several connections.
const MAX_GROUP_SIZE = 8;

const describeColumns = inserts =>
  inserts
    .map(({ table, rows }) => `${table}(${listWrittenFields(rows[0])})`)
    .join();

/** Returns `commitInserts(inserts)`, which takes `[{ table, rows }]` and resolves to the transaction's id. */
export const createGroupCommit = pool => {
  // A single statement is a transaction without BEGIN and COMMIT.
  const runInserts = async inserts => {
    // pool.query would close the connection after any error, such as a replay's duplicate key.
    const client = await pool.connect();
    try {
      return (await client.query(combineInserts(inserts))).rows[0].id;
    } finally {
      client.release();
    }
  };

  const commitGroup = async transactions => {
    try {
      const transactionId = await runInserts(transactions.flat());
      return transactions.map(() => transactionId);
    } catch (error) {
      // After a lost connection, the group may have been committed.
      if (transactions.length === 1 || isConnectionError(error)) {
        throw error;
      }
      // DataLoader awaits each promise, so only the transaction that is at fault fails.
      return transactions.map(runInserts);
    }
  };

  const getLoader = memoize(
    () =>
      new DataLoader(commitGroup, {
        cache: false,
        batchScheduleFn: setImmediate,
        maxBatchSize: MAX_GROUP_SIZE,
      }),
    describeColumns,
  );
  return inserts => getLoader(inserts).load(inserts);
};
