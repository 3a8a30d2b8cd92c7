// Unread state, kept per person and per message.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { integerField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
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

/** `input.sequence` is the last message seen, so a read that was queued offline leaves later ones unread. */
export const markThreadRead = async (context, threadId, input) => {
  const { db, company, user } = context;
  const thread = await getThread(context, threadId);
  const { sequence } = validateInput(readSchema, input);
  const readCount = await db.execute(sql`
    DELETE FROM unread_messages
    WHERE company_id = ${company.id} AND thread_id = ${thread.id} AND user_id = ${user.id}
      AND sequence <= ${sequence ?? thread.lastSequence}`);
  if (readCount > 0) {
    await touchThreads(context, [thread.id]);
  }
  return getThread(context, thread.id);
};

export const markAllThreadsRead = async context => {
  const rows = await context.db.queryRows(
    sql`DELETE FROM unread_messages WHERE user_id = ${context.user.id} RETURNING thread_id`,
  );
  await touchThreads(
    context,
    rows.map(row => row.threadId),
  );
};
