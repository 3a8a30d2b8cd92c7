// SQL for quote signatures. Callers have checked access to the quote.
import sql from 'sql-template-tag';
import { isUuid } from '../../domain/fields.js';
import { calculateQuote } from '../../domain/quoteTotals.js';
import { SIGNATURE_CONSENT_TEXT } from '../../domain/signatures.js';
import { queueTask } from '../background/queue.js';
import { insertRow, updateRow } from '../database/rows.js';
import { createNotFoundError } from '../http/errors.js';
import { retainContentPhotos } from './quoteRevisions.js';

export const getSignature = async ({ db, company }, quote, signatureId) => {
  const signature =
    isUuid(signatureId) &&
    (await db.queryRow(sql`
      SELECT * FROM quote_signatures
      WHERE company_id = ${company.id} AND quote_id = ${quote.id} AND id = ${signatureId}`));
  if (!signature) {
    throw createNotFoundError();
  }
  return signature;
};

const publishSignature = async (context, { id, quoteId, state }) => {
  // Quote records list their signatures, so the feed must send the quote again.
  await context.db.execute(
    sql`UPDATE quotes SET version = version WHERE company_id = ${context.company.id} AND id = ${quoteId}`,
  );
  if (state === 'accepted') {
    await queueTask(context, 'deliverSignedQuote', {
      quoteId,
      signatureId: id,
    });
  }
};

export const insertSignature = async (context, quote, fields) => {
  const { consent, ...columns } = fields;
  const signature = await insertRow(context.db, 'quote_signatures', {
    ...columns,
    companyId: context.company.id,
    quoteId: quote.id,
    total: calculateQuote(fields.content, fields.selection).total,
    consentText: SIGNATURE_CONSENT_TEXT,
    method: context.user ? 'in_person' : 'link',
    witnessId: context.user?.id,
    createdAt: context.now,
  });
  await retainContentPhotos(context, fields.content);
  await publishSignature(context, signature);
  return signature;
};

export const setSignatureState = async (context, signature, state) => {
  await updateRow(context, 'quote_signatures', signature.id, { state });
  await publishSignature(context, { ...signature, state });
};
