// Adds `hostWebsite(html)`, which serves a contractor's page on another origin and resolves to its URL.
import Fastify from 'fastify';
import { test as appTest } from './fixtures.js';

export const test = appTest.extend({
  hostWebsite: async ({}, use) => {
    const website = Fastify({ forceCloseConnections: true });
    await use(html => {
      website.get('/', (request, reply) =>
        reply.type('text/html; charset=utf-8').send(html),
      );
      return website.listen({ host: '127.0.0.1', port: 0 });
    });
    await website.close();
  },
});
