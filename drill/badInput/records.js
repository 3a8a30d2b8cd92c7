// One company with a record of every kind, each in a state that its routes accept.
import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../test/support/accounts.js';
import { bookInstall } from '../../test/support/appointments.js';
import { createBusyCompany } from '../../test/support/busyCompany.js';
import { uploadImport } from '../../test/support/imports.js';
import { createChangeOrder, getJob } from '../../test/support/jobs.js';
import { createLead } from '../../test/support/leads.js';
import {
  createCustomerLink,
  sendMessage,
} from '../../test/support/messages.js';
import {
  createJpeg,
  uploadPhoto,
  uploadSharedPhoto,
} from '../../test/support/photos.js';
import {
  createJob,
  createSentQuote,
  PROPOSAL,
} from '../../test/support/quotes.js';

export const CONTACTS_CSV = 'Name,Phone\nAnn Lee,5125550101';
export const SIGNATURE = {
  signerName: 'Theo Brandt',
  strokes: [[40, 200, 120, 80]],
  consent: true,
  signedAt: null,
};

const getLastSegment = url => url.split('/').at(-1);

export const createRecords = async server => {
  const { owner, member, lead, appointment, followUp, job } =
    await createBusyCompany(server);
  const { get, post, patch } = owner.api;
  const leadId = lead.id;
  await patch('/pricing', { terms: 'Net 30.' });
  await patch(`/jobs/${job.id}/materials`, { version: 1, eaveFt: 100 });
  const photo = await uploadSharedPhoto(owner, { leadId });
  const completedJob = await createJob(owner, { leadId });
  await post(`/jobs/${completedJob.id}/status`, { status: 'completed' });
  const quote = await createSentQuote(owner, { ...PROPOSAL, leadId });
  const conflictingSignature = {
    ...SIGNATURE,
    id: randomUUID(),
    content: { ...quote, notes: 'Outdated' },
  };
  await post(`/quotes/${quote.id}/signatures`, conflictingSignature);
  const changeOrder = await createChangeOrder(owner, job, {
    photoIds: [photo.id],
  });
  await post(`/change-orders/${changeOrder.id}/send`);
  const install = await bookInstall(owner, job.id);
  const invite = await post('/invites', { email: generateEmail() });
  await post('/forwarded/payments', {
    id: randomUUID(),
    jobId: job.id,
    amount: '10',
    method: 'cash',
  });
  const { invoices, payments, heldEntries } = await getJob(owner, job);
  const { url: calendarUrl } = await post('/calendar-feed');

  return {
    owner,
    quote,
    install,
    openLead: await createLead(owner),
    jpeg: {
      name: 'roof.jpg',
      content: await createJpeg({ width: 64, height: 48 }),
    },
    completedJob,
    unsharedPhoto: await uploadPhoto(owner, { leadId }),
    company: await get('/company'),
    intakeKey: (await post('/company/intake-key')).intakeKey,
    /** The value of a path parameter, by the segment that precedes it. */
    ids: {
      appointments: appointment.id,
      c: getLastSegment(await createCustomerLink(owner, leadId)),
      calendar: calendarUrl.split('/').at(-2),
      certificates: completedJob.id,
      'change-orders': changeOrder.id,
      customers: job.customerId,
      estimate: (await get('/company/website')).formKey,
      'follow-ups': followUp.id,
      'held-entries': heldEntries[0].id,
      imports: (await uploadImport(owner, CONTACTS_CSV)).id,
      installs: install.id,
      'insurance-claims': leadId,
      invites: invite.id,
      invoices: invoices[0].id,
      'job-costs': job.id,
      jobs: job.id,
      leads: leadId,
      'material-lists': job.id,
      messages: (await sendMessage(owner, leadId)).id,
      payments: payments[0].id,
      photos: photo.id,
      'quote-terms': quote.termsId,
      quotes: quote.id,
      reports: 'sold',
      sessions: (await get('/account/sessions')).items[0].id,
      signatures: conflictingSignature.id,
      threads: leadId,
      users: member.user.id,
    },
    inviteToken: getLastSegment(invite.url),
  };
};
