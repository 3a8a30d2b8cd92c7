// Unread state, kept per person and per message.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { integerField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { ALL_ROWS } from '../access/visibility.js';
import { insertRows } from '../database/rows.js';
import { whereThreadVisible } from './threadAccess.js';
import { getThread, touchThreads } from './threads.js';

const readSchema = object({
  sequence: integerField('Sequence', { max: 1e9 }),
});

/** Resolves to the active users who may see the thread, as `[{ id, role }]`. */
export const listThreadViewers = ({ db, company }, threadId) =>
  db.queryRows(sql`
    SELECT viewer.id, viewer.role FROM threads t JOIN users viewer USING (company_id)
    WHERE t.company_id = ${company.id} AND t.id = ${threadId} AND viewer.active
      AND (viewer.role = 'owner' OR ${whereThreadVisible({ role: 'member', id: sql`viewer.id` })})`);

/** Marks `message` unread for everyone who may see it, except its author. */
export const markMessageUnread = async (context, message) => {
  const { companyId, threadId, sequence, createdAt } = message;
  const viewers = await listThreadViewers(context, threadId);
  await insertRows(
    context.db,
    'unread_messages',
    viewers
      .filter(viewer => viewer.id !== message.userId)
      .map(({ id }) => ({
        companyId,
        threadId,
        userId: id,
        sequence,
        createdAt,
      })),
  );
};

// A notification of a message that has been read must not be e-mailed as unseen.
const markNotificationsSeen = ({ db, company, user, now }, threadIds) =>
  db.execute(sql`
    UPDATE notifications SET seen_at = ${now}
    WHERE user_id = ${user.id} AND seen_at IS NULL AND kind = 'customer_message' AND path IN (
      SELECT '/threads/' || id FROM unnest(${threadIds}::uuid[]) AS thread (id)
      WHERE NOT EXISTS (
        SELECT FROM unread_messages
        WHERE company_id = ${company.id} AND thread_id = thread.id AND user_id = ${user.id}))`);

const markMessagesRead = async (context, condition) => {
  const { db, company, user } = context;
  const rows = await db.queryRows(sql`
    DELETE FROM unread_messages WHERE company_id = ${company.id} AND user_id = ${user.id} AND ${condition}
    RETURNING thread_id`);
  const threadIds = [...new Set(rows.map(row => row.threadId))];
  await touchThreads(context, threadIds);
  await markNotificationsSeen(context, threadIds);
};

/** `input.sequence` is the last message seen, so a read that was queued offline leaves later ones unread. */
export const markThreadRead = async (context, threadId, input) => {
  const { id, lastSequence } = await getThread(context, threadId);
  const { sequence } = validateInput(readSchema, input);
  await markMessagesRead(
    context,
    sql`thread_id = ${id} AND sequence <= ${sequence ?? lastSequence}`,
  );
  return getThread(context, id);
};

export const markAllThreadsRead = context =>
  markMessagesRead(context, ALL_ROWS);
