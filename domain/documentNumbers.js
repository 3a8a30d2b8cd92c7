// Numbers of quotes, invoices and other documents, as they are stored and as people type them.
export const formatDocumentNumber = (prefix, sequenceNumber) =>
  `${prefix}-${String(sequenceNumber).padStart(4, '0')}`;

const parseDocumentNumber = (query, prefix, pattern) => {
  const digits = pattern.exec(query)?.[1];
  return digits ? formatDocumentNumber(prefix, digits) : null;
};

/** Returns `Q-0042` for a search such as `q42` or `42`, and otherwise null. */
export const parseQuoteNumber = query =>
  parseDocumentNumber(
    query.trim(),
    'Q',
    /^(?:quote)?[\s#]*(?:q[\s-]?)?0*(\d{1,9})$/i,
  );

/** Returns `INV-0042` for a search such as `inv 42`, `invoice #42` or `42`, and otherwise null. */
export const parseInvoiceNumber = query =>
  parseDocumentNumber(
    query.trim(),
    'INV',
    /^(?:invoice)?[\s#]*(?:inv[\s#.-]*)?0*(\d{1,9})$/i,
  );
