// Runs a server inside a transaction that is rolled back, so every request meets the same records,
// sessions and rate limits, whatever the requests before it did.
import sql from 'sql-template-tag';

const ROLLBACK = Symbol('rollback');

const createSavepointDatabase = transaction => {
  const runInSavepoint = async callback => {
    await transaction.execute(sql`SAVEPOINT nested`);
    try {
      const result = await callback(transaction);
      // Checks deferred constraints, as a commit would, and defers them again.
      await transaction.execute(sql`SAVEPOINT checked`);
      await transaction.execute(sql`SET CONSTRAINTS ALL IMMEDIATE`);
      await transaction.execute(sql`ROLLBACK TO checked`);
      return result;
    } catch (error) {
      await transaction.execute(sql`ROLLBACK TO nested`);
      throw error;
    }
  };
  return {
    ...transaction,
    runTransaction: runInSavepoint,
    runSnapshot: runInSavepoint,
  };
};

/** Resolves to the result of `callback`. Calls must not overlap. */
export const runAndRollBack = async (services, callback) => {
  const { db } = services;
  let result;
  try {
    await db.runTransaction(async transaction => {
      services.db = createSavepointDatabase(transaction);
      result = await callback();
      throw ROLLBACK;
    });
  } catch (error) {
    if (error !== ROLLBACK) {
      throw error;
    }
  } finally {
    services.db = db;
  }
  return result;
};
