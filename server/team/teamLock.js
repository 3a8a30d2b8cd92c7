// Serializes changes to a company's staff, so that two at once cannot leave it without an owner.
import { isOwner } from '../../domain/access.js';
import { selectRecords } from '../access/records.js';
import { acquireLock } from '../database/rows.js';
import { createOwnerOnlyError } from '../http/errors.js';
import userCollection from './userCollection.js';

export const acquireTeamLock = ({ db }, companyId) =>
  acquireLock(db, `team:${companyId}`);

/** Resolves to the company's users as they are under the lock. */
export const lockTeam = async context => {
  await acquireTeamLock(context, context.company.id);
  return selectRecords(context, userCollection);
};

/** Also refuses a caller who stopped being an owner while waiting for the lock. */
export const lockTeamAsOwner = async context => {
  const teamUsers = await lockTeam(context);
  const caller = teamUsers.find(user => user.id === context.user.id);
  if (!caller.active || !isOwner(caller)) {
    throw createOwnerOnlyError();
  }
  return teamUsers;
};
