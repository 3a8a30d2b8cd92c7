import { generateEmail } from './accounts.js';

export const createLead = (account, overrides) =>
  account.api.post('/leads', {
    name: 'Theo Brandt',
    phone: '(512) 555-0142',
    email: generateEmail(),
    address: '92 Quarry Ridge Rd',
    ...overrides,
  });
