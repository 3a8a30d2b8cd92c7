// Changing the sign-in e-mail, confirmed by the password and by a code sent to the new address.
import { emailChangeSchema, mailedCodeSchema } from '../../domain/accounts.js';
import { validateInput } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import { updateRow } from '../database/rows.js';
import { queueSecurityNotice } from './accountMail.js';
import { reserveEmail } from './accounts.js';
import {
  checkCode,
  consumeCode,
  revokeCodes,
  sendCode,
} from './mailedCodes.js';
import { confirmIdentity } from './reauthentication.js';

const PURPOSE = 'email_change';
const EMAIL_TAKEN_MESSAGE = 'That e-mail already has an account.';

export const requestEmailChange = async (context, input) => {
  const { email, ...identity } = validateInput(emailChangeSchema, input);
  await confirmIdentity(context, identity);
  await reserveEmail(context, email, EMAIL_TAKEN_MESSAGE);
  await sendCode(context, { user: context.user, purpose: PURPOSE, email });
};

export const confirmEmailChange = async (requestContext, input) => {
  const { user } = requestContext;
  const { code } = validateInput(mailedCodeSchema, input);
  const storedCode = await checkCode(requestContext, {
    user,
    purpose: PURPOSE,
    code,
  });
  const { email } = storedCode;
  await runInTransaction(requestContext, async context => {
    await consumeCode(context, storedCode);
    await reserveEmail(context, email, EMAIL_TAKEN_MESSAGE);
    await updateRow(context, 'users', user.id, { email });
    // The remaining codes went to the old address, as the notice does.
    await revokeCodes(context, [user.id]);
    await queueSecurityNotice(
      context,
      'Your sign-in e-mail was changed',
      `Your Eavesline account now signs in with ${email}.`,
    );
  });
};
