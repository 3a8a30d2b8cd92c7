// Changing a known password, and resetting a forgotten one.
import {
  emailSchema,
  passwordChangeSchema,
  passwordResetSchema,
} from '../../domain/accounts.js';
import { validateInput } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import { updateRow } from '../database/rows.js';
import { resetRateLimit } from '../limits/rateLimit.js';
import { queueSecurityNotice } from './accountMail.js';
import { findUserByEmail, scopeToUser } from './accounts.js';
import {
  checkCode,
  consumeCode,
  revokeCodes,
  sendCode,
} from './mailedCodes.js';
import { assertStrongPassword, hashNewPassword } from './passwords.js';
import { confirmIdentity } from './reauthentication.js';
import { endOtherSessions } from './signedInDevices.js';
import { listEmailSignInLimits } from './signIn.js';

const PURPOSE = 'password_reset';

const savePassword = async (context, passwordHash) => {
  await updateRow(context, 'users', context.user.id, { passwordHash });
  await revokeCodes(context, [context.user.id]);
  await endOtherSessions(context);
  await queueSecurityNotice(
    context,
    'Your password was changed',
    'The password of your Eavesline account was changed, and your other devices were signed out.',
  );
};

export const changePassword = async (requestContext, input) => {
  const { newPassword, ...identity } = validateInput(
    passwordChangeSchema,
    input,
  );
  const passwordOptions = {
    email: requestContext.user.email,
    fieldName: 'newPassword',
  };
  // Checked first, because confirmIdentity uses up the two-step code, which may be a recovery code.
  assertStrongPassword(newPassword, passwordOptions);
  await confirmIdentity(requestContext, identity);
  const passwordHash = await hashNewPassword(newPassword, passwordOptions);
  await runInTransaction(requestContext, context =>
    savePassword(context, passwordHash),
  );
};

/** The response is the same whether or not the e-mail has an account. */
export const requestPasswordReset = async (context, input) => {
  const { email } = validateInput(emailSchema, input);
  const user = await findUserByEmail(context, email);
  await sendCode(context, {
    user: user?.active ? user : null,
    purpose: PURPOSE,
    email,
  });
};

/** Starts no session, so a reset cannot bypass two-step sign-in. */
export const resetPassword = async (requestContext, input) => {
  const { email, code, newPassword } = validateInput(
    passwordResetSchema,
    input,
  );
  const user = await findUserByEmail(requestContext, email);
  const storedCode = await checkCode(requestContext, {
    user,
    purpose: PURPOSE,
    code,
  });
  const passwordHash = await hashNewPassword(newPassword, {
    email,
    fieldName: 'newPassword',
  });
  await runInTransaction(
    await scopeToUser(requestContext, user),
    async context => {
      await consumeCode(context, storedCode);
      await savePassword(context, passwordHash);
      for (const limit of listEmailSignInLimits(context, email)) {
        await resetRateLimit(context, limit);
      }
    },
  );
};
