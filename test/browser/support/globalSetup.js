// Browser tests run against the production browser build.
import { build } from 'vite';

export default async () => {
  await build({ configFile: 'vite.config.mjs', logLevel: 'error' });
};
