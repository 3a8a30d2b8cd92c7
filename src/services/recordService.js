// Reads that are the same for every collection.
import kebabCase from 'lodash-es/kebabCase.js';

export const PAGE_SIZE = 50;

export const getCollectionPath = collectionName =>
  `/${kebabCase(collectionName)}`;

export const fetchRecord = (api, collectionName, id) =>
  api.get(`${getCollectionPath(collectionName)}/${encodeURIComponent(id)}`);

/** Resolves to `{ items, nextCursor }`. */
export const fetchPage = (api, path, params) =>
  api.request({
    url: path,
    params: { limit: PAGE_SIZE, ...params },
    isBackground: true,
  });
