// An invoice or a credit note on the customer's page.
import { findEntry } from '../../domain/entryLists.js';
import { describeInvoiceDocument } from '../../domain/invoiceDocument.js';
import { INVOICE_STATUS_LABELS } from '../../domain/invoices.js';
import { resolveCustomerLink } from '../customerPage/customerLinks.js';
import { createNotFoundError } from '../http/errors.js';
import { selectLeadJobs } from '../jobs/jobQueries.js';
import { sendPage } from '../pages/templates.js';
import { sendInvoicePdf } from './invoicePdf.js';
import { readBillTo } from './invoiceQueries.js';
import { getInvoice } from './invoices.js';

const resolveInvoiceLink = async request => {
  const { context, thread, basePath } = await resolveCustomerLink(request);
  const { id } = request.params;
  const jobs = await selectLeadJobs(context, thread.leadId);
  const job = jobs.find(({ invoices }) => findEntry(invoices, id));
  if (!job) {
    throw createNotFoundError();
  }
  return { context, basePath, job, invoice: getInvoice(context, job, id) };
};

export default async site => {
  site.get('/c/:token/invoices/:id', async (request, reply) => {
    const { context, basePath, job, invoice } =
      await resolveInvoiceLink(request);
    return sendPage(reply, 'billing/invoice', {
      ...describeInvoiceDocument(job, invoice),
      company: context.company,
      stylesheets: ['billing.css'],
      basePath,
      invoice,
      statusLabel: INVOICE_STATUS_LABELS[invoice.status],
      billTo: await readBillTo(context, invoice.id),
      siteAddress: job.address,
    });
  });

  site.get('/c/:token/invoices/:id/pdf', async (request, reply) => {
    const { context, job, invoice } = await resolveInvoiceLink(request);
    return sendInvoicePdf(context, reply, job, invoice);
  });
};
