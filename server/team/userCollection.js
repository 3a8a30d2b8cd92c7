import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'users',
  table: 'users',
  fields: [
    'id',
    'companyId',
    'name',
    'email',
    'phone',
    'role',
    'active',
    'pushEnabled',
    'notifyLeadMinutes',
    'deletionRequestedAt',
  ],
  whereVisible: () => ALL_ROWS,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
