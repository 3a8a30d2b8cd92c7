import { subscribe } from 'node:diagnostics_channel';

/** Call before starting a server. `listener` receives `{ method, url, config }` for each route and page. */
export const subscribeToRoutes = listener =>
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method: methods, url, config }) =>
      [methods]
        .flat()
        .filter(method => !['HEAD', 'OPTIONS'].includes(method))
        .forEach(method => listener({ method, url, config })),
    );
  });
