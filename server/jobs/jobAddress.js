// Correcting a job's site address. The accepted quote keeps the address that it had.
import sql from 'sql-template-tag';
import { buildSiteSearchText, jobAddressSchema } from '../../domain/jobs.js';
import { describeChanges } from '../../domain/leadDetails.js';
import { validateInput } from '../../domain/validation.js';
import { saveLeadEdit } from '../customers/contactEdits.js';
import { lockRow, updateRow } from '../database/rows.js';
import { notifyOfJob, recordJobActivity } from './jobEvents.js';
import { lockLeadAndJob, reloadJob } from './jobQueries.js';

export const buildAddressColumns = async (
  { db, company },
  { customerId, address, scope },
) => {
  const customer = await db.queryRow(
    sql`SELECT search_text FROM customers WHERE company_id = ${company.id} AND id = ${customerId}`,
  );
  const siteSearchText = buildSiteSearchText({ address, scope });
  return {
    address,
    siteSearchText,
    searchText: customer.searchText + siteSearchText,
  };
};

export const correctJobAddress = async (context, jobId, input) => {
  const job = await lockLeadAndJob(context, jobId);
  const { address } = validateInput(jobAddressSchema, input);
  if (address === job.address) {
    return job;
  }
  const correctedJob = { ...job, address };
  await updateRow(context, 'jobs', job.id, {
    ...(await buildAddressColumns(context, correctedJob)),
    updatedAt: context.now,
  });
  // The lead is the same site, and holds the map pin that Navigate prefers.
  const lead = await lockRow(context, 'leads', job.leadId);
  if (lead.address !== address) {
    await saveLeadEdit(context, lead, { address });
  }
  await recordJobActivity(context, job.id, {
    kind: 'edited',
    summary: 'Site address changed',
    details: describeChanges(job, { address }),
  });
  await notifyOfJob(context, correctedJob, { title: 'Site address changed' });
  return reloadJob(context, job.id);
};
