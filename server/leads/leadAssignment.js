// Handing leads to a person, one or many at a time.
import difference from 'lodash-es/difference.js';
import sql from 'sql-template-tag';
import { leadAssignmentSchema } from '../../domain/leads.js';
import { validateInput } from '../../domain/validation.js';
import { whereVisible } from '../access/records.js';
import { recordActivities } from '../activity/activity.js';
import { notifyUsers } from '../notifications/notify.js';
import { getActiveUser } from '../team/userQueries.js';
import leadCollection from './leadCollection.js';

/** Resolves to null for a null `assigneeId`. */
export const getAssignee = (context, assigneeId) =>
  assigneeId ? getActiveUser(context, assigneeId, 'assigneeId') : null;

const describeHandOver = (sender, leads) => {
  if (leads.length === 1) {
    const [{ id, name, address }] = leads;
    return {
      title: `${sender.name} gave you a lead`,
      body: [name, address].filter(Boolean).join(' · '),
      path: `/leads/${id}`,
    };
  }
  // This notification is tied to no lead and outlives access to them, so it names none.
  return {
    title: `${sender.name} gave you ${leads.length} leads`,
    body: 'They are in your Leads list.',
    path: '/leads',
  };
};

/** Adds a timeline entry to each of `leads`, and sends `assignee` one notification for them all. */
export const announceAssignment = async (context, leads, assignee) => {
  await recordActivities(
    context,
    leads.map(lead => ({
      entityType: 'lead',
      entityId: lead.id,
      kind: 'assigned',
      summary: assignee ? `Assigned to ${assignee.name}` : 'Unassigned',
    })),
  );
  await notifyUsers(context, {
    userIds: [assignee?.id],
    kind: 'lead_assigned',
    ...describeHandOver(context.user, leads),
  });
};

/** Leads that the user can no longer see are left alone and returned as `skippedIds`. */
export const assignLeads = async (context, input) => {
  const { db, company, now } = context;
  const { leadIds, assigneeId } = validateInput(leadAssignmentSchema, input);
  const assignee = await getAssignee(context, assigneeId);
  const leads = await db.queryRows(sql`
    SELECT t.id, t.name, t.address, t.assignee_id FROM leads t
    WHERE ${whereVisible(context, leadCollection)} AND t.id = ANY(${leadIds})
    ORDER BY t.id FOR NO KEY UPDATE`);
  const movedLeads = leads.filter(lead => lead.assigneeId !== assigneeId);
  if (movedLeads.length > 0) {
    await db.execute(sql`
      UPDATE leads SET assignee_id = ${assigneeId}, updated_at = ${now}
      WHERE company_id = ${company.id} AND id = ANY(${movedLeads.map(lead => lead.id)})`);
    await announceAssignment(context, movedLeads, assignee);
  }
  const assignedIds = leads.map(lead => lead.id);
  return { assignedIds, skippedIds: difference(leadIds, assignedIds) };
};
