// Frozen revisions. A revision's `content` is everything that the customer reads: the quote's
// editable fields plus `number`, `customerName`, `address`, `terms`, `cancellationNotice` and `photos`.
import isEqual from 'lodash-es/isEqual.js';
import sql from 'sql-template-tag';
import { pickQuoteFields } from '../../domain/quoteSchema.js';
import { calculateQuote } from '../../domain/quoteTotals.js';
import { insertRows } from '../database/rows.js';
import {
  listSharedPhotos,
  retainQuotedPhotos,
} from '../photos/sharedPhotos.js';
import { getTerms } from '../pricing/pricing.js';

/** Without `photos`, the content holds the photos that are shared with the customer now. */
export const buildQuoteContent = async (context, quote, photos) => ({
  ...pickQuoteFields(quote),
  ...(await getTerms(context, quote.termsId)),
  number: quote.number,
  customerName: quote.customerName,
  address: quote.address,
  photos: photos ?? (await listSharedPhotos(context, quote.leadId)),
});

/** Resolves to `{ revision, content, createdAt }`, or null when nothing was frozen yet. */
export const findLatestRevision = ({ db, company }, quote) =>
  db.queryRow(sql`
    SELECT revision, content, created_at FROM quote_revisions
    WHERE company_id = ${company.id} AND quote_id = ${quote.id} AND revision = ${quote.revision}`);

export const retainContentPhotos = (context, content) =>
  retainQuotedPhotos(
    context,
    content.photos.map(photo => photo.id),
  );

/** Resolves to the number of the revision that holds `content`, which is new unless the latest one does. */
export const freezeRevision = async (context, quote, content) => {
  const latest = await findLatestRevision(context, quote);
  if (isEqual(latest?.content, content)) {
    return quote.revision;
  }
  const revision = quote.revision + 1;
  await insertRows(context.db, 'quote_revisions', [
    {
      companyId: context.company.id,
      quoteId: quote.id,
      revision,
      content,
      total: calculateQuote(content).total,
      createdAt: context.now,
    },
  ]);
  await retainContentPhotos(context, content);
  return revision;
};
