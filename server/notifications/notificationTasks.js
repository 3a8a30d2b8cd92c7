import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { scopeToCompany } from '../context.js';
import { runInTransaction } from '../database/database.js';
import {
  listCompaniesWithDueReminders,
  storeDueReminders,
} from './reminders.js';
import { listCompaniesWithOverdueMail, queueUnseenMail } from './unseenMail.js';

const EVERY_MINUTE = '* * * * *';
const RETENTION_DAYS = 90;

/** `listCompanies` resolves to `[{ companyId }]`. Each company gets its own transaction. */
const createCompanyTask = (listCompanies, runForCompany) => async context => {
  for (const { companyId } of await listCompanies(context)) {
    const companyContext = await scopeToCompany(context, companyId);
    // The next run retries a failed company, which must not delay the others.
    await runInTransaction(companyContext, runForCompany).catch(error =>
      context.logger.error(
        { err: error, companyId },
        `${runForCompany.name} failed`,
      ),
    );
  }
};

const pruneNotifications = ({ db, now }) =>
  db.execute(
    sql`DELETE FROM notifications WHERE created_at < ${addMilliseconds(now, -RETENTION_DAYS * DAY_MS)}`,
  );

export default {
  sendAppointmentReminders: {
    cron: EVERY_MINUTE,
    run: createCompanyTask(listCompaniesWithDueReminders, storeDueReminders),
  },
  mailUnseenNotifications: {
    cron: EVERY_MINUTE,
    run: createCompanyTask(listCompaniesWithOverdueMail, queueUnseenMail),
  },
  pruneNotifications: { cron: '41 8 * * *', run: pruneNotifications },
};
