import sql from 'sql-template-tag';
import { toLocalDate } from '../../domain/time.js';
import { runInTransaction } from '../database/database.js';
import { updateRow } from '../database/rows.js';
import { postOutboundMessage } from '../messages/outboundMessages.js';
import { ensureSignedCopy, getSignedCopyFilename } from './quoteDocuments.js';
import { lockQuote } from './quoteQueries.js';
import { buildQuoteAttachment } from './quoteSending.js';
import { getSignature } from './signatureStore.js';

// UTC+14: no company's date is later than the date in this zone.
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

/** Reads and commands already judge expiry by the clock. This stores it, for the feed and for reports. */
const expireQuotes = async ({ db, now }) => {
  const companies = await db.queryRows(sql`
    SELECT id, time_zone FROM companies WHERE id IN (
      SELECT company_id FROM quotes
      WHERE status IN ('draft', 'sent') AND valid_until < ${toLocalDate(now, EASTERNMOST_TIME_ZONE)})`);
  for (const { id, timeZone } of companies) {
    await db.runTransaction(transaction =>
      transaction.execute(sql`
        UPDATE quotes SET status = 'expired' WHERE company_id = ${id} AND id IN (
          SELECT id FROM quotes
          WHERE company_id = ${id} AND status IN ('draft', 'sent') AND valid_until < ${toLocalDate(now, timeZone)}
          FOR NO KEY UPDATE SKIP LOCKED)`),
    );
  }
};

const deliverSignedQuote = async (taskContext, { quoteId, signatureId }) => {
  if (taskContext.company.deletionRequestedAt) {
    return;
  }
  const fileId = await ensureSignedCopy(
    taskContext,
    await getSignature(taskContext, { id: quoteId }, signatureId),
  );
  await runInTransaction(taskContext, async context => {
    const quote = await lockQuote(context, quoteId);
    const { copySentAt } = await getSignature(context, quote, signatureId);
    if (copySentAt) {
      return;
    }
    await postOutboundMessage(context, {
      leadId: quote.leadId,
      subject: `Your signed copy of ${quote.number} from ${context.company.name}`,
      body: `Thank you for choosing ${context.company.name}. Here is your signed copy of quote ${quote.number}.`,
      attachment: buildQuoteAttachment(quote),
      mailAttachments: [{ filename: getSignedCopyFilename(quote), fileId }],
    });
    await updateRow(context, 'quote_signatures', signatureId, {
      copySentAt: context.now,
    });
  });
};

export default {
  // Every time zone's midnight falls on a quarter of an hour in UTC.
  expireQuotes: { cron: '*/15 * * * *', run: expireQuotes },
  deliverSignedQuote: { run: deliverSignedQuote },
};
