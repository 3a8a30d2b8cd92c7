// The signed-in user's own name and phone.
import { profileSchema } from '../../domain/accounts.js';
import { validatePatch } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import userCollection from '../team/userCollection.js';

export const getProfile = context =>
  getRecord(context, userCollection, context.user.id);

export const updateProfile = async (context, input) => {
  const user = await getProfile(context);
  const changes = validatePatch(profileSchema, user, input);
  await updateRow(context, 'users', user.id, changes);
  return { ...user, ...changes };
};
