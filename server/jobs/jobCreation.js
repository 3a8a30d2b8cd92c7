// Turns an accepted quote into a job. The job takes the quote's id, so writes queued behind an
// offline acceptance find it even when another acceptance arrived first.
import sql from 'sql-template-tag';
import { formatMoney } from '../../domain/numbers.js';
import { insertRow } from '../database/rows.js';
import { buildAddressColumns } from './jobAddress.js';
import { recordJobActivity } from './jobEvents.js';
import { reloadJob } from './jobQueries.js';

/** Resolves to the quote's job, creating it on the first call. The caller holds the quote's lock. */
export const createJobFromQuote = async (
  context,
  {
    quoteId,
    leadId,
    customerId,
    soldById,
    address,
    scope,
    contractTotal,
    createdAt,
  },
) => {
  const { db, company, now } = context;
  const existingJob = await db.queryRow(
    sql`SELECT id FROM jobs WHERE company_id = ${company.id} AND quote_id = ${quoteId}`,
  );
  if (existingJob) {
    return reloadJob(context, existingJob.id);
  }
  const job = await insertRow(db, 'jobs', {
    id: quoteId,
    companyId: company.id,
    quoteId,
    leadId,
    customerId,
    soldById,
    ...(await buildAddressColumns(context, { customerId, address, scope })),
    scope,
    contractTotal,
    createdAt,
    updatedAt: now,
  });
  await recordJobActivity(context, job.id, {
    kind: 'created',
    summary: `Sold on quote ${scope.quoteNumber} for ${formatMoney(contractTotal)}`,
    at: createdAt,
  });
  return reloadJob(context, job.id);
};
