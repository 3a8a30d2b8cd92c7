// Runs a write at most once per Idempotency-Key, inside the write's own transaction.
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';

const MAX_KEY_LENGTH = 200;

export const runIdempotently = async (
  { db, user, now },
  { key, requestLine },
  runWrite,
) => {
  if (key.length > MAX_KEY_LENGTH) {
    throw new InputError({
      idempotencyKey: `Idempotency-Key can be up to ${MAX_KEY_LENGTH} characters.`,
    });
  }
  const whereKey = sql`user_id = ${user.id} AND key = ${key}`;
  // A concurrent replay blocks on this insert until the first request commits or rolls back.
  const insertedCount = await db.execute(sql`
    INSERT INTO idempotency_keys (company_id, user_id, key, request_line, created_at)
    VALUES (${user.companyId}, ${user.id}, ${key}, ${requestLine}, ${now})
    ON CONFLICT DO NOTHING`);
  if (insertedCount === 0) {
    const stored = await db.queryRow(
      sql`SELECT request_line, response FROM idempotency_keys WHERE ${whereKey}`,
    );
    if (stored.requestLine !== requestLine) {
      throw new InputError({
        idempotencyKey:
          'That Idempotency-Key was used for a different request.',
      });
    }
    return stored.response;
  }
  const response = await runWrite();
  await db.execute(
    sql`UPDATE idempotency_keys SET response = ${JSON.stringify(response)} WHERE ${whereKey}`,
  );
  return response;
};
