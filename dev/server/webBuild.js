// Builds the development browser entry, and rebuilds it when a source file changes.
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

export const DEV_WEB_DIRECTORY = resolvePath('../../build/dev-web');

/** Resolves when the first build has finished. */
export const startWebBuild = async () => {
  const watcher = await build({
    configFile: resolvePath('../../vite.config.mjs'),
    root: resolvePath('../web'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir: DEV_WEB_DIRECTORY, sourcemap: true, watch: {} },
  });
  await new Promise((resolve, reject) => {
    watcher.on('event', ({ code, error }) => {
      if (code === 'END') {
        resolve();
      } else if (code === 'ERROR') {
        reject(error);
      }
    });
  });
};
