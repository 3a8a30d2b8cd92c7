// Saves edits to a lead or a customer with their timeline entry, and carries a corrected name,
// phone or e-mail over to the same person's other records.
import isEmpty from 'lodash-es/isEmpty.js';
import sql from 'sql-template-tag';
import { pickSharedCorrections } from '../../domain/customers.js';
import { describeChanges } from '../../domain/leadDetails.js';
import { buildSearchText } from '../../domain/search.js';
import { whereParentLeadOrJobVisible } from '../access/visibility.js';
import { recordActivity } from '../activity/activity.js';
import { lockRow, updateRow } from '../database/rows.js';
import { saveLeadChanges } from '../leads/leadQueries.js';

// Navigate prefers the pin, so a pin left at the previous address would lead to the wrong house.
const clearStalePin = (contact, changes) =>
  contact.address && 'address' in changes
    ? { ...changes, lat: null, lng: null }
    : changes;

const recordEdit = async (context, entityType, contact, changes) => {
  const details = describeChanges(contact, changes);
  if (details.length > 0) {
    await recordActivity(context, {
      entityType,
      entityId: contact.id,
      kind: 'edited',
      summary: 'Details edited',
      details,
    });
  }
};

/** `lead` must be locked. Resolves to the updated lead. */
export const saveLeadEdit = async (context, lead, changes) => {
  if (isEmpty(changes)) {
    return lead;
  }
  await recordEdit(context, 'lead', lead, changes);
  return saveLeadChanges(context, lead, clearStalePin(lead, changes));
};

/** `customer` must be locked. */
export const saveCustomerEdit = async (context, customer, changes) => {
  if (!isEmpty(changes)) {
    await recordEdit(context, 'customer', customer, changes);
    await updateRow(context, 'customers', customer.id, {
      ...clearStalePin(customer, changes),
      searchText: buildSearchText({ ...customer, ...changes }),
    });
  }
};

/** With several leads, one lead's contact may be a tenant, so the customer is left alone. */
export const correctCustomerOfLead = async (context, lead, changes) => {
  const otherLead = await context.db.queryRow(sql`
    SELECT id FROM leads
    WHERE company_id = ${context.company.id} AND customer_id = ${lead.customerId} AND id <> ${lead.id} LIMIT 1`);
  if (!otherLead) {
    const customer = await lockRow(context, 'customers', lead.customerId);
    await saveCustomerEdit(
      context,
      customer,
      pickSharedCorrections(lead, changes, customer),
    );
  }
};

/** Leaves out a colleague's leads, so that a member cannot redirect mail that they may not read. */
export const lockCorrectableLeads = ({ db, company, user }, customerId) =>
  db.queryRows(sql`
    SELECT * FROM leads t
    WHERE t.company_id = ${company.id} AND t.customer_id = ${customerId}
      AND ${whereParentLeadOrJobVisible(user, sql`t.id`)}
    ORDER BY t.id FOR NO KEY UPDATE`);
