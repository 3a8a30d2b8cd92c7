import { subscribe } from 'node:diagnostics_channel';

const API_PREFIX = '/api/v1';

/** Call before starting a server. The returned list fills with its API routes, as `{ method, path, access }`. */
export const collectApiRoutes = () => {
  const routes = [];
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method, url, config }) => {
      if (url.startsWith(API_PREFIX) && !['HEAD', 'OPTIONS'].includes(method)) {
        routes.push({
          method,
          path: url.slice(API_PREFIX.length),
          access: config?.access,
        });
      }
    });
  });
  return routes;
};
