// Look-ups of the company's staff.
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { findRecord, selectRecords } from '../access/records.js';
import userCollection from './userCollection.js';

/** Throws an InputError on `fieldName` unless `userId` is an active user of the company. */
export const getActiveUser = async (context, userId, fieldName) => {
  // A deactivation waits for this lock, so its hand-over includes the work that the caller assigns.
  await context.db.execute(
    sql`SELECT FROM users WHERE company_id = ${context.company.id} AND id = ${userId} FOR SHARE`,
  );
  const user = await findRecord(context, userCollection, userId);
  if (!user?.active) {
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
