// Runs a write at most once per Idempotency-Key, inside the write's own transaction.
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { prepareStatement } from '../database/preparedStatements.js';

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
  const upsertKey = responseText => sql`
    INSERT INTO idempotency_keys AS stored (company_id, user_id, key, request_line, response, created_at)
    VALUES (${user.companyId}, ${user.id}, ${key}, ${requestLine}, ${responseText}, ${now})
    ON CONFLICT (user_id, key) DO UPDATE SET response = coalesce(stored.response, excluded.response)`;
  // A concurrent replay blocks here until the first request commits or rolls back.
  const stored = await db.queryRow(
    prepareStatement(sql`${upsertKey(null)} RETURNING request_line, response`),
  );
  if (stored.requestLine !== requestLine) {
    throw new InputError({
      idempotencyKey: 'That Idempotency-Key was used for a different request.',
    });
  }
  if (stored.response !== null) {
    return stored.response;
  }
  const response = await runWrite();
  await db.execute(prepareStatement(upsertKey(JSON.stringify(response))));
  return response;
};
