// Commits a write at most once per Idempotency-Key. The key is inserted in the write's own transaction,
// so a replay fails, on that insert at the latest, and is rolled back. Only then is the key looked up.
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import { queueRows } from '../database/rows.js';
import { isConnectionError } from './connectionErrors.js';

const MAX_KEY_LENGTH = 200;

const runAndStoreResponse = async (context, { key, requestLine }, runWrite) => {
  const { db, user, now } = context;
  const response = await runWrite(context);
  await queueRows(db, 'idempotency_keys', [
    {
      companyId: user.companyId,
      userId: user.id,
      key,
      requestLine,
      response,
      createdAt: now,
    },
  ]);
  return response;
};

const findStoredResponse = async ({ db, user }, { key, requestLine }) => {
  const stored = await db.queryRow(
    sql`SELECT request_line, response FROM idempotency_keys WHERE user_id = ${user.id} AND key = ${key}`,
  );
  if (stored && stored.requestLine !== requestLine) {
    throw new InputError({
      idempotencyKey: 'That Idempotency-Key was used for a different request.',
    });
  }
  return stored?.response;
};

/** Like runInTransaction. `request` is `{ key, requestLine }`. */
export const runIdempotently = async (context, request, runWrite) => {
  if (request.key.length > MAX_KEY_LENGTH) {
    throw new InputError({
      idempotencyKey: `Idempotency-Key can be up to ${MAX_KEY_LENGTH} characters.`,
    });
  }
  try {
    return await runInTransaction(context, transactionContext =>
      runAndStoreResponse(transactionContext, request, runWrite),
    );
  } catch (error) {
    const storedResponse =
      !isConnectionError(error) && (await findStoredResponse(context, request));
    if (!storedResponse) {
      throw error;
    }
    return storedResponse;
  }
};
