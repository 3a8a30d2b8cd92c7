// A company with records of most kinds, for export, purge and backup tests.
import { createMember, createOwner } from './accounts.js';
import { createAppointment } from './appointments.js';
import {
  addSignedChange,
  issueInvoice,
  recordPayment,
  saveClaim,
} from './jobs.js';
import { createLead } from './leads.js';
import { sendMessage } from './messages.js';
import { buildPhotoForm, createJpeg, uploadPhoto } from './photos.js';
import { createJob, createQuote, sendQuote } from './quotes.js';

/** The member, Luis Ortega, has the lead, its appointment, its follow-up and its job. */
export const createBusyCompany = async server => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, { phone: '+15125550111' });
  const assigneeId = member.user.id;
  const { id: leadId } = await createLead(owner);
  const lead = await owner.api.patch(`/leads/${leadId}`, { assigneeId });
  const appointment = await createAppointment(owner, { leadId, assigneeId });
  await sendQuote(member, await createQuote(member, { leadId }));
  const job = await createJob(member, { leadId });
  await owner.api.patch(`/jobs/${job.id}`, { crewIds: [assigneeId] });
  await addSignedChange(member, job, '160');
  await issueInvoice(member, job, '2,000');
  await recordPayment(member, job, '1,000');
  await saveClaim(member, leadId);
  const followUp = await member.api.post('/follow-ups', {
    jobId: job.id,
    assigneeId,
    dueAt: appointment.endAt,
  });
  await sendMessage(member, leadId);
  const photo = await uploadPhoto(member, { leadId });
  await owner.api.post(
    '/company/logo',
    buildPhotoForm({}, [await createJpeg()]),
  );
  return { owner, member, lead, appointment, followUp, job, photo };
};
