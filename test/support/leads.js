import { generateEmail } from './registration.js';
import { listNotifications } from './notifications.js';

export const createLead = (account, overrides) =>
  account.api.post('/leads', {
    name: 'Theo Brandt',
    phone: '(512) 555-0142',
    email: generateEmail(),
    address: '92 Quarry Ridge Rd',
    ...overrides,
  });

export const createCustomer = (account, overrides) =>
  account.api.post('/customers', {
    name: 'Marisol Vega',
    phone: '(512) 555-0163',
    address: '418 Pecan Hollow Dr',
    ...overrides,
  });

export const listAllLeads = async account =>
  (await account.api.get('/leads?status=all')).items;

export const listLeadActivity = async (account, lead) =>
  (await account.api.get(`/leads/${lead.id}/activity`)).items;

export const listNotificationTitles = async account =>
  (await listNotifications(account)).map(notification => notification.title);
