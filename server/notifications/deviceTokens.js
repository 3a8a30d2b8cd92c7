// The token that a device registered with its PushGateway. It is deleted with its session.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { enumField, textField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';

const deviceTokenSchema = object({
  token: textField('Token', { maxLength: 4096, required: true }),
  platform: enumField('Platform', ['android', 'ios', 'web'], {
    required: true,
  }),
});

export const saveDeviceToken = async (
  { db, company, user, sessionId },
  input,
) => {
  const { token, platform } = validateInput(deviceTokenSchema, input);
  await db.execute(sql`
    INSERT INTO device_tokens (session_id, company_id, user_id, token_secret, platform)
    VALUES (${sessionId}, ${company.id}, ${user.id}, ${token}, ${platform})
    ON CONFLICT (session_id) DO UPDATE SET token_secret = excluded.token_secret, platform = excluded.platform`);
  return { userId: user.id, token, platform };
};
