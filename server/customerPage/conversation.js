// What the customer may see of a thread. Every query here leaves out Team-only notes.
import escape from 'lodash-es/escape.js';
import takeWhile from 'lodash-es/takeWhile.js';
import sql from 'sql-template-tag';
import { isUuid } from '../../domain/fields.js';

// Together these keep the page under 50 KB. The longest message fits alone, even fully escaped.
const MAX_PAGE_MESSAGES = 15;
const MAX_PAGE_TEXT_BYTES = 12000;

const takeWithinByteLimit = messages => {
  let byteCount = 0;
  return takeWhile(messages, ({ body }) => {
    byteCount += Buffer.byteLength(escape(body));
    return byteCount <= MAX_PAGE_TEXT_BYTES;
  });
};

/** Resolves to the latest messages with a sequence below `beforeSequence`, oldest first. */
export const listCustomerMessages = async (
  { db, company },
  thread,
  beforeSequence,
) => {
  const rows = await db.queryRows(sql`
    SELECT sequence, sender, body, photo_ids, attachment, created_at,
      (SELECT name FROM users WHERE id = message.user_id AND active) AS author_name
    FROM messages message
    WHERE company_id = ${company.id} AND thread_id = ${thread.id} AND NOT internal
      AND sequence < ${beforeSequence ?? thread.lastSequence + 1}
    ORDER BY sequence DESC LIMIT ${MAX_PAGE_MESSAGES + 1}`);
  const messages = takeWithinByteLimit(rows.slice(0, MAX_PAGE_MESSAGES));
  return {
    messages: messages.reverse(),
    hasEarlierMessages: rows.length > messages.length,
  };
};

export const isPhotoInConversation = async ({ db, company }, thread, photoId) =>
  isUuid(photoId) &&
  Boolean(
    await db.queryRow(sql`
      SELECT id FROM messages
      WHERE company_id = ${company.id} AND thread_id = ${thread.id} AND NOT internal AND ${photoId} = ANY(photo_ids)
      ORDER BY sequence DESC LIMIT 1`),
  );
