// Issuing and voiding invoices.
import { findEntry } from '../../domain/entryLists.js';
import {
  assertInvoiceAllowed,
  describeInvoice,
  getDefaultDueDate,
  invoiceSchema,
  listInvoicesWithStatus,
} from '../../domain/invoices.js';
import { isCreditNote } from '../../domain/jobLedger.js';
import { reasonSchema } from '../../domain/jobs.js';
import { toLocalDate } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { getEntry, resolveEntryId } from '../access/entries.js';
import { HttpError } from '../http/errors.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { lockJob } from '../jobs/jobQueries.js';
import {
  insertInvoice,
  saveAllocatedAmounts,
  voidInvoiceRows,
} from './invoiceQueries.js';
import { reconcileJob } from './reconcileJob.js';

const getToday = ({ now, company }) => toLocalDate(now, company.timeZone);

export const listInvoices = (context, job) =>
  listInvoicesWithStatus(job, getToday(context));

export const getInvoice = (context, job, invoiceId) =>
  getEntry(listInvoices(context, job), invoiceId);

export const issueInvoice = async (context, jobId, input) => {
  const job = await lockJob(context, jobId);
  const id = resolveEntryId(input);
  if (findEntry(job.invoices, id)) {
    return getInvoice(context, job, id);
  }
  const today = getToday(context);
  const invoice = validateInput(invoiceSchema, input);
  invoice.dueDate ??= getDefaultDueDate(invoice.kind, today);
  assertInvoiceAllowed(job, invoice, today);
  await saveAllocatedAmounts(context, job, 'settled_amount', 'paidAmount');
  await insertInvoice(context, job, { ...invoice, id });
  return getInvoice(context, await reconcileJob(context, job.id), id);
};

export const voidInvoice = async (context, jobId, invoiceId, input) => {
  const job = await lockJob(context, jobId);
  const invoice = getInvoice(context, job, invoiceId);
  const { reason } = validateInput(reasonSchema, input);
  if (invoice.voidedAt) {
    return invoice;
  }
  if (isCreditNote(invoice)) {
    throw new HttpError(
      409,
      'credit_note',
      'A credit note is voided together with its invoice.',
    );
  }
  await voidInvoiceRows(context, invoice, reason);
  await recordJobActivity(context, job.id, {
    kind: 'invoice_voided',
    summary: `${describeInvoice(invoice)} voided`,
    details: [{ label: 'Reason', value: reason }],
  });
  return getInvoice(context, await reconcileJob(context, job.id), invoice.id);
};
