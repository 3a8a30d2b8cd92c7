import { readdir, readFile, stat } from 'node:fs/promises';
import { listUnshippedPaths } from '../support/shippedPaths.js';
import { expect, test } from './support/fixtures.js';

test('the browser build ships nothing from dev/ or test/', async () => {
  // support/globalSetup.js writes the list.
  const sources = JSON.parse(await readFile('build/webSources.json', 'utf8'));
  expect(sources).toContain('App.js');
  expect(listUnshippedPaths(sources)).toEqual([]);
});

test('the bundle is served from its compressed copy, and may be cached for good', async ({
  request,
}) => {
  const filename = (await readdir('build/web/assets')).find(name =>
    name.endsWith('.js'),
  );
  const { size } = await stat(`build/web/assets/${filename}.gz`);
  const response = await request.get(`/assets/${filename}`);
  expect(response.headers()).toMatchObject({
    'content-encoding': 'gzip',
    'content-length': String(size),
    'cache-control': 'public, max-age=31536000, immutable',
  });
});
