// Converts quotes to the text that the Quote Builder's fields start with.
import { formatNumber } from '../../domain/numbers';
import { pickQuoteFields, quoteSchema } from '../../domain/quoteSchema';
import { getMainOption } from '../../domain/quoteTiers';

/** `defaults` comes from buildQuoteDefaults. */
export const toQuoteFormValues = (quote, defaults) => ({
  ...pickQuoteFields(quote),
  // A repair stores no roof, so changing its kind starts from the company's defaults.
  ...(quote.kind === 'repair' && {
    ...getMainOption(defaults),
    wastePct: defaults.wastePct,
  }),
  footprintSqft: quote.footprintSqft ? formatNumber(quote.footprintSqft) : '',
  discount: Number(quote.discount) > 0 ? quote.discount : '',
  taxPct: formatNumber(quote.taxPct),
});

/** A copy keeps the prices of `sourceQuote`, and takes today's terms and validity. */
export const buildNewQuote = ({ defaults, lead, sourceQuote }) => {
  // The pitch has no default, because a wrong one that goes unnoticed misprices the whole roof.
  const measurements = {
    kind: sourceQuote?.kind === 'repair' ? 'repair' : 'simple',
    footprintSqft: lead.footprintSqft,
    pitchRise: null,
    sections: [],
  };
  if (!sourceQuote) {
    return { ...quoteSchema.getDefault(), ...defaults, ...measurements };
  }
  return {
    ...sourceQuote,
    ...(sourceQuote.leadId !== lead.id && measurements),
    termsId: defaults.termsId,
    validUntil: defaults.validUntil,
  };
};
