// Notifications about writes whose sender lost access to the record before they arrived.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { isOwner } from '../../domain/access.js';
import { textField } from '../../domain/fields.js';
import { addMilliseconds, HOUR_MS } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { notifyUsers } from '../notifications/notify.js';
import { listOwnerIds } from '../team/userQueries.js';

const APP_PATH_PATTERN = /^(\/[\w-]+)+$/;

const refusalSchema = object({
  description: textField('Description', { required: true, maxLength: 1000 }),
  path: textField('Path', {
    maxLength: 200,
    defaultValue: '/notifications',
  }).test('isAppPath', 'Path must be a link in the app.', path =>
    APP_PATH_PATTERN.test(path),
  ),
});

/** The write is about to disappear from its sender's device, along with the record. */
export const notifySender = (context, notification) =>
  notifyUsers(
    { ...context, user: null },
    { ...notification, userIds: [context.user.id], kind: 'write_forwarded' },
  );

const wasSentRecently = async (
  { db, company, now },
  { userIds, title, body, path },
) =>
  (await db.execute(sql`
    SELECT FROM notifications
    WHERE company_id = ${company.id} AND user_id = ANY(${userIds}) AND created_at > ${addMilliseconds(now, -HOUR_MS)}
      AND title = ${title} AND body = ${body} AND path = ${path}`)) > 0;

/** Tells the owners of a write that waits on a member's device. Like writes, such as 100 photos, count as one. */
export const reportRefusal = async (context, input) => {
  const { description, path } = validateInput(refusalSchema, input);
  if (isOwner(context.user)) {
    return;
  }
  const notification = {
    userIds: await listOwnerIds(context),
    kind: 'write_refused',
    title: `A change from ${context.user.name} wasn’t saved`,
    body: `“${description}” arrived after they lost access. Give it back, and they can send the change again.`,
    path,
  };
  if (!(await wasSentRecently(context, notification))) {
    await notifyUsers(context, notification);
  }
};
