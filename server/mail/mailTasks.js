import sql from 'sql-template-tag';
import { queueTask } from '../background/queue.js';
import { runInTransaction } from '../database/database.js';
import { readFile } from '../files/fileStore.js';
import { renderTemplate } from '../pages/templates.js';

const composeMessage = async (context, { id, content }) => {
  const {
    to,
    subject,
    fromName,
    replyTo,
    paragraphs,
    action,
    attachments = [],
  } = content;
  return {
    to,
    subject,
    fromName,
    replyTo,
    // A stable Message-ID lets mail clients drop the duplicate if a crash causes a second delivery.
    messageId: `<${id}@${new URL(context.config.publicUrl).hostname}>`,
    text: [...paragraphs, action && `${action.label}: ${action.url}`]
      .filter(Boolean)
      .join('\n\n'),
    html: renderTemplate('mail/mail', content),
    attachments: await Promise.all(
      attachments.map(async ({ filename, fileId }) => ({
        filename,
        ...(await readFile(context, fileId)),
      })),
    ),
  };
};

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

const deliverMail = async (context, { mailId }, job) => {
  const mail = await context.db.queryRow(
    sql`SELECT * FROM outgoing_mails WHERE id = ${mailId}`,
  );
  if (!mail) {
    return;
  }
  try {
    await context.mailer.sendMail(await composeMessage(context, mail));
  } catch (error) {
    const isPermanent = error.responseCode >= 500;
    if (!isPermanent && job.attempts < job.max_attempts) {
      throw error;
    }
    context.logger.warn(
      { mailId, code: error.code, responseCode: error.responseCode },
      'mail delivery abandoned',
    );
    await finishDelivery(
      context,
      mail,
      isPermanent ? 'refused' : 'unreachable',
    );
    return;
  }
  await finishDelivery(context, mail, null);
};

export default { deliverMail: { run: deliverMail } };
