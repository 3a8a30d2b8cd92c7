// The PDF of an invoice or a credit note.
import { describeInvoiceDocument } from '../../domain/invoiceDocument.js';
import { INVOICE_STATUS_LABELS } from '../../domain/invoices.js';
import { formatMoney } from '../../domain/numbers.js';
import { formatInstant } from '../../domain/time.js';
import { findRecord } from '../access/records.js';
import claimCollection from '../insurance/claimCollection.js';
import { renderPdf, sendPdf } from '../pdf/renderPdf.js';
import { readBillTo } from './invoiceQueries.js';

export const buildTotalsBlock = amountRows => ({
  type: 'totals',
  rows: amountRows.map(({ amount, ...row }) => ({
    ...row,
    value: formatMoney(amount),
  })),
});

export const sendInvoicePdf = async (context, reply, job, invoice) => {
  const { title, facts, amountRows, statementRows, taxNote } =
    describeInvoiceDocument(job, invoice);
  const billTo = await readBillTo(context, invoice.id);
  // A carrier releases depreciation against an invoice that names its claim.
  const claim = await findRecord(context, claimCollection, job.leadId);
  const pdf = await renderPdf(context, {
    title: invoice.voidedAt ? `VOID ${title.toLowerCase()}` : title,
    number: invoice.number,
    facts: [
      { label: 'Bill to', value: billTo.name, detail: billTo.address },
      job.address && { label: 'Job site', value: job.address },
      ...facts,
      { label: 'Status', value: INVOICE_STATUS_LABELS[invoice.status] },
      claim && {
        label: 'Insurance claim',
        value: claim.carrier,
        detail: claim.claimNumber,
      },
    ],
    blocks: [
      { type: 'text', text: invoice.note },
      buildTotalsBlock(amountRows),
      {
        type: 'table',
        heading: `Your account on ${formatInstant(context.now, context.company.timeZone, 'MMM D, YYYY')}`,
        columns: [{ label: 'Item' }, { label: 'Amount', isNumeric: true }],
        rows: statementRows.map(row => [row.label, formatMoney(row.amount)]),
      },
      { type: 'text', text: taxNote },
    ],
  });
  return sendPdf(reply, pdf, `${invoice.number}.pdf`);
};
