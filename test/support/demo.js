import { createApiClient } from '../../dev/server/apiClient.js';
import {
  DEMO_PASSWORD,
  DEMO_STAFF,
} from '../../dev/server/demo/demoCompany.js';
import { seedDemoData } from '../../dev/server/demo/seedDemoData.js';

/** Seeds the demo company if needed, and resolves to a signed-in account for a key of DEMO_STAFF. */
export const signInToDemo = async (server, staffKey = 'dana') => {
  await seedDemoData(server.app.services, server.url);
  const session = await createApiClient(server.url).post('/auth/sign-in', {
    email: DEMO_STAFF[staffKey].email,
    password: DEMO_PASSWORD,
  });
  return {
    ...session,
    password: DEMO_PASSWORD,
    api: createApiClient(server.url, session.token),
  };
};
