// Writes from every subject to one lead at once, which deadlock if two of them lock in different orders.
import { randomUUID } from 'node:crypto';
import sortBy from 'lodash-es/sortBy.js';
import { ROLES } from '../../domain/access.js';
import {
  bookInstall,
  createAppointment,
} from '../../test/support/appointments.js';
import {
  createChangeOrder,
  issueInvoice,
  recordPayment,
  saveClaim,
  signChangeOrder,
} from '../../test/support/jobs.js';
import { sendMessage } from '../../test/support/messages.js';
import {
  acceptQuote,
  createJob,
  createQuote,
  sendQuote,
} from '../../test/support/quotes.js';

const CONFLICT = 409;

export const sendContendedWrites = async (owner, colleagueId, random) => {
  const { post, patch } = owner.api;
  const job = await createJob(owner);
  const { leadId, customerId } = job;
  const visit = { confirmOverlap: true, type: 'repair' };
  const [quote, changeOrder, invoice, appointment] = await Promise.all([
    createQuote(owner, { leadId }),
    createChangeOrder(owner, job),
    issueInvoice(owner, job, '100'),
    createAppointment(owner, { ...visit, jobId: job.id }),
  ]);
  const followUp = { assigneeId: owner.user.id, dueAt: appointment.endAt };
  const { id: followUpId } = await post('/follow-ups', { ...followUp, leadId });
  const assignment = { assigneeId: colleagueId };
  const writes = [
    () => patch(`/leads/${leadId}`, { name: randomUUID() }),
    () => post('/leads/assign', { ...assignment, leadIds: [leadId] }),
    () => post(`/leads/${leadId}/calls`),
    () => patch(`/customers/${customerId}`, { name: randomUUID() }),
    () => post(`/customers/${customerId}/calls`),
    () => createQuote(owner, { leadId }),
    () => sendQuote(owner, quote),
    () => acceptQuote(owner, quote),
    () => sendMessage(owner, leadId),
    () => sendMessage(owner, customerId),
    () => post('/threads/read'),
    () => patch(`/jobs/${job.id}`, { crewIds: [colleagueId] }),
    () => post(`/jobs/${job.id}/status`, { status: 'in_progress' }),
    () => post(`/jobs/${job.id}/cancel`, { reason: 'Sold the house' }),
    () => recordPayment(owner, job, '100'),
    () => post(`/jobs/${job.id}/invoices/${invoice.id}/send`),
    () => post(`/change-orders/${changeOrder.id}/send`),
    () => signChangeOrder(owner, changeOrder),
    () => saveClaim(owner, leadId),
    () => bookInstall(owner, job.id, { confirmOverlap: true }),
    () => createAppointment(owner, { ...visit, ...assignment, leadId }),
    () => createAppointment(owner, { ...visit, customerId }),
    () => post(`/appointments/${appointment.id}/status`, { status: 'on_site' }),
    () => post(`/appointments/${appointment.id}/pin`, { lat: 30, lng: -97 }),
    () =>
      patch(`/appointments/${appointment.id}`, {
        ...visit,
        ...assignment,
        version: appointment.version,
      }),
    () => post('/follow-ups', { ...followUp, jobId: job.id }),
    () => post('/follow-ups', { ...followUp, quoteId: quote.id }),
    () => post(`/follow-ups/${followUpId}/complete`, { outcome: 'talked' }),
    () =>
      post(`/jobs/${job.id}/materials/send`, {
        supplierEmail: 'orders@example.com',
      }),
    () => patch('/account', { name: randomUUID() }),
    () => patch('/company', { name: randomUUID() }),
    () => patch(`/users/${colleagueId}`, { role: random.pickItem(ROLES) }),
  ];
  await Promise.all(
    sortBy(writes, random.nextFraction).map(sendWrite =>
      // The order decides some results: a cancelled job refuses an install.
      sendWrite().catch(error => {
        if (error.status !== CONFLICT) {
          throw error;
        }
      }),
    ),
  );
};
