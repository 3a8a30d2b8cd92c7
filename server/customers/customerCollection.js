import sql from 'sql-template-tag';
import {
  whereAmongViewers,
  whereCustomerVisible,
} from '../access/visibility.js';
import { selectWorkingSetLeadIds } from '../leads/leadWorkingSet.js';

const NEWEST_CUSTOMER_COUNT = 1000;

const selectCustomerIdsOfLeads = (leadIds, companyId) =>
  sql`ARRAY(SELECT customer_id FROM leads WHERE company_id = ${companyId} AND id = ANY(${leadIds}))`;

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
    'sortName',
    'createdAt',
  ],
  whereVisible: viewer =>
    sql`${whereAmongViewers(viewer)} AND ${whereCustomerVisible(viewer)}`,
  accessFollows: {
    customers: customerIds => sql`t.id = ANY(${customerIds})`,
    leads: (leadIds, companyId) =>
      sql`t.id = ANY(${selectCustomerIdsOfLeads(leadIds, companyId)})`,
  },
  defineWorkingSet: context => ({
    where: sql`t.id = ANY(
      ${selectCustomerIdsOfLeads(selectWorkingSetLeadIds(context), context.company.id)}
      || ARRAY(
        SELECT id FROM customers WHERE company_id = ${context.company.id}
        ORDER BY created_at DESC LIMIT ${NEWEST_CUSTOMER_COUNT}))`,
  }),
};
