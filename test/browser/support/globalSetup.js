// Browser tests run against the production browser build.
import { writeFile } from 'node:fs/promises';
import { build } from 'vite';
import { toProjectPath } from '../../support/shippedPaths.js';

export default async () => {
  const { output } = await build({
    configFile: 'vite.config.mjs',
    logLevel: 'error',
  });
  const sources = output
    .flatMap(chunk => chunk.moduleIds ?? [])
    .map(toProjectPath);
  await writeFile('build/webSources.json', JSON.stringify(sources));
};
