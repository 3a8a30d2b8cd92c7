// Finds the rows of an import whose contact is already a lead or a customer.
import compact from 'lodash-es/compact.js';
import uniq from 'lodash-es/uniq.js';
import sql, { raw } from 'sql-template-tag';
import { buildSearchText } from '../../domain/search.js';
import { createContactIndex, identifyContact } from './contactIndex.js';

// A search text starts with the name and the address.
const SEARCH_PREFIX = sql`left(search_text, 80) COLLATE "C"`;

// One index probe for each key, whatever the statistics say: an import multiplies a company's size.
// The subquery hides which company it is, and ORDER BY keeps the planner from using another join.
const selectByKeys = (
  { companyId, kind },
  keys,
  indexedExpression,
  condition,
) => sql`
  SELECT matches.* FROM unnest(${uniq(compact(keys))}::text[]) AS key, LATERAL (
    SELECT name, phone, email, address FROM ${raw(kind)}
    WHERE company_id = (SELECT ${companyId}::uuid) AND ${condition} ORDER BY ${indexedExpression}
  ) matches`;

const selectSameAddress = (scope, contacts) =>
  selectByKeys(
    scope,
    contacts.map(
      ({ name, address }) => address && buildSearchText({ name, address }),
    ),
    SEARCH_PREFIX,
    // Any further word follows a space, which sorts just before '!'.
    sql`${SEARCH_PREFIX} BETWEEN left(key, 80) AND left(key, 80) || '!' AND starts_with(search_text, key)`,
  );

// A shared phone or e-mail decides only for a row that has no address.
const selectSameChannel = (scope, contacts, field) =>
  selectByKeys(
    scope,
    contacts.filter(contact => !contact.address).map(contact => contact[field]),
    raw(field),
    sql`${raw(field)} = key`,
  );

/** Returns `rows` with a problem set on each one whose contact is already among the company's `kind`. */
export const markExistingContacts = async ({ db, company }, kind, rows) => {
  const scope = { companyId: company.id, kind };
  const contacts = rows.filter(row => !row.problem).map(row => row.contact);
  const candidates = await db.queryRows(sql`
    ${selectSameAddress(scope, contacts)}
    UNION ALL ${selectSameChannel(scope, contacts, 'phone')}
    UNION ALL ${selectSameChannel(scope, contacts, 'email')}`);
  if (candidates.length === 0) {
    return rows;
  }
  const contactIndex = createContactIndex();
  for (const candidate of candidates) {
    contactIndex.addContact(
      identifyContact(candidate),
      `Already in your ${kind}`,
    );
  }
  return rows.map(row => ({
    ...row,
    problem:
      row.problem ??
      contactIndex.findMatch(identifyContact(row.contact)) ??
      null,
  }));
};
