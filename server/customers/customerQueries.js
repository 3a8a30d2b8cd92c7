// The customer list, and the look-up behind duplicate warnings and suggested matches.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { CUSTOMER_SORT_KEYS, customerSchema } from '../../domain/customers.js';
import { textField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson, whereSearchMatches } from '../access/paging.js';
import { selectRecords } from '../access/records.js';
import leadCollection from '../leads/leadCollection.js';
import customerCollection from './customerCollection.js';

const MAX_MATCH_COUNT = 5;

const customerFilterSchema = object({
  q: textField('Search', { maxLength: 200 }),
});
const contactMatchSchema = customerSchema.pick(['phone', 'email']);

export const listCustomers = (context, query) => {
  const { q } = validateInput(customerFilterSchema, query);
  return listRecordPageAsJson(context, customerCollection, {
    query,
    sortKeys: CUSTOMER_SORT_KEYS,
    isAscending: true,
    conditions: [q && whereSearchMatches(q)],
  });
};

export const listContactMatches = async (context, query) => {
  const { phone, email } = validateInput(contactMatchSchema, query);
  const selection = {
    where: sql`t.phone = ${phone} OR t.email = ${email}`,
    orderBy: sql`t.created_at DESC, t.id`,
    limit: MAX_MATCH_COUNT,
  };
  return {
    leads: await selectRecords(context, leadCollection, selection),
    customers: await selectRecords(context, customerCollection, selection),
  };
};
