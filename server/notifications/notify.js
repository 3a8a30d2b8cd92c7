// Stores notifications in the caller's transaction.
import { insertRows } from '../database/rows.js';

/** Skips null and repeated `userIds`, and the acting user. `path` is the app link that a tap opens. */
export const notifyUsers = (
  { db, company, user, now },
  { userIds, kind, title, body, path },
) => {
  const recipientIds = [...new Set(userIds)].filter(
    userId => userId && userId !== user?.id,
  );
  return insertRows(
    db,
    'notifications',
    recipientIds.map(userId => ({
      companyId: company.id,
      userId,
      kind,
      title,
      body,
      path,
      createdAt: now,
    })),
  );
};
