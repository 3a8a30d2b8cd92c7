// Serves the development browser entry, which hands in the PushGateway that the production one lacks.
import { resolve } from 'node:path';
import { build } from 'vite';
import { chromiumLaunchOptions } from '../../support/chromium.js';
import { startTestServer } from '../../support/testServer.js';
import { test as appTest } from './fixtures.js';

const WEB_DIRECTORY = resolve('build/push-web');
const BUILD_TIMEOUT_MS = 300000;

export const test = appTest.extend({
  // The headless shell denies every notification.
  launchOptions: [chromiumLaunchOptions, { scope: 'worker' }],

  // A second server on the same database, so events also cross between servers.
  gatewayServer: [
    async ({ server }, use) => {
      await build({
        configFile: 'vite.config.mjs',
        root: resolve('dev/web'),
        mode: 'development',
        logLevel: 'error',
        build: { outDir: WEB_DIRECTORY },
      });
      const gatewayServer = await startTestServer({
        peer: server,
        config: { webDirectory: WEB_DIRECTORY },
      });
      await use(gatewayServer);
      await gatewayServer.close();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  baseURL: ({ gatewayServer }, use) => use(gatewayServer.url),
});

/** Call before the page loads. Grants the permission, and keeps each Notification that the page creates. */
export const recordPushes = async page => {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.pushes = [];
    window.Notification = class extends window.Notification {
      constructor(title, options) {
        super(title, options);
        window.pushes.push(this);
      }
    };
  });
};

/** Resolves to `title: body` for each push. */
export const listPushTexts = page =>
  page.evaluate(() => window.pushes.map(push => `${push.title}: ${push.body}`));

export const clickLatestPush = page =>
  page.evaluate(() => window.pushes.at(-1).dispatchEvent(new Event('click')));
