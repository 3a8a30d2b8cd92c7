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
import { combineConditions, selectRecords } from '../access/records.js';
import customerCollection from '../customers/customerCollection.js';
import jobCollection from '../jobs/jobCollection.js';
import leadCollection from '../leads/leadCollection.js';
import quoteCollection from '../quotes/quoteCollection.js';

const searchSchema = object({
  q: textField('Search', { required: true, maxLength: 200 }),
});

// Typo patterns hold only letters, spaces and `_`. As one regular expression they use the trigram
// index; as dozens of LIKEs, their matches are overestimated and the whole company is scanned.
const whereAnyPatternMatches = (patterns, searchText) =>
  patterns.length === 1
    ? sql`${searchText} LIKE ${`%${patterns[0]}%`}`
    : sql`${searchText} ~ ${patterns.join('|').replaceAll('_', '.')}`;

const wherePatternsMatch = (patternsByTerm, searchText) =>
  patternsByTerm.length === 0
    ? sql`false`
    : combineConditions(
        patternsByTerm.map(patterns =>
          whereAnyPatternMatches(patterns, searchText),
        ),
      );

const findMatches = async (context, query, options) => {
  const patternsByTerm = buildSearchPatterns(query, options);
  const whereTextMatches = wherePatternsMatch(
    patternsByTerm,
    sql`t.search_text`,
  );
  const whereLeadMatches = sql`t.lead_id IN (
    SELECT id FROM leads WHERE company_id = ${context.company.id} AND ${wherePatternsMatch(patternsByTerm, sql`search_text`)})`;
  const selectNewest = (collection, where) =>
    selectRecords(context, collection, {
      where,
      orderBy: sql`t.created_at DESC, t.id DESC`,
      limit: MAX_RESULTS_PER_COLLECTION,
    });

  const [leads, customers, numberedQuotes, leadQuotes, jobs] =
    await Promise.all([
      selectNewest(leadCollection, whereTextMatches),
      selectNewest(customerCollection, whereTextMatches),
      selectNewest(quoteCollection, sql`t.number = ${parseQuoteNumber(query)}`),
      selectNewest(quoteCollection, whereLeadMatches),
      selectNewest(jobCollection, whereTextMatches),
    ]);
  return {
    leads,
    customers,
    quotes: unionBy(numberedQuotes, leadQuotes, 'id'),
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
