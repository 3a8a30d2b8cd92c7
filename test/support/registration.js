// Sign-up input, kept free of server imports so that Jest can load it.
import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'ridge-cap-flashing-42';

export const generateEmail = () => `${randomUUID()}@example.com`;

export const buildRegistration = overrides => ({
  name: 'Dana Reyes',
  companyName: 'Reyes Roofing',
  email: generateEmail(),
  password: TEST_PASSWORD,
  timeZone: 'America/Chicago',
  ...overrides,
});
