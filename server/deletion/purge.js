// Erases a deleted company's rows, or a deleted member's personal details.
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import sql from 'sql-template-tag';
import { FORMER_MEMBER_NAME } from '../../domain/team.js';
import { recordPurgedTokens } from '../auth/purgedTokens.js';
import {
  listCompanyTables,
  listPersonalColumns,
  quoteIdentifier,
} from '../company/companyTables.js';
import { queuePurgedMail } from './deletionMail.js';

const STAFFING_ACTIVITY_KINDS = ['assigned', 'crew_changed'];

export const purgeCompany = async (context, company) => {
  const { db } = context;
  const owners = await db.queryRows(sql`
    SELECT users.email FROM users JOIN companies USING (company_id, deletion_requested_at)
    WHERE company_id = ${company.id} AND users.role = 'owner'`);
  await recordPurgedTokens(context, sql`company_id = ${company.id}`);
  // Rows refer to each other in cycles, so foreign keys are checked once all of them are gone.
  await db.execute(sql`SET CONSTRAINTS ALL DEFERRED`);
  await db.execute(sql`DELETE FROM companies WHERE id = ${company.id}`);
  // Reaches the tables with no cascade, such as the change log that the deletes above just wrote to.
  for (const table of await listCompanyTables(context)) {
    await db.execute(
      sql`DELETE FROM ${quoteIdentifier(table.name)} WHERE company_id = ${company.id}`,
    );
  }
  for (const owner of owners) {
    await queuePurgedMail(
      context,
      owner.email,
      `all accounts, records and photos of ${company.name}`,
    );
  }
};

const formatDetailValue = value => `"value": ${JSON.stringify(value)}`;

/** Matches only where the app wrote a colleague's name, because a name such as Mark is also a word. */
const redactTimelines = async ({ db }, user) => {
  const namePattern = `(?<= to |: |, )${escapeRegExp(user.name)}(?=$|, )`;
  await db.execute(sql`
    UPDATE activities SET summary = regexp_replace(summary, ${namePattern}, ${FORMER_MEMBER_NAME}, 'g')
    WHERE company_id = ${user.companyId} AND kind = ANY(${STAFFING_ACTIVITY_KINDS}) AND summary ~ ${namePattern}`);
  await db.execute(sql`
    UPDATE activities
    SET details = replace(details::text, ${formatDetailValue(user.name)}, ${formatDetailValue(FORMER_MEMBER_NAME)})::jsonb
    WHERE company_id = ${user.companyId} AND actor_id IS NOT NULL AND details @> ${JSON.stringify([{ value: user.name }])}`);
};

export const purgeUser = async (context, user) => {
  const { db } = context;
  await recordPurgedTokens(context, sql`user_id = ${user.id}`);
  for (const { tableName, columnName } of await listPersonalColumns(context)) {
    await db.execute(sql`
      DELETE FROM ${quoteIdentifier(tableName)}
      WHERE company_id = ${user.companyId} AND ${quoteIdentifier(columnName)} = ${user.id}`);
  }
  await db.execute(sql`
    DELETE FROM notifications
    WHERE company_id = ${user.companyId} AND created_at <= ${user.deletionRequestedAt}
      AND strpos(title || ' ' || body, ${user.name}) > 0`);
  await redactTimelines(context, user);
  await db.execute(sql`
    UPDATE users SET name = ${FORMER_MEMBER_NAME}, email = NULL, phone = NULL, password_hash = NULL
    WHERE id = ${user.id}`);
  await queuePurgedMail(
    context,
    user.email,
    'your account and personal details',
  );
};
