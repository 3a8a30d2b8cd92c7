// Search over every kind of record, on the device and on the server. Both give `{ isApproximate, results }`.
import keyBy from 'lodash-es/keyBy.js';
import mapValues from 'lodash-es/mapValues.js';
import orderBy from 'lodash-es/orderBy.js';
import unionBy from 'lodash-es/unionBy.js';
import {
  parseInvoiceNumber,
  parseQuoteNumber,
} from '../../domain/documentNumbers';
import {
  buildSearchPatterns,
  createPatternMatcher,
  hasSearchResults,
  MAX_RESULTS_PER_COLLECTION,
  normalizeClaimNumber,
  parseClaimNumberTerm,
} from '../../domain/globalSearch';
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

const indexContacts = records =>
  mapValues(CONTACT_GETTERS, (getContact, collectionName) =>
    orderBy(records[collectionName], 'createdAt', 'desc').map(record => ({
      record,
      searchText: getSearchText(getContact(record, records)),
    })),
  );

// A claim is found by its number alone. A crew member's device holds its job but not its lead.
const indexClaims = records => {
  const jobsByLeadId = keyBy(records.jobs, 'leadId');
  return orderBy(records.insuranceClaims, 'updatedAt', 'desc').map(claim => {
    const { name, address } =
      records.leads?.[claim.id] ?? getSaleContact(jobsByLeadId[claim.id] ?? {});
    return {
      record: { ...claim, customerName: name, address },
      searchText: '',
    };
  });
};

export const buildSearchIndex = records => ({
  ...indexContacts(records),
  insuranceClaims: indexClaims(records),
});

const createNumberMatchers = query => {
  const quoteNumber = parseQuoteNumber(query);
  const invoiceNumber = parseInvoiceNumber(query);
  const claimTerm = parseClaimNumberTerm(query);
  return {
    quotes: quote => quoteNumber && quote.number === quoteNumber,
    jobs: job =>
      invoiceNumber &&
      job.invoices.some(invoice => invoice.number === invoiceNumber),
    insuranceClaims: claim =>
      claimTerm && normalizeClaimNumber(claim.claimNumber).includes(claimTerm),
  };
};

export const searchDevice = (searchIndex, query) => {
  const numberMatchers = createNumberMatchers(query);
  const findMatches = options => {
    const matchesText = createPatternMatcher(
      buildSearchPatterns(query, options),
    );
    return mapValues(searchIndex, (entries, collectionName) =>
      entries
        .filter(
          ({ record, searchText }) =>
            matchesText(searchText) || numberMatchers[collectionName]?.(record),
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
