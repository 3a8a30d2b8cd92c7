// The one place where a message is added to a thread.
import { summarizeLastMessage } from '../../domain/messages.js';
import { insertRow, updateRow } from '../database/rows.js';

/** `thread` must come from lockThread. Resolves to the inserted row. */
export const appendMessage = async (context, thread, fields) => {
  const message = await insertRow(context.db, 'messages', {
    ...fields,
    companyId: context.company.id,
    threadId: thread.id,
    sequence: thread.lastSequence + 1,
    createdAt: context.now,
  });
  await updateRow(context, 'threads', thread.id, {
    ...summarizeLastMessage(message),
    lastSequence: message.sequence,
  });
  return message;
};
