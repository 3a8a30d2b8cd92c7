// Sends an invoice or a credit note to the customer.
import { describeInvoice } from '../../domain/invoices.js';
import {
  getNetAmount,
  isCreditNote,
  isPositive,
} from '../../domain/jobLedger.js';
import { formatMoney } from '../../domain/numbers.js';
import { formatDate } from '../../domain/time.js';
import { updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { lockLeadAndJob } from '../jobs/jobQueries.js';
import { postOutboundMessage } from '../messages/outboundMessages.js';
import { getInvoice } from './invoices.js';

const buildMessageBody = invoice => {
  if (isCreditNote(invoice)) {
    return `We’ve credited ${formatMoney(invoice.amount)} to your account.`;
  }
  return isPositive(invoice.openAmount)
    ? `Here’s your invoice. ${formatMoney(invoice.openAmount)} is due ${formatDate(invoice.dueDate)}.`
    : 'Here’s your invoice, for your records. Nothing is due on it.';
};

/** Resolves to `{ message, url, isMailed }`. */
export const sendInvoice = async (context, jobId, invoiceId) => {
  const job = await lockLeadAndJob(context, jobId);
  const invoice = getInvoice(context, job, invoiceId);
  const label = describeInvoice(invoice);
  if (invoice.voidedAt) {
    throw new HttpError(409, 'invoice_void', `${label} was voided.`);
  }
  await updateRow(context, 'invoices', invoice.id, { sentAt: context.now });
  await updateRow(context, 'jobs', job.id, { updatedAt: context.now });
  await recordJobActivity(context, job.id, {
    kind: 'invoice_sent',
    summary: `${label} sent`,
  });
  return postOutboundMessage(context, {
    leadId: job.leadId,
    subject: `${label} from ${context.company.name}`,
    body: buildMessageBody(invoice),
    attachment: {
      kind: 'invoice',
      id: invoice.id,
      jobId: job.id,
      label,
      amount: getNetAmount(invoice),
      pagePath: `/invoices/${invoice.id}`,
    },
  });
};
