// Outbound phone calls, as the device reports them.
import max from 'lodash-es/max.js';
import sql from 'sql-template-tag';
import { callSchema } from '../../domain/leads.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { whereParentLeadOrJobVisible } from '../access/visibility.js';
import { recordActivity } from '../activity/activity.js';
import customerCollection from '../customers/customerCollection.js';
import { recordLeadContact } from './leadProgress.js';

// A job's crew and an appointment's assignee have the phone number without seeing the lead.
const callableLeads = {
  table: 'leads',
  fields: ['id', 'createdAt'],
  whereVisible: viewer => sql`
    ${whereParentLeadOrJobVisible(viewer, sql`t.id`)} OR EXISTS (
      SELECT FROM appointments
      WHERE company_id = t.company_id AND lead_id = t.id AND assignee_id = ${viewer.id})`,
};

const readCallTime = (context, input) =>
  clampToPast(validateInput(callSchema, input).at, context.now);

const recordCall = (context, entityType, entityId, at) =>
  recordActivity(context, {
    entityType,
    entityId,
    kind: 'call',
    summary: 'Called',
    at,
  });

export const recordLeadCall = async (context, leadId, input) => {
  const lead = await getRecord(context, callableLeads, leadId);
  // A device clock that runs behind must not give a negative time to first response.
  const at = max([readCallTime(context, input), lead.createdAt]);
  await recordCall(context, 'lead', lead.id, at);
  await recordLeadContact(context, lead.id, at);
};

export const recordCustomerCall = async (context, customerId, input) => {
  const customer = await getRecord(context, customerCollection, customerId);
  await recordCall(
    context,
    'customer',
    customer.id,
    readCallTime(context, input),
  );
  // Sends the customer through the change feed, which refreshes open timelines.
  await context.db.execute(
    sql`UPDATE customers SET notes = notes WHERE company_id = ${context.company.id} AND id = ${customer.id}`,
  );
};
