// What other subjects do to a lead. Callers have checked access to their own record.
import { randomUUID } from 'node:crypto';
import min from 'lodash-es/min.js';
import pick from 'lodash-es/pick.js';
import {
  advanceLeadStatus,
  buildStatusChanges,
  LEAD_STATUS_LABELS,
} from '../../domain/leads.js';
import { recordActivity } from '../activity/activity.js';
import { insertRow, lockRow, updateRow } from '../database/rows.js';
import { saveLeadChanges } from './leadQueries.js';

/** Applies an automatic status transition, which never moves a lead backward. `at` is when its cause happened. */
export const advanceLead = async (
  context,
  leadId,
  targetStatus,
  at = context.now,
) => {
  const lead = await lockRow(context, 'leads', leadId);
  const status = advanceLeadStatus(lead.status, targetStatus);
  if (status !== lead.status) {
    await saveLeadChanges(context, lead, {
      ...buildStatusChanges(lead, { status }),
      ...(status === 'won' && { statusDecidedAt: at }),
    });
    await recordActivity(context, {
      entityType: 'lead',
      entityId: leadId,
      kind: 'status_changed',
      summary: `Moved to ${LEAD_STATUS_LABELS[status]}`,
    });
  }
};

/** Call for every outbound call or message. */
export const recordLeadContact = async (context, leadId, at = context.now) => {
  const lead = await lockRow(context, 'leads', leadId);
  await updateRow(context, 'leads', leadId, {
    firstContactedAt: min([lead.firstContactedAt, at]),
    updatedAt: context.now,
  });
  await advanceLead(context, leadId, 'contacted');
};

/** Resolves to the id of the lead's customer, creating one (as `newCustomerId`, if given) when it has none. */
export const ensureLeadCustomer = async (context, leadId, newCustomerId) => {
  const lead = await lockRow(context, 'leads', leadId);
  if (lead.customerId) {
    return lead.customerId;
  }
  const customer = await insertRow(context.db, 'customers', {
    ...pick(lead, [
      'companyId',
      'name',
      'phone',
      'email',
      'address',
      'lat',
      'lng',
      'searchText',
    ]),
    id: newCustomerId ?? randomUUID(),
    createdAt: context.now,
  });
  await saveLeadChanges(context, lead, { customerId: customer.id });
  for (const [entityType, entityId] of [
    ['lead', leadId],
    ['customer', customer.id],
  ]) {
    await recordActivity(context, {
      entityType,
      entityId,
      kind: 'converted',
      summary: 'Became a customer',
    });
  }
  return customer.id;
};
