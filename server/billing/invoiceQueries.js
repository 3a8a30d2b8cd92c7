// SQL for invoices and credit notes, which share a table.
import sql, { raw } from 'sql-template-tag';
import { describeInvoice } from '../../domain/invoices.js';
import { allocatePayments, isCreditNote } from '../../domain/jobLedger.js';
import { formatMoney } from '../../domain/numbers.js';
import { toLocalDate } from '../../domain/time.js';
import { allocateDocumentNumber } from '../database/documentNumbers.js';
import { insertRow } from '../database/rows.js';
import { recordJobActivity } from '../jobs/jobEvents.js';

export const insertInvoice = async (context, job, fields) => {
  const { db, company, now } = context;
  const billTo = await db.queryRow(
    sql`SELECT name, address FROM customers WHERE company_id = ${company.id} AND id = ${job.customerId}`,
  );
  const invoice = await insertRow(db, 'invoices', {
    ...fields,
    companyId: company.id,
    jobId: job.id,
    number: await allocateDocumentNumber(
      context,
      isCreditNote(fields) ? 'CN' : 'INV',
    ),
    billTo,
    issueDate: toLocalDate(now, company.timeZone),
    createdAt: now,
  });
  await recordJobActivity(context, job.id, {
    kind: 'invoice_issued',
    summary: `${describeInvoice(invoice)} issued for ${formatMoney(invoice.amount)}`,
  });
};

/** Stores `fieldName` of allocatePayments in `columnName` of the job's invoices, and 0 for those not in force. */
export const saveAllocatedAmounts = (
  { db, company },
  job,
  columnName,
  fieldName,
) => {
  const amountsById = JSON.stringify(
    Object.fromEntries(
      allocatePayments(job).map(invoice => [invoice.id, invoice[fieldName]]),
    ),
  );
  const amount = sql`coalesce((${amountsById}::jsonb ->> id::text)::numeric, 0)`;
  return db.execute(sql`
    UPDATE invoices SET ${raw(columnName)} = ${amount}
    WHERE company_id = ${company.id} AND job_id = ${job.id} AND ${raw(columnName)} <> ${amount}`);
};

export const readBillTo = async ({ db, company }, invoiceId) => {
  const { billTo } = await db.queryRow(
    sql`SELECT bill_to FROM invoices WHERE company_id = ${company.id} AND id = ${invoiceId}`,
  );
  return billTo;
};

/** Voids `invoice` and the credit notes against it. */
export const voidInvoiceRows = ({ db, company, now }, invoice, reason) =>
  db.execute(sql`
    UPDATE invoices SET voided_at = ${now}, void_reason = ${reason}
    WHERE company_id = ${company.id} AND job_id = ${invoice.jobId} AND ${invoice.id} IN (id, credited_invoice_id)`);
