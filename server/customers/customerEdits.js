// Creating and editing customers.
import { object } from 'yup';
import {
  customerSchema,
  pickSharedCorrections,
} from '../../domain/customers.js';
import { idField } from '../../domain/fields.js';
import { buildSearchText } from '../../domain/search.js';
import { validateInput, validatePatch } from '../../domain/validation.js';
import { createRecordOnce, getRecord, lockRecord } from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import { insertRow } from '../database/rows.js';
import leadCollection from '../leads/leadCollection.js';
import { ensureLeadCustomer } from '../leads/leadProgress.js';
import {
  lockCorrectableLeads,
  saveCustomerEdit,
  saveLeadEdit,
} from './contactEdits.js';
import customerCollection from './customerCollection.js';

const conversionSchema = object({ customerId: idField('Customer') });

export const createCustomer = (context, input) =>
  createRecordOnce(context, customerCollection, input, async id => {
    const fields = validateInput(customerSchema, input);
    await insertRow(context.db, 'customers', {
      ...fields,
      id,
      companyId: context.company.id,
      searchText: buildSearchText(fields),
      createdAt: context.now,
    });
    await recordActivity(context, {
      entityType: 'customer',
      entityId: id,
      kind: 'created',
      summary: 'Customer added',
    });
    return getRecord(context, customerCollection, id);
  });

export const updateCustomer = async (context, customerId, input) => {
  const { id } = await getRecord(context, customerCollection, customerId);
  // Every transaction locks leads before their customer.
  const leads = await lockCorrectableLeads(context, id);
  const customer = await lockRecord(context, customerCollection, id);
  const changes = validatePatch(customerSchema, customer, input);
  await saveCustomerEdit(context, customer, changes);
  for (const lead of leads) {
    await saveLeadEdit(
      context,
      lead,
      pickSharedCorrections(customer, changes, lead),
    );
  }
  return getRecord(context, customerCollection, id);
};

/** Resolves to the lead's customer, which is created only when the lead has none. */
export const convertLead = async (context, leadId, input) => {
  const lead = await lockRecord(context, leadCollection, leadId);
  const { customerId } = validateInput(conversionSchema, input);
  return getRecord(
    context,
    customerCollection,
    await ensureLeadCustomer(context, lead.id, customerId),
  );
};
