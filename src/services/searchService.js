// Search over every kind of record, on the device and on the server. Both give `{ isApproximate, results }`.
import mapValues from 'lodash-es/mapValues.js';
import orderBy from 'lodash-es/orderBy.js';
import unionBy from 'lodash-es/unionBy.js';
import {
  buildSearchPatterns,
  createPatternMatcher,
  hasSearchResults,
  MAX_RESULTS_PER_COLLECTION,
} from '../../domain/globalSearch';
import { parseQuoteNumber } from '../../domain/quotes';
import { getSearchText } from '../../domain/search';

const getSaleContact = record => ({
  name: record.customerName,
  phone: record.customerPhone,
  email: record.customerEmail,
  address: record.address,
});

const CONTACT_GETTERS = {
  leads: lead => lead,
  customers: customer => customer,
  quotes: (quote, records) =>
    records.leads?.[quote.leadId] ?? getSaleContact(quote),
  jobs: getSaleContact,
};

export const fetchSearchResults = (api, q) => api.get('/search', { q });

export const buildSearchIndex = records =>
  mapValues(CONTACT_GETTERS, (getContact, collectionName) =>
    orderBy(records[collectionName], 'createdAt', 'desc').map(record => ({
      record,
      searchText: getSearchText(getContact(record, records)),
    })),
  );

export const searchDevice = (searchIndex, query) => {
  const quoteNumber = parseQuoteNumber(query);
  const findMatches = options => {
    const matchesText = createPatternMatcher(
      buildSearchPatterns(query, options),
    );
    return mapValues(searchIndex, entries =>
      entries
        .filter(
          ({ record, searchText }) =>
            matchesText(searchText) ||
            (quoteNumber && record.number === quoteNumber),
        )
        .slice(0, MAX_RESULTS_PER_COLLECTION)
        .map(entry => entry.record),
    );
  };
  const exactResults = findMatches({ allowsTypos: false });
  return hasSearchResults(exactResults)
    ? { isApproximate: false, results: exactResults }
    : { isApproximate: true, results: findMatches({ allowsTypos: true }) };
};

/** Exact results replace approximate ones. Device rows stay first, so they do not move when the server answers. */
export const mergeSearches = (deviceSearch, serverSearch) => {
  if (deviceSearch.isApproximate !== serverSearch.isApproximate) {
    return deviceSearch.isApproximate ? serverSearch : deviceSearch;
  }
  return {
    ...deviceSearch,
    results: mapValues(deviceSearch.results, (records, name) =>
      unionBy(records, serverSearch.results[name], 'id'),
    ),
  };
};
