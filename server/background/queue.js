// Queues background tasks in the caller's transaction.
import sql from 'sql-template-tag';

/**
 * The task runs scoped to the context's company. A queued task with the same `jobKey` is replaced.
 * Tasks with the same `queueName` run one at a time, across all servers.
 */
export const queueTask = (
  { db, company },
  name,
  payload,
  { runAt = null, jobKey = null, queueName = null, maxAttempts = 25 } = {},
) =>
  db.execute(sql`
    SELECT graphile_worker.add_job(
      ${name}, ${JSON.stringify({ companyId: company?.id, ...payload })}::json,
      run_at => ${runAt}, job_key => ${jobKey}, queue_name => ${queueName}, max_attempts => ${maxAttempts})`);
