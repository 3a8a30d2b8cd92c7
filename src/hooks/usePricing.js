// The company's pricing defaults, price book and terms.
import { EMPTY_PRICE_BOOK, EMPTY_TERMS } from '../../domain/priceBook';
import { useCompany } from './useAccount';
import { useCachedRecord, useRecord } from './useRecords';

/** Returns `{ company, priceBook }`. */
export const usePricing = () => {
  const company = useCompany();
  const priceBook = useCachedRecord('priceBooks', company.id);
  return { company, priceBook: priceBook ?? EMPTY_PRICE_BOOK };
};

/** Like useRecord. The record is blank terms when `termsId` is null. */
export const useQuoteTerms = termsId => {
  const result = useRecord('quoteTerms', termsId);
  return termsId ? result : { record: EMPTY_TERMS, error: null };
};
