// Signing up, with a new company or by an invite.
import { joinSchema, signUpSchema } from '../../domain/accounts.js';
import { validateInput } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import { insertRow } from '../database/rows.js';
import { consumeLimit } from '../limits/limitPolicies.js';
import { consumeInvite, getInviteByToken } from '../team/invites.js';
import { reserveEmail, scopeToUser, startSession } from './accounts.js';
import { hashNewPassword } from './passwords.js';

const createUser = async (context, fields, deviceName) => {
  const user = await insertRow(context.db, 'users', {
    ...fields,
    createdAt: context.now,
  });
  return startSession(await scopeToUser(context, user), deviceName);
};

const createCompany = async (requestContext, input) => {
  const { name, email, password, companyName, timeZone, deviceName } =
    validateInput(signUpSchema, input);
  await consumeLimit(requestContext, 'signUpsPerIp', requestContext.clientIp);
  const passwordHash = await hashNewPassword(password, {
    email,
    fieldName: 'password',
  });
  return runInTransaction(requestContext, async context => {
    await reserveEmail(
      context,
      email,
      'That e-mail already has an account. Sign in instead.',
    );
    const company = await insertRow(context.db, 'companies', {
      name: companyName,
      timeZone,
      createdAt: context.now,
    });
    return createUser(
      context,
      { companyId: company.id, role: 'owner', name, email, passwordHash },
      deviceName,
    );
  });
};

const joinCompany = async (requestContext, input) => {
  const { inviteToken, name, password, deviceName } = validateInput(
    joinSchema,
    input,
  );
  const { email, companyId } = await getInviteByToken(
    requestContext,
    inviteToken,
  );
  const passwordHash = await hashNewPassword(password, {
    email,
    fieldName: 'password',
  });
  return runInTransaction(requestContext, async context => {
    await consumeInvite(context, companyId, inviteToken);
    await reserveEmail(
      context,
      email,
      'This e-mail has an account with another company. Delete that account in its Settings, or ask for an invite to a different e-mail.',
    );
    return createUser(
      context,
      { companyId, role: 'member', name, email, passwordHash },
      deviceName,
    );
  });
};

export const signUp = (context, input) =>
  input.inviteToken
    ? joinCompany(context, input)
    : createCompany(context, input);
