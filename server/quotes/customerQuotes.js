// Quotes as their customer sees them: the latest frozen revision, never a draft.
import sql from 'sql-template-tag';
import { resolveQuoteStatus } from '../../domain/quotes.js';
import { createNotFoundError } from '../http/errors.js';
import { getCompanyDate } from './quoteQueries.js';
import { findLatestRevision } from './quoteRevisions.js';

export const getQuotePagePath = quote => `/quotes/${quote.id}`;

/** Resolves to `[{ id, number, status, total, pagePath }]`, newest first. */
export const listCustomerQuotes = async (context, leadId) => {
  const quotes = await context.db.queryRows(sql`
    SELECT quote.id, quote.number, quote.customer_status AS status,
      frozen.content ->> 'validUntil' AS valid_until,
      CASE WHEN quote.status = 'accepted' THEN quote.total ELSE frozen.total END AS total
    FROM quotes quote
    JOIN quote_revisions frozen
      ON (frozen.company_id, frozen.quote_id, frozen.revision) = (quote.company_id, quote.id, quote.revision)
    WHERE quote.company_id = ${context.company.id} AND quote.lead_id = ${leadId}
    ORDER BY quote.created_at DESC`);
  return quotes.map(quote => ({
    ...quote,
    status: resolveQuoteStatus(quote, getCompanyDate(context)),
    pagePath: getQuotePagePath(quote),
  }));
};

/** Resolves to `{ quote, revision, content, createdAt, status }`. Throws a 404 unless `quote` was sent to `thread`. */
export const getCustomerOffer = async (context, thread, quote) => {
  const latest =
    quote.leadId === thread.leadId &&
    (await findLatestRevision(context, quote));
  if (!latest) {
    throw createNotFoundError();
  }
  const status = resolveQuoteStatus(
    { status: quote.customerStatus, validUntil: latest.content.validUntil },
    getCompanyDate(context),
  );
  return { ...latest, quote, status };
};
