// Look-ups of the company's staff.
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { findRecord, selectRecords } from '../access/records.js';
import { tryLockAssignee } from './assigneeLock.js';
import userCollection from './userCollection.js';

/**
 * Resolves to null unless `userId` is an active user of the company. A deactivation waits for the
 * caller's transaction, so its hand-over includes the work that the caller assigns.
 */
export const findActiveUser = async (context, userId) => {
  const [isLocked, user] = await Promise.all([
    tryLockAssignee(context, userId),
    findRecord(context, userCollection, userId),
  ]);
  return isLocked && user?.active ? user : null;
};

/** Like findActiveUser, and throws an InputError on `fieldName` in place of null. */
export const getActiveUser = async (context, userId, fieldName) => {
  const user = await findActiveUser(context, userId);
  if (!user) {
    throw new InputError({ [fieldName]: 'Choose someone who is on the team.' });
  }
  return user;
};

/** Longest-standing owner first. */
export const listOwnerIds = async context => {
  const owners = await selectRecords(context, userCollection, {
    where: sql`t.role = 'owner' AND t.active`,
    orderBy: sql`t.created_at`,
  });
  return owners.map(owner => owner.id);
};
