// A valid request for every route, so that a request with one bad part reaches the route's logic.
import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '../../test/support/apiRoutes.js';
import { buildAccountRequests } from './accountRequests.js';
import { buildForwardedRequests } from './forwardedRequests.js';
import { buildJobRequests } from './jobRequests.js';
import { buildListRequests } from './listRequests.js';
import { buildPageRequests } from './pageRequests.js';
import { buildSalesRequests } from './salesRequests.js';

const listDefaultParams = (url, ids) =>
  [...url.matchAll(/(?<=([^/]+)\/):(\w+)/g)].map(([, segment, name]) =>
    name === 'size' ? 'full' : (ids[segment] ?? randomUUID()),
  );

/**
 * A route that needs more than its path has an entry with any of: `fields` (the body, or the query
 * of a GET), `file`, `params`, `search`, `isRefused` (valid, but refused in the records' state) and
 * `isLenient` (it may keep a request that has a bad field, as a page may).
 */
export const buildValidRequests = (routes, records) => {
  const apiEntries = {
    ...buildAccountRequests(records),
    ...buildSalesRequests(records),
    ...buildJobRequests(records),
    ...buildForwardedRequests(records),
    ...buildListRequests(records),
  };
  const pageEntries = buildPageRequests(records);
  return routes.map(({ method, url }) => {
    const isPage = !url.startsWith(API_PREFIX);
    const name = `${method} ${url.replace(API_PREFIX, '')}`;
    const entry = (isPage ? pageEntries : apiEntries)[name];
    const textEncoding = isPage ? 'form' : 'json';
    return {
      name,
      method,
      url,
      isPage,
      isLenient: isPage,
      encoding: entry?.file ? 'multipart' : textEncoding,
      headers: { authorization: `Bearer ${records.owner.token}` },
      params: listDefaultParams(url, records.ids),
      fields: {},
      ...entry,
    };
  });
};
