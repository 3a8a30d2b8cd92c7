import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  config: { appleTeamId: 'A1B2C3D4E5', androidCertFingerprints: ['14:6D:E9'] },
});
after(() => server.close());

const fetchAssociationFile = async name => {
  const response = await fetch(`${server.url}/.well-known/${name}`);
  assert.match(response.headers.get('content-type'), /^application\/json/);
  return response.json();
};

test('the iOS association file names the app and the Android manifest’s paths', async () => {
  const manifest = await readFile(
    'android/app/src/main/AndroidManifest.xml',
    'utf8',
  );
  const components = [...manifest.matchAll(/pathPrefix="(.+?)"/g)].map(
    ([, prefix]) => ({ '/': `${prefix}*` }),
  );
  const { applinks } = await fetchAssociationFile('apple-app-site-association');
  assert.deepEqual(applinks.details, [
    { appIDs: ['A1B2C3D4E5.com.eavesline.app'], components },
  ]);
});

test('the Android association file names the app and its certificates', async () => {
  const [{ target }] = await fetchAssociationFile('assetlinks.json');
  assert.equal(target.package_name, 'com.eavesline.app');
  assert.deepEqual(target.sha256_cert_fingerprints, ['14:6D:E9']);
});
