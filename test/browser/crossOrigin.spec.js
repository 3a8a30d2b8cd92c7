import { once } from 'node:events';
import { createServer } from 'node:http';
import { EMERGENCY_REQUEST, getEstimateFormUrl } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import { createCustomerLink } from '../support/messages.js';
import { expect, test as appTest } from './support/fixtures.js';

const test = appTest.extend({
  /** A blank page on a second local origin, like a contractor's own website. */
  website: async ({ page }, use) => {
    const httpServer = createServer((request, response) =>
      response.setHeader('content-type', 'text/html').end('<!doctype html>'),
    );
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    await page.goto(`http://127.0.0.1:${httpServer.address().port}`);
    await use(page);
    httpServer.close();
  },
});

const embedUrl = (website, url) =>
  website.setContent(`<iframe src="${url}"></iframe>`);

const fetchFromWebsite = (website, url, options) =>
  website.evaluate(
    args =>
      fetch(...args).then(
        response => response.status,
        () => 'blocked',
      ),
    [url, options],
  );

test('another origin can frame the estimate form', async ({
  website,
  server,
  owner,
}) => {
  await embedUrl(website, await getEstimateFormUrl(server, owner));
  await expect(website.frameLocator('iframe').locator('form')).toBeVisible();
});

test('another origin cannot frame the app or any other page', async ({
  website,
  server,
  owner,
}) => {
  const customerPageUrl = await createCustomerLink(
    owner,
    (await createLead(owner)).id,
  );
  for (const url of [
    `${server.url}/`,
    `${server.url}/settings`,
    `${server.url}/delete-account`,
    customerPageUrl,
  ]) {
    const failure = website.waitForEvent(
      'requestfailed',
      request => request.url() === url,
    );
    await embedUrl(website, url);
    expect((await failure).failure().errorText).toBe(
      'net::ERR_BLOCKED_BY_RESPONSE',
    );
  }
});

test('another origin’s script can post to intake', async ({
  website,
  server,
  owner,
}) => {
  const { intakeKey } = await owner.api.post('/company/intake-key');
  const status = await fetchFromWebsite(
    website,
    `${server.url}/api/v1/intake`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-intake-key': intakeKey,
      },
      body: JSON.stringify(EMERGENCY_REQUEST),
    },
  );
  expect(status).toBe(200);
});

test('another origin’s script cannot read any other route', async ({
  website,
  server,
  owner,
}) => {
  const headers = { authorization: `Bearer ${owner.token}` };
  expect(
    await fetchFromWebsite(website, `${server.url}/api/v1/leads`, { headers }),
  ).toBe('blocked');
  expect(await fetchFromWebsite(website, `${server.url}/api/v1/health`)).toBe(
    'blocked',
  );
});
