// The change orders and invoices that a lead's customer may see.
import sql from 'sql-template-tag';
import {
  CUSTOMER_STATUS_LABELS,
  describeChangeOrder,
  getCustomerStatus,
} from '../../domain/changeOrders.js';
import {
  describeInvoice,
  INVOICE_STATUS_LABELS,
} from '../../domain/invoices.js';
import { getNetAmount } from '../../domain/jobLedger.js';
import { selectRecords } from '../access/records.js';
import changeOrderCollection from '../changeOrders/changeOrderCollection.js';
import { selectLeadJobs } from '../jobs/jobQueries.js';
import { listInvoices } from './invoices.js';

const listChangeOrderLinks = async (context, job) => {
  const changeOrders = await selectRecords(context, changeOrderCollection, {
    where: sql`t.job_id = ${job.id}`,
    orderBy: sql`t.created_at`,
  });
  return changeOrders
    .map(changeOrder => ({
      label: describeChangeOrder(changeOrder),
      status: CUSTOMER_STATUS_LABELS[getCustomerStatus(job, changeOrder)],
      amount: changeOrder.total,
      pagePath: `/change-orders/${changeOrder.id}`,
    }))
    .filter(link => link.status);
};

const listInvoiceLinks = (context, job) =>
  listInvoices(context, job).map(invoice => ({
    label: describeInvoice(invoice),
    status: INVOICE_STATUS_LABELS[invoice.status],
    amount: getNetAmount(invoice),
    pagePath: `/invoices/${invoice.id}`,
  }));

/** Resolves to `[{ label, status, amount, pagePath }]`, with `status` as display text. */
export const listCustomerBilling = async (context, leadId) => {
  const links = [];
  for (const job of await selectLeadJobs(context, leadId)) {
    links.push(
      ...(await listChangeOrderLinks(context, job)),
      ...listInvoiceLinks(context, job),
    );
  }
  return links;
};
