// What the calls that run before sign-in share: finding a user across companies, and starting a session.
import sql from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import companyCollection from '../company/companyCollection.js';
import { scopeToCompany } from '../context.js';
import { acquireLock } from '../database/rows.js';
import userCollection from '../team/userCollection.js';
import { createSession } from './sessions.js';

/** An e-mail has at most one active user. Without one, the newest that is not yet being deleted comes first. */
export const findUserByEmail = ({ db }, email) =>
  db.queryRow(sql`
    SELECT * FROM users WHERE email = ${email}
    ORDER BY active DESC, deletion_requested_at NULLS FIRST, created_at DESC LIMIT 1`);

/** Throws an InputError with `takenMessage` if an active user has `email`, and reserves it until commit. */
export const reserveEmail = async (context, email, takenMessage) => {
  await acquireLock(context.db, `email:${email}`);
  if ((await findUserByEmail(context, email))?.active) {
    throw new InputError({ email: takenMessage });
  }
};

export const scopeToUser = async (context, user) => ({
  ...(await scopeToCompany(context, user.companyId)),
  user,
});

/** Resolves to the response of a sign-in or a sign-up. */
export const startSession = async (context, deviceName) => ({
  ...(await createSession(context, deviceName)),
  user: await getRecord(context, userCollection, context.user.id),
  company: await getRecord(context, companyCollection, context.company.id),
});
