// Stores notifications in the caller's transaction.
import { isKindMuted } from '../../domain/notifications.js';
import { insertRows } from '../database/rows.js';
import { findAccessColumns } from './notificationAccess.js';
import { listRecipients } from './recipients.js';

/** A muted kind is stored as seen: it is listed, with no banner, push or mail. */
export const buildNotificationRow = ({ company, now }, recipient, fields) => {
  const isMuted = isKindMuted(recipient.settings, fields.kind);
  return {
    ...fields,
    companyId: company.id,
    userId: recipient.id,
    seenAt: isMuted ? now : null,
    isMailPending: !isMuted,
    createdAt: now,
  };
};

/** Skips null, repeated and inactive `userIds`, and the acting user. `path` is the app link that a tap opens. */
export const notifyUsers = async (
  context,
  { userIds, kind, title, body, path },
) => {
  const recipientIds = userIds.filter(id => id && id !== context.user?.id);
  if (recipientIds.length === 0) {
    return;
  }
  const recipients = await listRecipients(context, recipientIds);
  const accessColumns = await findAccessColumns(context, path);
  const fields = { kind, title, body, path, ...accessColumns };
  await insertRows(
    context.db,
    'notifications',
    recipients.map(recipient =>
      buildNotificationRow(context, recipient, fields),
    ),
  );
};
