// Invites. A link works once, and sending the invite again replaces it.
import sql from 'sql-template-tag';
import { emailSchema } from '../../domain/accounts.js';
import { INVITE_LIFETIME_DAYS } from '../../domain/team.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { HttpError } from '../http/errors.js';
import { consumeLimit } from '../limits/limitPolicies.js';
import { queueMail } from '../mail/queueMail.js';
import inviteCollection from './inviteCollection.js';
import { acquireTeamLock, lockTeamAsOwner } from './teamLock.js';

const createInviteUnavailableError = () =>
  new HttpError(
    404,
    'not_found',
    'This invite has expired, was replaced or was already used. Ask for a new one.',
  );

const assertNotOnTeam = (teamUsers, email) => {
  const user = teamUsers.find(
    teamUser => teamUser.email === email && !teamUser.deletionRequestedAt,
  );
  if (user) {
    throw new InputError({
      email: user.active
        ? `${user.name} is already on the team.`
        : `${user.name} is deactivated. Reactivate them from the team list.`,
    });
  }
};

const queueInviteMail = (context, email, url) => {
  const { user, company } = context;
  return queueMail(context, {
    to: email,
    replyTo: user.email,
    subject: `Join ${company.name} on Eavesline`,
    paragraphs: [
      `${user.name} invited you to the ${company.name} team on Eavesline, where you’ll find your schedule, leads and jobs.`,
      `The link works for ${INVITE_LIFETIME_DAYS} days.`,
    ],
    action: { label: 'Join the team', url },
  });
};

/** Resolves to the invite with its `url`, which is not stored. */
export const sendInvite = async (context, input) => {
  const { db, company, user, config, now } = context;
  const { email } = validateInput(emailSchema, input);
  assertNotOnTeam(await lockTeamAsOwner(context), email);
  await consumeLimit(context, 'invitesPerCompany', company.id);
  const token = generateToken();
  const expiresAt = addMilliseconds(now, INVITE_LIFETIME_DAYS * DAY_MS);
  const { id } = await db.queryRow(sql`
    INSERT INTO invites (company_id, email, token_hash, invited_by_id, sent_at, expires_at)
    VALUES (${company.id}, ${email}, ${hashToken(token)}, ${user.id}, ${now}, ${expiresAt})
    ON CONFLICT (company_id, email) DO UPDATE SET token_hash = excluded.token_hash,
      invited_by_id = excluded.invited_by_id, sent_at = excluded.sent_at, expires_at = excluded.expires_at
    RETURNING id`);
  const url = `${config.publicUrl}/join/${token}`;
  await queueInviteMail(context, email, url);
  return { ...(await getRecord(context, inviteCollection, id)), url };
};

export const resendInvite = async (context, inviteId) =>
  sendInvite(context, await getRecord(context, inviteCollection, inviteId));

export const revokeInvite = async (context, inviteId) => {
  const { id, companyId } = await getRecord(
    context,
    inviteCollection,
    inviteId,
  );
  await context.db.execute(
    sql`DELETE FROM invites WHERE company_id = ${companyId} AND id = ${id}`,
  );
};

/** Senders have seen their links, so the links must not outlast their ownership. */
export const revokeInvitesSentBy = ({ db, company }, userIds) =>
  db.execute(
    sql`DELETE FROM invites WHERE company_id = ${company.id} AND invited_by_id = ANY(${userIds})`,
  );

/** Resolves to `{ companyId, companyName, inviterName, email }`, and leaves the invite usable. */
export const getInviteByToken = async ({ db, now }, token) => {
  const invite = await db.queryRow(sql`
    SELECT invites.company_id, companies.name AS company_name, users.name AS inviter_name, invites.email
    FROM invites
    JOIN companies ON companies.id = invites.company_id
    JOIN users ON users.id = invites.invited_by_id
    WHERE invites.token_hash = ${hashToken(token)} AND invites.expires_at > ${now}`);
  if (!invite) {
    throw createInviteUnavailableError();
  }
  return invite;
};

export const consumeInvite = async (context, companyId, token) => {
  await acquireTeamLock(context, companyId);
  const deletedCount = await context.db.execute(
    sql`DELETE FROM invites WHERE token_hash = ${hashToken(token)}`,
  );
  if (deletedCount === 0) {
    throw createInviteUnavailableError();
  }
};
