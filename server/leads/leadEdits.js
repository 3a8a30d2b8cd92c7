// Creating and editing leads.
import sql from 'sql-template-tag';
import { leadSchema } from '../../domain/leads.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import { resolveEntryId } from '../access/entries.js';
import { getRecord, lockRecord } from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import {
  correctCustomerOfLead,
  saveLeadEdit,
} from '../customers/contactEdits.js';
import customerCollection from '../customers/customerCollection.js';
import { announceAssignment, getAssignee } from './leadAssignment.js';
import leadCollection from './leadCollection.js';
import { insertLead } from './leadQueries.js';
import { setLeadStatus } from './leadStatus.js';

/** Fails when `input.id` is a replay. */
export const createLead = async (context, input) => {
  const id = resolveEntryId(input);
  const fields = validateInput(leadSchema, input);
  const assignee = await getAssignee(context, fields.assigneeId);
  if (fields.customerId) {
    await getRecord(context, customerCollection, fields.customerId);
  }
  const lead = await insertLead(context, {
    id,
    readAt: context.now,
    ...fields,
  });
  await recordActivity(context, {
    entityType: 'lead',
    entityId: id,
    kind: 'created',
    summary: 'Lead added',
  });
  if (assignee && assignee.id !== context.user.id) {
    await announceAssignment(context, [lead], assignee);
  }
  return lead;
};

const recordCustomerLink = async (context, lead, customerId) => {
  const job = await context.db.queryRow(
    sql`SELECT id FROM jobs WHERE company_id = ${context.company.id} AND lead_id = ${lead.id} LIMIT 1`,
  );
  if (job) {
    throw new InputError({
      customerId: 'This lead has a job, so its customer can’t be changed.',
    });
  }
  const customer =
    customerId && (await getRecord(context, customerCollection, customerId));
  await recordActivity(context, {
    entityType: 'lead',
    entityId: lead.id,
    kind: 'linked',
    summary: customer
      ? `Linked to customer ${customer.name}`
      : 'Unlinked from its customer',
  });
};

export const updateLead = async (context, leadId, input) => {
  const lead = input.status
    ? await setLeadStatus(context, leadId, input)
    : await lockRecord(context, leadCollection, leadId);
  const changes = validatePatch(leadSchema, lead, input);
  if ('customerId' in changes) {
    await recordCustomerLink(context, lead, changes.customerId);
  } else if (lead.customerId) {
    await correctCustomerOfLead(context, lead, changes);
  }
  if ('assigneeId' in changes) {
    const assignee = await getAssignee(context, changes.assigneeId);
    await announceAssignment(context, [{ ...lead, ...changes }], assignee);
  }
  return saveLeadEdit(context, lead, changes);
};
