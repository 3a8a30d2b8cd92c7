// A company's two keys: the secret intake key, stored hashed, and the publishable form key.
import sql from 'sql-template-tag';
import { generateToken, hashToken } from '../auth/tokens.js';
import { updateRow } from '../database/rows.js';

const KEY_PATTERN = /^[\w-]{1,100}$/;

export const regenerateIntakeKey = async context => {
  const intakeKey = generateToken();
  await updateRow(context, 'companies', context.company.id, {
    intakeKeyHash: hashToken(intakeKey),
  });
  return { intakeKey };
};

export const regenerateFormKey = ({ db, company }) =>
  db.queryRow(
    sql`UPDATE companies SET form_key = DEFAULT WHERE id = ${company.id} RETURNING form_key`,
  );

/** Accepts either key. Resolves to null for an unknown key, and once the company has asked for deletion. */
export const findCompanyByKey = async ({ db }, key) =>
  typeof key === 'string' && KEY_PATTERN.test(key)
    ? db.queryRow(sql`
        SELECT * FROM companies
        WHERE (form_key = ${key} OR intake_key_hash = ${hashToken(key)}) AND deletion_requested_at IS NULL`)
    : null;
