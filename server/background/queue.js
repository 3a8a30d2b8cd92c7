// Queues background tasks in the caller's transaction.
import sql from 'sql-template-tag';

/** A queued task with the same `jobKey` is replaced. The task runs scoped to the context's company. */
export const queueTask = (
  { db, company },
  name,
  payload,
  { runAt = null, jobKey = null, maxAttempts = 25 } = {},
) =>
  db.execute(sql`
    SELECT graphile_worker.add_job(
      ${name}, ${JSON.stringify({ companyId: company?.id, ...payload })}::json,
      run_at => ${runAt}, job_key => ${jobKey}, max_attempts => ${maxAttempts})`);
