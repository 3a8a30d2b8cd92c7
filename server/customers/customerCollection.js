import sql from 'sql-template-tag';
import { whereCustomerVisible } from '../access/visibility.js';

export default {
  name: 'customers',
  table: 'customers',
  fields: [
    'id',
    'companyId',
    'name',
    'phone',
    'email',
    'address',
    'lat',
    'lng',
    'notes',
    'createdAt',
  ],
  whereVisible: whereCustomerVisible,
  accessFollows: {
    customers: customerIds => sql`t.id = ANY(${customerIds})`,
    leads: (leadIds, companyId) =>
      sql`t.id = ANY(ARRAY(SELECT customer_id FROM leads WHERE company_id = ${companyId} AND id = ANY(${leadIds})))`,
  },
  defineWorkingSet: () => ({ orderBy: sql`t.created_at DESC`, limit: 2000 }),
};
