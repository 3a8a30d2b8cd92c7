// A lead with every kind of record under it. Their texts hold markers that say who may read them.
import {
  bookInstall,
  buildTimeRange,
  createAppointment,
} from './appointments.js';
import {
  createChangeOrder,
  issueInvoice,
  recordPayment,
  saveClaim,
} from './jobs.js';
import { createLead } from './leads.js';
import {
  createCustomerLink,
  replyAsCustomer,
  sendMessage,
} from './messages.js';
import { uploadPhoto } from './photos.js';
import { createQuote, sendQuote } from './quotes.js';

export const MARKERS = {
  // The contact's name and address, which appointments show to everyone.
  schedule: 'Brandt',
  lead: 'leadonly',
  job: 'jobonly',
  leadOrJob: 'leadorjob',
};
export const MARKED_CONTACT = {
  name: `Theo ${MARKERS.schedule}`,
  address: `92 ${MARKERS.schedule} Rd`,
  phone: '5125550199',
  email: `${MARKERS.leadOrJob}@example.com`,
};

const addSignedQuote = async (owner, leadId) => {
  const quote = await sendQuote(owner, await createQuote(owner, { leadId }));
  await owner.api.post(`/quotes/${quote.id}/signatures`, {
    content: quote,
    signerName: MARKERS.lead,
    consent: true,
  });
  return quote;
};

const addJobRecords = async (owner, job) => {
  await owner.api.patch(`/jobs/${job.id}`, { notes: MARKERS.job });
  const materialsPath = `/jobs/${job.id}/materials`;
  const { version } = await owner.api.get(materialsPath);
  await owner.api.patch(materialsPath, { version, deliveryNote: MARKERS.job });
  await createChangeOrder(owner, job, { title: MARKERS.job });
  await issueInvoice(owner, job, '2,000');
  await recordPayment(owner, job, '1,000', { reference: MARKERS.job });
  await bookInstall(owner, job.id, { dayCount: 1, notes: MARKERS.leadOrJob });
};

const addSharedRecords = async (owner, leadId) => {
  const text = MARKERS.leadOrJob;
  await createAppointment(owner, {
    leadId,
    notes: text,
    ...buildTimeRange('18:00', '19:00'),
  });
  await saveClaim(owner, leadId, { carrier: text });
  await uploadPhoto(owner, { leadId, caption: text });
  await sendMessage(owner, leadId, { body: text });
  await replyAsCustomer(await createCustomerLink(owner, leadId), {
    body: text,
  });
};

/** `owner` does all the work. Resolves to the job. */
export const createMarkedProject = async (owner, { assigneeId, crewIds }) => {
  const { id: leadId } = await createLead(owner, {
    ...MARKED_CONTACT,
    issue: MARKERS.lead,
    assigneeId,
  });
  await createQuote(owner, { leadId, product: MARKERS.lead });
  const quote = await addSignedQuote(owner, leadId);
  const job = await owner.api.patch(`/jobs/${quote.id}`, { crewIds });
  await addJobRecords(owner, job);
  await addSharedRecords(owner, leadId);
  for (const fields of [
    { leadId, note: MARKERS.lead, assigneeId },
    { jobId: job.id, note: MARKERS.job, assigneeId: crewIds[0] },
  ]) {
    await owner.api.post('/follow-ups', { ...fields, dueAt: job.createdAt });
  }
  return job;
};
