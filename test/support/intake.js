// Posts website requests.
import { createApiClient } from '../../dev/server/apiClient.js';

/** Scores 75. */
export const EMERGENCY_REQUEST = {
  name: 'Ines Carvalho',
  phone: '(512) 555-0177',
  email: 'ines@example.com',
  address: '2210 Mesa Verde Dr, Austin',
  issue: 'Water is coming through the kitchen ceiling since last night’s hail.',
  urgency: 'emergency',
  stormDamage: 'yes',
};

/** Makes an intake key and resolves to `postRequest(body, headers)`, which resolves to `{ status, headers, body }`. */
export const connectWebsite = async (server, owner) => {
  const { intakeKey } = await owner.api.post('/company/intake-key');
  return (body = EMERGENCY_REQUEST, headers) =>
    createApiClient(server.url).request('POST', '/intake', body, {
      'x-intake-key': intakeKey,
      ...headers,
    });
};

export const getEstimateFormUrl = async (server, owner) => {
  const { formKey } = await owner.api.get('/company/website');
  return `${server.url}/estimate/${formKey}`;
};
