import sql from 'sql-template-tag';
import { PURGE_DELAY_DAYS } from '../../domain/accounts.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { runInTransaction } from '../database/database.js';
import { acquireLock } from '../database/rows.js';
import { purgeCompany, purgeUser } from './purge.js';

/** Each row has its own transaction, so one that fails does not hold up the rest. */
const purgeRows = async (taskContext, selectDueRows, purgeRow) => {
  for (const { id } of await taskContext.db.queryRows(selectDueRows)) {
    await runInTransaction(taskContext, async context => {
      // Another server may have purged the row since it was listed.
      await acquireLock(context.db, `purge:${id}`);
      const row = await context.db.queryRow(
        sql`${selectDueRows} AND id = ${id}`,
      );
      if (row) {
        await purgeRow(context, row);
      }
    }).catch(error =>
      taskContext.logger.error({ err: error, id }, 'purge failed'),
    );
  }
};

const purgeDeletedData = async context => {
  const cutoff = addMilliseconds(context.now, -PURGE_DELAY_DAYS * DAY_MS);
  await purgeRows(
    context,
    sql`SELECT * FROM companies WHERE deletion_requested_at <= ${cutoff}`,
    purgeCompany,
  );
  await purgeRows(
    context,
    sql`
      SELECT * FROM users WHERE deletion_requested_at <= ${cutoff} AND email IS NOT NULL
        AND company_id NOT IN (SELECT id FROM companies WHERE deletion_requested_at <= ${cutoff})`,
    purgeUser,
  );
};

export default {
  purgeDeletedData: { cron: '41 * * * *', run: purgeDeletedData },
};
