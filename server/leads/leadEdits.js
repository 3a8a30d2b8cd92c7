// Creating and editing leads.
import { leadSchema } from '../../domain/leads.js';
import { validateInput, validatePatch } from '../../domain/validation.js';
import { createRecordOnce, getRecord, lockRecord } from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import customerCollection from '../customers/customerCollection.js';
import { getActiveUser } from '../team/userQueries.js';
import leadCollection from './leadCollection.js';
import { insertLead, saveLeadChanges } from './leadQueries.js';

const assertReferences = async (context, { assigneeId, customerId }) => {
  if (assigneeId) {
    await getActiveUser(context, assigneeId, 'assigneeId');
  }
  if (customerId) {
    await getRecord(context, customerCollection, customerId);
  }
};

export const createLead = (context, input) =>
  createRecordOnce(context, leadCollection, input, async id => {
    const fields = validateInput(leadSchema, input);
    await assertReferences(context, fields);
    const lead = await insertLead(context, {
      ...fields,
      id,
      readAt: context.now,
    });
    await recordActivity(context, {
      entityType: 'lead',
      entityId: id,
      kind: 'created',
      summary: 'Lead added',
    });
    return lead;
  });

export const updateLead = async (context, leadId, input) => {
  const lead = await lockRecord(context, leadCollection, leadId);
  const changes = validatePatch(leadSchema, lead, input);
  if (Object.keys(changes).length === 0) {
    return lead;
  }
  await assertReferences(context, changes);
  await recordActivity(context, {
    entityType: 'lead',
    entityId: lead.id,
    kind: 'edited',
    summary: 'Details edited',
  });
  return saveLeadChanges(context, lead, changes);
};
