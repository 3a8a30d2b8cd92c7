// Gapless per-company numbering for quotes, invoices and other documents.
import sql from 'sql-template-tag';
import { formatDocumentNumber } from '../../domain/documentNumbers.js';

/** Resolves to the next number for `prefix`, such as `Q-0001`. The counter stays locked until commit. */
export const allocateDocumentNumber = async ({ db, company }, prefix) => {
  const { lastNumber } = await db.queryRow(sql`
    INSERT INTO document_counters (company_id, prefix, last_number) VALUES (${company.id}, ${prefix}, 1)
    ON CONFLICT (company_id, prefix) DO UPDATE SET last_number = document_counters.last_number + 1
    RETURNING last_number`);
  return formatDocumentNumber(prefix, lastNumber);
};
