import sql from 'sql-template-tag';
import { AGE_PENALTY_DELAY_MS, scoreLead } from '../../domain/leadScore.js';
import { addMilliseconds } from '../../domain/time.js';
import { runInTransaction } from '../database/database.js';
import { mergeOpenLeadCounts } from './openLeadCounts.js';

const BATCH_SIZE = 1000;

/** Resolves to the number of leads rescored. A locked lead is skipped, and the next run finds it. */
const penalizeBatch = async ({ db, now }) => {
  const leads = await db.queryRows(sql`
    SELECT * FROM leads
    WHERE status = 'new' AND NOT has_age_penalty AND created_at < ${addMilliseconds(now, -AGE_PENALTY_DELAY_MS)}
    LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED`);
  const scores = leads.map(lead => ({
    companyId: lead.companyId,
    id: lead.id,
    ...scoreLead(lead, now),
  }));
  return db.execute(sql`
    UPDATE leads SET score = aged.score, score_reasons = aged."scoreReasons", has_age_penalty = true
    FROM jsonb_to_recordset(${JSON.stringify(scores)})
      AS aged ("companyId" uuid, id uuid, score integer, "scoreReasons" text[])
    WHERE leads.company_id = aged."companyId" AND leads.id = aged.id`);
};

const applyAgePenalties = async context => {
  let rescoredCount;
  do {
    rescoredCount = await runInTransaction(context, penalizeBatch);
  } while (rescoredCount === BATCH_SIZE);
};

export default {
  applyAgePenalties: { cron: '* * * * *', run: applyAgePenalties },
  mergeOpenLeadCounts: { cron: '* * * * *', run: mergeOpenLeadCounts },
};
