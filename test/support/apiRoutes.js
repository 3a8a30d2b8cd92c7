import { subscribeToRoutes } from './subscribeToRoutes.js';

export const API_PREFIX = '/api/v1';

/** Call before starting a server. The returned list fills with its API routes, as `{ method, path, access }`. */
export const collectApiRoutes = () => {
  const routes = [];
  subscribeToRoutes(({ method, url, config }) => {
    if (url.startsWith(API_PREFIX)) {
      routes.push({
        method,
        path: url.slice(API_PREFIX.length),
        access: config?.access,
      });
    }
  });
  return routes;
};
