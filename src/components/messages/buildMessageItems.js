// Groups a thread's messages into list items. FlashList's first frame holds only its last item, so
// that item has every message from `firstSequence` on. Each earlier message is an item of its own.
import partition from 'lodash-es/partition.js';

/** Returns `[{ key, type, rows: [{ message, previousCreatedAt }] }]`. */
export const buildMessageItems = (messages, firstSequence) => {
  const [earlierRows, latestRows] = partition(
    messages.map((message, index) => ({
      message,
      previousCreatedAt: messages[index - 1]?.createdAt,
    })),
    ({ message }) => message.sequence && message.sequence < firstSequence,
  );
  return [
    ...earlierRows.map(row => ({
      key: row.message.id,
      type: row.message.internal ? 'note' : row.message.sender,
      rows: [row],
    })),
    { key: 'latest', type: 'latest', rows: latestRows },
  ];
};
