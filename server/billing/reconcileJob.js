// The last step of every write to a job's money: issues the credit notes that are due and stores the totals.
import { calculateJobTotals, planCreditNotes } from '../../domain/jobLedger.js';
import { updateRow } from '../database/rows.js';
import { reloadJob } from '../jobs/jobQueries.js';
import { insertInvoice, saveAllocatedAmounts } from './invoiceQueries.js';

const issueCreditNotes = async (context, job) => {
  const creditNotes = planCreditNotes(job);
  for (const creditNote of creditNotes) {
    await insertInvoice(context, job, creditNote);
  }
  return creditNotes.length > 0 ? reloadJob(context, job.id) : job;
};

/** The job must be locked. Resolves to its updated record. */
export const reconcileJob = async (context, jobId) => {
  const job = await issueCreditNotes(context, await reloadJob(context, jobId));
  const totals = { ...calculateJobTotals(job), updatedAt: context.now };
  // balance and due_now are generated columns.
  const { balance, dueNow, ...columns } = totals;
  await updateRow(context, 'jobs', jobId, columns);
  await saveAllocatedAmounts(context, job, 'open_amount', 'openAmount');
  return { ...job, ...totals };
};
