// A job's costs. They leave no timeline entry, because members read the timeline.
import sql from 'sql-template-tag';
import { findEntry } from '../../domain/entryLists.js';
import {
  calculateMargin,
  jobCostSchema,
  MAX_COST_COUNT,
} from '../../domain/jobCosts.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { resolveEntryId } from '../access/entries.js';
import { getRecord, lockRecord } from '../access/records.js';
import { insertRows, updateRow } from '../database/rows.js';
import { getJob } from '../jobs/jobQueries.js';
import jobCostCollection from './jobCostCollection.js';

// Rewrites the row with no visible change, so the change feed sends its costs again.
const touchJob = ({ db, company }, jobId) =>
  db.execute(
    sql`UPDATE jobs SET updated_at = updated_at WHERE company_id = ${company.id} AND id = ${jobId}`,
  );

export const getJobCosts = (context, jobId) =>
  getRecord(context, jobCostCollection, jobId);

export const getJobMargin = async (context, jobId) =>
  calculateMargin(
    await getJob(context, jobId),
    (await getJobCosts(context, jobId)).items,
  );

/** Adds a cost, or replaces the one with `input.id`. */
export const saveJobCost = async (context, jobId, input) => {
  const { db, company, now } = context;
  const { items } = await lockRecord(context, jobCostCollection, jobId);
  const id = resolveEntryId(input);
  const cost = validateInput(jobCostSchema, input);
  if (findEntry(items, id)) {
    await updateRow(context, 'job_costs', id, cost);
  } else if (items.length < MAX_COST_COUNT) {
    await insertRows(db, 'job_costs', [
      { ...cost, id, jobId, companyId: company.id, createdAt: now },
    ]);
  } else {
    throw new InputError({
      amount: `A job can have up to ${MAX_COST_COUNT} costs.`,
    });
  }
  await touchJob(context, jobId);
  return { id, ...cost };
};

export const removeJobCost = async (context, jobId, costId) => {
  const { db, company } = context;
  const { items } = await lockRecord(context, jobCostCollection, jobId);
  if (findEntry(items, costId)) {
    await db.execute(
      sql`DELETE FROM job_costs WHERE company_id = ${company.id} AND id = ${costId}`,
    );
    await touchJob(context, jobId);
  }
};
