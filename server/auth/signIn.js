// Signing in. Only failures count against the limits, so a whole office can share one IP address.
import { signInSchema } from '../../domain/accounts.js';
import { validateInput } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import { lockRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { getLimit, limitFailures } from '../limits/limitPolicies.js';
import { findUserByEmail, scopeToUser, startSession } from './accounts.js';
import { verifySecret } from './passwords.js';
import { createAccountClosedError } from './sessions.js';
import { checkTwoStepCode } from './twoStepCodes.js';

const WRONG_CREDENTIALS_MESSAGE = 'That e-mail and password don’t match.';

const createWrongCredentialsError = () =>
  new HttpError(401, 'wrong_credentials', WRONG_CREDENTIALS_MESSAGE, {
    fields: { password: WRONG_CREDENTIALS_MESSAGE },
  });

export const listEmailSignInLimits = (context, email) => [
  getLimit(
    context,
    'signInFailuresPerEmailAndIp',
    `${email}:${context.clientIp}`,
  ),
  getLimit(context, 'signInFailuresPerEmail', email),
];

const checkCredentials = (context, email, password) => {
  const limits = [
    ...listEmailSignInLimits(context, email),
    getLimit(context, 'signInFailuresPerIp', context.clientIp),
  ];
  return limitFailures(context, limits, async () => {
    const user = await findUserByEmail(context, email);
    if (!(await verifySecret(user?.passwordHash, password))) {
      throw createWrongCredentialsError();
    }
    return user;
  });
};

export const signIn = async (requestContext, input) => {
  const { email, password, twoStepCode, deviceName } = validateInput(
    signInSchema,
    input,
  );
  const user = await checkCredentials(requestContext, email, password);
  const userContext = await scopeToUser(requestContext, user);
  await checkTwoStepCode(userContext, twoStepCode);

  return runInTransaction(userContext, async context => {
    // A deactivation or a password change that is in progress must not miss this session.
    const { active, passwordHash } = await lockRow(context, 'users', user.id);
    if (!active) {
      // userId lets a device whose token had already expired erase that user's unsent work.
      throw Object.assign(createAccountClosedError(), {
        details: { userId: user.id },
      });
    }
    if (passwordHash !== user.passwordHash) {
      throw createWrongCredentialsError();
    }
    return startSession(context, deviceName);
  });
};
