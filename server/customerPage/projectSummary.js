// The visit, job, documents and photos on a customer's page. All belong to the thread's own lead.
import sql from 'sql-template-tag';
import { APPOINTMENT_TYPE_LABELS } from '../../domain/appointments.js';
import { listSharedPhotos } from '../photos/sharedPhotos.js';
import { listCustomerDocuments } from './customerDocuments.js';

const JOB_STEPS = ['Approved', 'Scheduled', 'Under way', 'Finished'];
const JOB_PROGRESS = {
  pending: { stepIndex: 0, text: 'We’ll be in touch to set a start date.' },
  scheduled: { stepIndex: 1, text: 'Your job is on our schedule.' },
  in_progress: { stepIndex: 2, text: 'The crew is working on your roof.' },
  completed: { stepIndex: 3, text: 'The work is finished. Thank you!' },
  on_hold: { stepIndex: null, text: 'Your job is on hold for now.' },
  cancelled: { stepIndex: null, text: 'This job was cancelled.' },
};

const findJobProgress = async ({ db, company }, leadId) => {
  const job = await db.queryRow(sql`
    SELECT id, status FROM jobs WHERE company_id = ${company.id} AND lead_id = ${leadId}
    ORDER BY created_at DESC LIMIT 1`);
  return job && { ...job, ...JOB_PROGRESS[job.status], steps: JOB_STEPS };
};

const findNextVisit = async ({ db, company, now }, { leadId, customerId }) => {
  const belongsToThread = leadId
    ? sql`visit.lead_id = ${leadId}`
    : sql`visit.customer_id = ${customerId} AND visit.lead_id IS NULL`;
  const visit = await db.queryRow(sql`
    SELECT visit.type, visit.status, visit.start_at, assignee.name AS assignee_name
    FROM appointments visit
    LEFT JOIN users assignee ON assignee.id = visit.assignee_id AND assignee.active
    WHERE visit.company_id = ${company.id} AND (${belongsToThread})
      AND visit.status NOT IN ('completed', 'cancelled') AND visit.end_at > ${now}
    ORDER BY visit.start_at LIMIT 1`);
  return visit && { ...visit, label: APPOINTMENT_TYPE_LABELS[visit.type] };
};

export const summarizeProject = async (context, thread) => {
  const { leadId } = thread;
  const [visit, job, documents, photos] = await Promise.all([
    findNextVisit(context, thread),
    leadId && findJobProgress(context, leadId),
    leadId ? listCustomerDocuments(context, leadId) : [],
    leadId ? listSharedPhotos(context, leadId) : [],
  ]);
  return { visit, job, documents, photos };
};
