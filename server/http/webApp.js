// Serves the browser build. Unknown page paths get index.html, so app links survive a reload.
import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import { createNotFoundError } from './errors.js';

const setCacheHeader = (reply, path) => {
  const hasContentHash = /-[\w-]{8}\.\w+(\.gz)?$/.test(basename(path));
  reply.header(
    'cache-control',
    hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
};

export const registerWebApp = async (app, { webDirectory }) => {
  await app.register(fastifyStatic, {
    root: webDirectory,
    cacheControl: false,
    // The build writes a .gz beside each large file. Compressing the bundle for a request takes 0.2 s.
    preCompressed: true,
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
