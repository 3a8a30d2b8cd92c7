// Mails the notifications that a user has not seen, because a socket cannot wake a closed app.
import sql from 'sql-template-tag';
import { formatNumber } from '../../domain/numbers.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { selectRecords } from '../access/records.js';
import { acquireLock } from '../database/rows.js';
import { queueMail } from '../mail/queueMail.js';
import notificationCollection from './notificationCollection.js';
import { listRecipients } from './recipients.js';

const MAIL_DELAY_MS = 2 * MINUTE_MS;
const MAX_LISTED_COUNT = 25;

const fromOverdueNotifications = now => sql`
  FROM notifications WHERE is_mail_pending AND created_at <= ${addMilliseconds(now, -MAIL_DELAY_MS)}`;

const composeMail = (notifications, publicUrl) => {
  if (notifications.length === 1) {
    const [{ title, body, path }] = notifications;
    return {
      subject: title,
      paragraphs: [title, body],
      action: { label: 'Open in Eavesline', url: publicUrl + path },
    };
  }
  const paragraphs = notifications
    .slice(0, MAX_LISTED_COUNT)
    .map(({ title, body, path }) => `${title}\n${body}\n${publicUrl}${path}`);
  const unlistedCount = notifications.length - paragraphs.length;
  if (unlistedCount > 0) {
    paragraphs.push(`And ${formatNumber(unlistedCount)} more in the app.`);
  }
  return {
    subject: `${notifications[0].title}, and ${formatNumber(notifications.length - 1)} more`,
    paragraphs,
    action: { label: 'See all', url: `${publicUrl}/notifications` },
  };
};

/** A user's newer notifications are claimed with the overdue one, so mails are at least MAIL_DELAY_MS apart. */
const claimPendingNotifications = ({ db, company, now }) =>
  db.queryRows(sql`
    UPDATE notifications SET is_mail_pending = false
    WHERE company_id = ${company.id} AND id = ANY(ARRAY(
      SELECT id FROM notifications
      WHERE company_id = ${company.id} AND is_mail_pending
        AND user_id IN (SELECT user_id ${fromOverdueNotifications(now)} AND company_id = ${company.id})
      FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING id, user_id`);

export const listCompaniesWithOverdueMail = ({ db, now }) =>
  db.queryRows(
    sql`SELECT DISTINCT company_id ${fromOverdueNotifications(now)}`,
  );

export const queueUnseenMail = async context => {
  await acquireLock(context.db, `unseenMail:${context.company.id}`);
  const claimedRows = await claimPendingNotifications(context);
  const claimedIds = claimedRows.map(row => row.id);
  const recipients = await listRecipients(
    context,
    claimedRows.map(row => row.userId),
  );
  for (const user of recipients.filter(
    ({ settings }) => settings.mailEnabled,
  )) {
    // Read as the recipient, which leaves out records that they can no longer see.
    const notifications = await selectRecords(
      { ...context, user },
      notificationCollection,
      {
        where: sql`t.id = ANY(${claimedIds})`,
        orderBy: sql`t.created_at, t.id`,
      },
    );
    if (notifications.length > 0) {
      await queueMail(context, {
        to: user.email,
        fromName: 'Eavesline',
        ...composeMail(notifications, context.config.publicUrl),
      });
    }
  }
};
