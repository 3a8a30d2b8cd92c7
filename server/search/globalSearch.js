// One search over leads, customers, quotes and jobs. Typos are allowed only when nothing matches exactly.
import unionBy from 'lodash-es/unionBy.js';
import sql from 'sql-template-tag';
import { object } from 'yup';
import { textField } from '../../domain/fields.js';
import {
  buildSearchPatterns,
  hasSearchResults,
  MAX_RESULTS_PER_COLLECTION,
} from '../../domain/globalSearch.js';
import { parseQuoteNumber } from '../../domain/quotes.js';
import { validateInput } from '../../domain/validation.js';
import { whereTermMatches } from '../access/paging.js';
import { combineConditions, selectRecords } from '../access/records.js';
import customerCollection from '../customers/customerCollection.js';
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

const findMatches = async (context, query, options) => {
  const whereTextMatches = wherePatternsMatch(
    buildSearchPatterns(query, options),
  );
  const selectNewest = (collection, where) =>
    selectRecords(context, collection, {
      where,
      orderBy: sql`t.created_at DESC, t.id DESC`,
      limit: MAX_RESULTS_PER_COLLECTION,
    });

  const [leads, customers, numberedQuotes, matchingQuotes, jobs] =
    await Promise.all([
      selectNewest(leadCollection, whereTextMatches),
      selectNewest(customerCollection, whereTextMatches),
      selectNewest(quoteCollection, sql`t.number = ${parseQuoteNumber(query)}`),
      selectNewest(quoteCollection, whereTextMatches),
      selectNewest(jobCollection, whereTextMatches),
    ]);
  return {
    leads,
    customers,
    quotes: unionBy(numberedQuotes, matchingQuotes, 'id'),
    jobs,
  };
};

export const searchRecords = async (context, input) => {
  const { q } = validateInput(searchSchema, input);
  const exactResults = await findMatches(context, q, { allowsTypos: false });
  return hasSearchResults(exactResults)
    ? { isApproximate: false, results: exactResults }
    : {
        isApproximate: true,
        results: await findMatches(context, q, { allowsTypos: true }),
      };
};
