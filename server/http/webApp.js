// Serves the browser build. Unknown page paths get index.html, so app links survive a reload.
import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import { createNotFoundError } from './errors.js';

const setCacheHeader = (reply, path) => {
  const hasContentHash = /-[\w-]{8}\.\w+$/.test(basename(path));
  reply.header(
    'cache-control',
    hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
};

export const registerWebApp = async (app, { webDirectory }) => {
  await app.register(fastifyStatic, {
    root: webDirectory,
    cacheControl: false,
    setHeaders: setCacheHeader,
  });
  app.setNotFoundHandler((request, reply) => {
    if (
      request.method === 'GET' &&
      request.headers.accept?.includes('text/html')
    ) {
      return reply.sendFile('index.html');
    }
    throw createNotFoundError();
  });
};
