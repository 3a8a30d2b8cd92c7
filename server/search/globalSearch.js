// One search over leads, customers, quotes, jobs and claims. Typos are allowed only when nothing matches exactly.
import mapValues from 'lodash-es/mapValues.js';
import unionBy from 'lodash-es/unionBy.js';
import sql from 'sql-template-tag';
import { object } from 'yup';
import {
  parseInvoiceNumber,
  parseQuoteNumber,
} from '../../domain/documentNumbers.js';
import { textField } from '../../domain/fields.js';
import {
  buildSearchPatterns,
  hasSearchResults,
  MAX_RESULTS_PER_COLLECTION,
  parseClaimNumberTerm,
} from '../../domain/globalSearch.js';
import { validateInput } from '../../domain/validation.js';
import { whereTermMatches } from '../access/paging.js';
import { combineConditions, selectRecords } from '../access/records.js';
import customerCollection from '../customers/customerCollection.js';
import claimCollection from '../insurance/claimCollection.js';
import jobCollection from '../jobs/jobCollection.js';
import leadCollection from '../leads/leadCollection.js';
import quoteCollection from '../quotes/quoteCollection.js';

const searchSchema = object({
  q: textField('Search', { required: true, maxLength: 200 }),
});

// Regular expressions use the trigram index. As dozens of LIKEs, a typo's matches are
// overestimated and the whole company is scanned.
const wherePatternMatches = ({ term, typoPatterns }) =>
  typoPatterns
    ? sql`t.search_text ~ ANY(${typoPatterns})`
    : whereTermMatches(term);

const wherePatternsMatch = patterns =>
  patterns.length === 0
    ? sql`false`
    : combineConditions(patterns.map(wherePatternMatches));

const claimResults = {
  ...claimCollection,
  selectRelated: () =>
    sql`SELECT name, address FROM leads WHERE company_id = t.company_id AND id = t.id`,
  computeFields: () => ({
    customerName: sql`related.name`,
    address: sql`related.address`,
  }),
};

const findByText = async (context, query, options) => {
  const where = wherePatternsMatch(buildSearchPatterns(query, options));
  const [leads, customers, quotes, jobs] = await Promise.all(
    [leadCollection, customerCollection, quoteCollection, jobCollection].map(
      collection =>
        selectRecords(context, collection, {
          where,
          orderBy: sql`t.created_at DESC, t.id DESC`,
          limit: MAX_RESULTS_PER_COLLECTION,
        }),
    ),
  );
  return { leads, customers, quotes, jobs, insuranceClaims: [] };
};

const findByNumber = async (context, query) => {
  const quoteNumber = parseQuoteNumber(query);
  const invoiceNumber = parseInvoiceNumber(query);
  const claimTerm = parseClaimNumberTerm(query);
  const [quotes, jobs, insuranceClaims] = await Promise.all([
    quoteNumber &&
      selectRecords(context, quoteCollection, {
        where: sql`t.number = ${quoteNumber}`,
      }),
    invoiceNumber &&
      selectRecords(context, jobCollection, {
        where: sql`t.id = (SELECT job_id FROM invoices WHERE company_id = ${context.company.id} AND number = ${invoiceNumber})`,
      }),
    claimTerm &&
      selectRecords(context, claimResults, {
        where: whereTermMatches(claimTerm),
        // A whole number comes before the longer ones that contain it.
        orderBy: sql`length(t.search_text), t.updated_at DESC`,
        limit: MAX_RESULTS_PER_COLLECTION,
      }),
  ]);
  return { quotes, jobs, insuranceClaims };
};

export const searchRecords = async (context, input) => {
  const { q } = validateInput(searchSchema, input);
  const [numberResults, textResults] = await Promise.all([
    findByNumber(context, q),
    findByText(context, q, { allowsTypos: false }),
  ]);
  const exactResults = mapValues(textResults, (records, name) =>
    unionBy(numberResults[name], records, 'id'),
  );
  return hasSearchResults(exactResults)
    ? { isApproximate: false, results: exactResults }
    : {
        isApproximate: true,
        results: await findByText(context, q, { allowsTypos: true }),
      };
};
