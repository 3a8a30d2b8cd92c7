// A quote's PDF. A signed copy is rendered once and stored, so it never changes afterwards.
import { findSignature } from '../../domain/quotes.js';
import { getDefaultSelection } from '../../domain/quoteTotals.js';
import { runInTransaction } from '../database/database.js';
import { lockRow, updateRow } from '../database/rows.js';
import { readFile, saveFile } from '../files/fileStore.js';
import { renderQuotePdf } from '../pdf/quotePdf.js';
import { sendPdf } from '../pdf/renderPdf.js';
import { buildQuoteContent, findLatestRevision } from './quoteRevisions.js';
import { getSignature } from './signatureStore.js';

/** Resolves to the file id of the signed copy. Rendering is slow, so call it outside a transaction. */
export const ensureSignedCopy = async (outerContext, signature) => {
  if (signature.fileId) {
    return signature.fileId;
  }
  const content = await renderQuotePdf(outerContext, {
    content: signature.content,
    selection: signature.selection,
    status: 'accepted',
    issuedAt: signature.signedAt,
    signature,
  });
  return runInTransaction(outerContext, async context => {
    const stored = await lockRow(context, 'quote_signatures', signature.id);
    const fileId =
      stored.fileId ??
      (await saveFile(context, { contentType: 'application/pdf', content }));
    await updateRow(context, 'quote_signatures', signature.id, { fileId });
    return fileId;
  });
};

export const getSignedCopyFilename = quote => `${quote.number}-signed.pdf`;

export const sendSignedCopy = async (context, reply, quote, signatureId) => {
  const signature = await getSignature(context, quote, signatureId);
  const { content } = await readFile(
    context,
    await ensureSignedCopy(context, signature),
  );
  return sendPdf(reply, content, getSignedCopyFilename(quote));
};

/** Sends the signed copy when there is one, and otherwise renders `offer.content`. */
export const sendOfferPdf = async (context, reply, offer) => {
  const { quote, content, status, createdAt } = offer;
  const signature = findSignature(quote, 'accepted');
  if (signature) {
    return sendSignedCopy(context, reply, quote, signature.id);
  }
  const pdf = await renderQuotePdf(context, {
    content,
    selection: quote.selection ?? getDefaultSelection(content),
    status,
    issuedAt: createdAt,
    signature: null,
  });
  return sendPdf(reply, pdf, `${quote.number}.pdf`);
};

/** Staff get the frozen revision of a sent or accepted quote, and the current fields of any other. */
export const sendStaffPdf = async (context, reply, quote) => {
  const revision = ['sent', 'accepted'].includes(quote.status)
    ? await findLatestRevision(context, quote)
    : {
        content: await buildQuoteContent(context, quote),
        createdAt: quote.status === 'draft' ? context.now : quote.createdAt,
      };
  return sendOfferPdf(context, reply, {
    ...revision,
    quote,
    status: quote.status,
  });
};
