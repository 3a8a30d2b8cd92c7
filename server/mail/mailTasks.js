import sql from 'sql-template-tag';
import { queueTask } from '../background/queue.js';
import { runInTransaction } from '../database/database.js';
import { consumeLimit } from '../limits/limitPolicies.js';
import { composeMail } from './composeMail.js';

/** `failureReason` is null for a delivered mail. */
const finishDelivery = (taskContext, { id, resultTask }, failureReason) =>
  runInTransaction(taskContext, async context => {
    await context.db.execute(sql`DELETE FROM outgoing_mails WHERE id = ${id}`);
    if (resultTask) {
      await queueTask(context, resultTask.name, {
        ...resultTask.payload,
        mailId: id,
        isDelivered: failureReason === null,
        failureReason,
      });
    }
  });

// Other permanent SMTP errors, such as a refused login, are faults of the setup and not of the mail.
const MAIL_SPECIFIC_COMMANDS = ['RCPT TO', 'DATA'];

/** Returns a key of MAIL_FAILURE_MESSAGES. Only 'unreachable' is worth another attempt. */
const classifyFailure = ({ code, responseCode, command }) => {
  if (code === 'rate_limited') {
    return 'limit_reached';
  }
  return responseCode >= 500 && MAIL_SPECIFIC_COMMANDS.includes(command)
    ? 'refused'
    : 'unreachable';
};

const deliverMail = async (context, { mailId }, job) => {
  const { db, company, mailer, logger } = context;
  const mail = await db.queryRow(
    sql`SELECT * FROM outgoing_mails WHERE id = ${mailId}`,
  );
  if (!mail || company?.deletionRequestedAt) {
    return;
  }
  let failureReason = null;
  try {
    if (mail.content.isToCustomer && job.attempts === 1) {
      await consumeLimit(context, 'mailsPerCompany', company.id);
    }
    await mailer.sendMail(await composeMail(context, mail));
  } catch (error) {
    failureReason = classifyFailure(error);
    if (failureReason === 'unreachable' && job.attempts < job.max_attempts) {
      throw error;
    }
    logger.warn(
      { mailId, code: error.code, responseCode: error.responseCode },
      'mail delivery abandoned',
    );
  }
  await finishDelivery(context, mail, failureReason);
};

export default { deliverMail: { run: deliverMail } };
