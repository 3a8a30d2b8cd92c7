// Deletion requests. Access ends here, at once; purge.js removes the data later.
import sql from 'sql-template-tag';
import { isOwner } from '../../domain/access.js';
import {
  deletionRequestSchema,
  PURGE_DELAY_DAYS,
} from '../../domain/accounts.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { confirmIdentity } from '../auth/reauthentication.js';
import { runInTransaction } from '../database/database.js';
import { updateRow } from '../database/rows.js';
import { lockTeam, lockTeamAsOwner } from '../team/teamLock.js';
import {
  assertNotLastOwner,
  removeFromTeam,
  revokeAccess,
} from '../team/teamMembers.js';
import {
  queueAccountClosedMails,
  queueCompanyClosedMails,
} from './deletionMail.js';

const getPurgeInstant = ({ now }) =>
  addMilliseconds(now, PURGE_DELAY_DAYS * DAY_MS);

const closeCompany = async context => {
  const { db, company, now } = context;
  const teamUsers = await lockTeamAsOwner(context);
  await updateRow(context, 'companies', company.id, {
    deletionRequestedAt: now,
    intakeKeyHash: null,
  });
  await db.execute(sql`
    UPDATE users SET active = false, deletion_requested_at = ${now} WHERE company_id = ${company.id} AND active`);
  await revokeAccess(
    context,
    teamUsers.map(user => user.id),
  );
  await db.execute(
    sql`DELETE FROM outgoing_mails WHERE company_id = ${company.id}`,
  );
  await queueCompanyClosedMails(context, teamUsers, getPurgeInstant(context));
};

const closeAccount = async context => {
  const { db, company, user, now } = context;
  const teamUsers = await lockTeam(context);
  assertNotLastOwner(user, teamUsers);
  await updateRow(context, 'users', user.id, { deletionRequestedAt: now });
  await removeFromTeam(context, user);
  await db.execute(
    sql`DELETE FROM outgoing_mails WHERE company_id = ${company.id} AND content->>'to' = ${user.email}`,
  );
  await queueAccountClosedMails(context, teamUsers, getPurgeInstant(context));
};

/** `scope` is 'company' or 'account'. The caller has re-authenticated the context's user. */
export const startDeletion = async (context, scope) => {
  await runInTransaction(
    context,
    scope === 'company' ? closeCompany : closeAccount,
  );
  return { scope, purgeAt: getPurgeInstant(context) };
};

/** Without `scope`, an owner deletes the company and a member their own account. */
export const requestDeletion = async (context, input) => {
  const { scope, ...identity } = validateInput(deletionRequestSchema, input);
  await confirmIdentity(context, identity);
  return startDeletion(
    context,
    scope ?? (isOwner(context.user) ? 'company' : 'account'),
  );
};
