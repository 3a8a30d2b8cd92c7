// Signing up and signing in.
import { hash, verify } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { signInSchema, signUpSchema } from '../../domain/accounts.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import companyCollection from '../company/companyCollection.js';
import { scopeToCompany } from '../context.js';
import { acquireLock, insertRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import userCollection from '../team/userCollection.js';
import { createSession } from './sessions.js';
import { generateToken } from './tokens.js';

// Verified when the e-mail is unknown, so that response time does not reveal which accounts exist.
const decoyPasswordHash = await hash(generateToken());

const findUserByEmail = (db, email) =>
  db.queryRow(sql`SELECT * FROM users WHERE email = ${email}`);

const startSession = async context => ({
  token: await createSession(context, context.user),
  user: await getRecord(context, userCollection, context.user.id),
  company: await getRecord(context, companyCollection, context.company.id),
});

export const signUp = async (context, input) => {
  const { db, now } = context;
  const { name, email, password, companyName, timeZone } = validateInput(
    signUpSchema,
    input,
  );
  const passwordHash = await hash(password);
  await acquireLock(db, `email:${email}`);
  if (await findUserByEmail(db, email)) {
    throw new InputError({
      email: 'That e-mail already has an account. Sign in instead.',
    });
  }
  const company = await insertRow(db, 'companies', {
    name: companyName,
    timeZone,
    createdAt: now,
  });
  const user = await insertRow(db, 'users', {
    companyId: company.id,
    name,
    email,
    passwordHash,
    role: 'owner',
    createdAt: now,
  });
  return startSession({ ...context, user, company });
};

export const signIn = async (context, input) => {
  const { email, password } = validateInput(signInSchema, input);
  const user = await findUserByEmail(context.db, email);
  if (!(await verify(user?.passwordHash ?? decoyPasswordHash, password))) {
    throw new HttpError(
      401,
      'wrong_credentials',
      'That e-mail and password don’t match.',
    );
  }
  const companyContext = await scopeToCompany(context, user.companyId);
  if (!user.active || companyContext.company.deletionRequestedAt) {
    throw new HttpError(
      401,
      'account_closed',
      'This account is no longer active.',
    );
  }
  return startSession({ ...companyContext, user });
};
