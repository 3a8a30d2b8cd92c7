// A customer's input rules and list order, and how contacts match one another.
import pickBy from 'lodash-es/pickBy.js';
import { object } from 'yup';
import { contactFields, notesField } from './leads.js';
import {
  buildSearchText,
  matchesSearchTerms,
  parseSearchTerms,
} from './search.js';

const SORT_NAME_LENGTH = 40;
// The address is left out: one customer can own several roofs.
const PERSONAL_FIELDS = ['name', 'phone', 'email'];

export const customerSchema = object({ ...contactFields, notes: notesField });

/** Sort keys of the customer list, all ascending. */
export const CUSTOMER_SORT_KEYS = ['sortName', 'id'];

/** Mirrors the generated column customers.sort_name. */
export const buildSortName = customer =>
  buildSearchText(customer).slice(0, SORT_NAME_LENGTH);

export const createCustomerPredicate = q => {
  const terms = parseSearchTerms(q);
  return customer => matchesSearchTerms(customer, terms);
};

/** Blank values never match. */
export const sharesPhoneOrEmail = (contact, { phone, email }) =>
  Boolean(
    (phone && contact.phone === phone) || (email && contact.email === email),
  );

/** Returns the part of `changes` to `edited` that also corrects `linked`, which held the same value or none. */
export const pickSharedCorrections = (edited, changes, linked) =>
  pickBy(
    changes,
    (value, field) =>
      PERSONAL_FIELDS.includes(field) &&
      (!linked[field] || linked[field] === edited[field]) &&
      linked[field] !== value,
  );
