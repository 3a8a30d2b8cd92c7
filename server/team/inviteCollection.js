import { ALL_ROWS, whereOwner } from '../access/visibility.js';

export default {
  name: 'invites',
  table: 'invites',
  fields: ['id', 'companyId', 'email', 'invitedById', 'sentAt', 'expiresAt'],
  whereVisible: whereOwner,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
