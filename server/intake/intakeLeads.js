// Turns a parsed website request into a lead, or adds it to the lead that it repeats.
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import {
  buildRepeatChanges,
  REPEAT_WINDOW_MS,
  summarizeAnswers,
} from '../../domain/intakeRepeats.js';
import { describeFields } from '../../domain/leadDetails.js';
import { addMilliseconds } from '../../domain/time.js';
import { recordActivity } from '../activity/activity.js';
import { acquireLock } from '../database/rows.js';
import { insertLead, saveLeadChanges } from '../leads/leadQueries.js';
import { notifyUsers } from '../notifications/notify.js';
import { savePhoto } from '../photos/photoStore.js';
import { listOwnerIds } from '../team/userQueries.js';
import { chooseAssigneeId } from './leadRouting.js';

/** Also matches a lead that staff typed in, for a homeowner who phones and then fills in the form. */
const lockRepeatedLead = async ({ db, company, now }, contacts) => {
  // `contacts` always lists the phone first, so simultaneous requests cannot deadlock.
  for (const contact of contacts) {
    await acquireLock(db, `intake:${company.id}:${contact}`);
  }
  const windowStart = addMilliseconds(now, -REPEAT_WINDOW_MS);
  return db.queryRow(sql`
    SELECT * FROM leads
    WHERE company_id = ${company.id} AND id = ANY(ARRAY(
      SELECT lead_id FROM intake_contacts
      WHERE company_id = ${company.id} AND contact = ANY(${contacts}) AND requested_at >= ${windowStart}
      UNION ALL
      SELECT id FROM leads
      WHERE company_id = ${company.id} AND (phone = ANY(${contacts}) OR email = ANY(${contacts}))
        AND created_at >= ${windowStart}))
    ORDER BY status = 'lost', created_at DESC, id LIMIT 1 FOR NO KEY UPDATE`);
};

const saveContacts = ({ db, company, now }, leadId, contacts) =>
  db.execute(sql`
    INSERT INTO intake_contacts (company_id, contact, lead_id, requested_at)
    SELECT ${company.id}, contact, ${leadId}, ${now} FROM unnest(${contacts}::text[]) AS contact
    ON CONFLICT (company_id, contact) DO UPDATE SET lead_id = excluded.lead_id, requested_at = excluded.requested_at`);

const recordRequest = (context, lead, { fields, otherAnswers }, activity) =>
  recordActivity(context, {
    ...activity,
    entityType: 'lead',
    entityId: lead.id,
    details: [...describeFields(fields), ...otherAnswers],
  });

const notifyStaff = async (context, lead, title) =>
  notifyUsers(context, {
    userIds: [...(await listOwnerIds(context)), lead.assigneeId],
    kind: 'new_lead',
    title,
    body: [
      lead.urgency === 'emergency' && 'Emergency',
      `Score ${lead.score}`,
      lead.address,
    ]
      .filter(Boolean)
      .join(' · '),
    path: `/leads/${lead.id}`,
  });

const createWebsiteLead = async (context, request) => {
  const lead = await insertLead(context, {
    id: randomUUID(),
    ...request.fields,
    source: 'website',
    otherAnswers: summarizeAnswers(request.otherAnswers),
    assigneeId: await chooseAssigneeId(context),
  });
  await recordRequest(context, lead, request, {
    kind: 'request',
    summary: 'Website request',
  });
  await notifyStaff(context, lead, `New lead: ${lead.name}`);
  return lead;
};

const mergeRepeat = async (context, lead, request) => {
  const mergedLead = await saveLeadChanges(
    context,
    lead,
    buildRepeatChanges(lead, request, context.now),
  );
  await recordRequest(context, lead, request, {
    kind: 'repeat_request',
    summary:
      lead.status === 'lost'
        ? 'Reopened by a repeat website request'
        : 'Repeat website request',
  });
  // Staff already have a notification for a lead that is still unread.
  if (
    lead.readAt ||
    mergedLead.urgency !== lead.urgency ||
    mergedLead.status !== lead.status
  ) {
    await notifyStaff(context, mergedLead, `${lead.name} asked again`);
  }
  return mergedLead;
};

/** `request` comes from parseIntakeRequest, and `photos` from readPhotoForm. */
export const saveIntakeRequest = async (context, request, photos) => {
  const repeatedLead = await lockRepeatedLead(context, request.contacts);
  const lead = repeatedLead
    ? await mergeRepeat(context, repeatedLead, request)
    : await createWebsiteLead(context, request);
  await saveContacts(context, lead.id, request.contacts);
  for (const photo of photos) {
    await savePhoto(context, photo, {
      leadId: lead.id,
      purpose: 'site',
      caption: 'From the estimate request',
    });
  }
};
