// Changing a role, deactivating and reactivating.
import {
  deactivationSchema,
  isLastOwner,
  roleSchema,
} from '../../domain/team.js';
import { validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { reserveEmail } from '../auth/accounts.js';
import { revokeCodes } from '../auth/mailedCodes.js';
import { revokeUserSessions } from '../auth/signedInDevices.js';
import { revokeCalendarFeeds } from '../calendar/calendarFeeds.js';
import { updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { blockAssignments } from './assigneeLock.js';
import { revokeInvitesSentBy } from './invites.js';
import { handOverOpenWork } from './openWork.js';
import { lockTeamAsOwner } from './teamLock.js';
import userCollection from './userCollection.js';
import { getActiveUser, listOwnerIds } from './userQueries.js';

export const assertNotLastOwner = (user, teamUsers) => {
  if (isLastOwner(user, teamUsers)) {
    throw new HttpError(
      409,
      'last_owner',
      'A company needs an owner. Make someone else an owner first.',
    );
  }
};

export const revokeAccess = async (context, userIds) => {
  await revokeUserSessions(context, userIds);
  await revokeCodes(context, userIds);
  await revokeCalendarFeeds(context, userIds);
  await revokeInvitesSentBy(context, userIds);
};

/** The caller holds the team lock. Without `successorId`, the longest-standing owner takes the open work. */
export const removeFromTeam = async (context, user, successorId) => {
  await blockAssignments(context, user.id);
  await updateRow(context, 'users', user.id, { active: false });
  await revokeAccess(context, [user.id]);
  const [firstOwnerId] = await listOwnerIds(context);
  const successor = await getActiveUser(
    context,
    successorId ?? firstOwnerId,
    'successorId',
  );
  await handOverOpenWork(context, user, successor);
};

export const changeRole = async (context, userId, input) => {
  const teamUsers = await lockTeamAsOwner(context);
  const user = await getRecord(context, userCollection, userId);
  const { role } = validateInput(roleSchema, input);
  if (role !== 'owner') {
    assertNotLastOwner(user, teamUsers);
    await revokeInvitesSentBy(context, [user.id]);
  }
  await updateRow(context, 'users', user.id, { role });
  return { ...user, role };
};

export const deactivateUser = async (context, userId, input) => {
  const teamUsers = await lockTeamAsOwner(context);
  const user = await getRecord(context, userCollection, userId);
  const { successorId } = validateInput(deactivationSchema, input);
  assertNotLastOwner(user, teamUsers);
  await removeFromTeam(context, user, successorId);
  return { ...user, active: false };
};

export const reactivateUser = async (context, userId) => {
  await lockTeamAsOwner(context);
  const user = await getRecord(context, userCollection, userId);
  if (user.deletionRequestedAt) {
    throw new HttpError(
      409,
      'account_deleted',
      'They deleted their account. Send them a new invite.',
    );
  }
  if (!user.active) {
    await reserveEmail(
      context,
      user.email,
      `${user.email} now belongs to another account. Invite them with a different e-mail.`,
    );
    await updateRow(context, 'users', user.id, { active: true });
  }
  return { ...user, active: true };
};
