// Reads and checks the production settings.
import { fileURLToPath } from 'node:url';

const REQUIRED_VARIABLES = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
];

export const readConfig = environment => {
  const missingVariables = REQUIRED_VARIABLES.filter(
    name => !environment[name],
  );
  if (missingVariables.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingVariables.join(', ')}`,
    );
  }
  return {
    databaseUrl: environment.DATABASE_URL,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    host: environment.HOST ?? '127.0.0.1',
    port: Number(environment.PORT ?? 3000),
    webDirectory: fileURLToPath(new URL('../build/web', import.meta.url)),
  };
};
