// Deleting an account without the app, confirmed by a mailed code.
import { deletionByMailSchema, emailSchema } from '../../domain/accounts.js';
import { isLastOwner } from '../../domain/team.js';
import { validateInput } from '../../domain/validation.js';
import { selectRecords } from '../access/records.js';
import { findUserByEmail, scopeToUser } from '../auth/accounts.js';
import { checkCode, consumeCode, sendCode } from '../auth/mailedCodes.js';
import { checkTwoStepCode } from '../auth/twoStepCodes.js';
import { runInTransaction } from '../database/database.js';
import userCollection from '../team/userCollection.js';
import { formatPurgeDate } from './deletionMail.js';
import { startDeletion } from './deletionRequests.js';

/**
 * Resolves to `{ context, scope, purpose }`; the context has no user when there is nothing to delete.
 * The purpose names the scope, so a code deletes only what its mail described.
 */
const resolveDeletion = async (requestContext, email) => {
  const user = await findUserByEmail(requestContext, email);
  if (!user || user.deletionRequestedAt) {
    return { context: requestContext, purpose: 'account_deletion' };
  }
  const context = await scopeToUser(requestContext, user);
  const teamUsers = await selectRecords(context, userCollection);
  const scope = isLastOwner(user, teamUsers) ? 'company' : 'account';
  return { context, scope, purpose: `${scope}_deletion` };
};

export const sendDeletionCode = async (requestContext, input) => {
  const { email } = validateInput(emailSchema, input);
  const { context, scope, purpose } = await resolveDeletion(
    requestContext,
    email,
  );
  const warnings =
    scope === 'company'
      ? [
          `You are the only owner of ${context.company.name}, so this deletes the whole company: every team member’s account, lead, quote, job and photo.`,
        ]
      : [];
  await sendCode(context, { user: context.user, purpose, email, warnings });
};

export const confirmDeletionCode = async (requestContext, input) => {
  const { email, code, twoStepCode } = validateInput(
    deletionByMailSchema,
    input,
  );
  const {
    context: userContext,
    scope,
    purpose,
  } = await resolveDeletion(requestContext, email);
  const storedCode = await checkCode(userContext, {
    user: userContext.user,
    purpose,
    code,
  });
  await checkTwoStepCode(userContext, twoStepCode);
  return runInTransaction(userContext, async context => {
    await consumeCode(context, storedCode);
    const { purgeAt } = await startDeletion(context, scope);
    return { scope, purgeDate: formatPurgeDate(context.company, purgeAt) };
  });
};
