import { once } from 'node:events';
import { request as createRequest } from 'node:https';
import { buildRegistration } from '../support/registration.js';
import { startProductionServer } from '../support/productionServer.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  test,
} from './support/fixtures.js';

// The tests share one server process, and the last one stops it.
test.describe.configure({ mode: 'serial' });
test.use({ ignoreHTTPSErrors: true });

let productionServer;
test.beforeAll(async () => {
  productionServer = await startProductionServer();
});
test.afterAll(() => productionServer.close());

test('acceptance check 1: signing up works on the production server, over HTTPS and WSS', async ({
  page,
}) => {
  const { name, companyName, email, password } = buildRegistration();
  const receivedFrames = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) =>
      receivedFrames.push(`${new URL(socket.url()).protocol} ${payload}`),
    ),
  );
  await page.goto(productionServer.url);
  await page.getByRole('radio', { name: 'Sign up' }).click();
  await getField(page, 'Company name').fill(companyName);
  await getField(page, 'Your name').fill(name);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();

  await expect(getVisibleText(page, 'No appointments today')).toBeVisible();
  await openTab(page, 'Leads');
  await expect(
    getVisibleText(page, 'No leads yet — website requests will appear here'),
  ).toBeVisible();
  // 40 is socket.io's packet type for an accepted connection.
  await expect.poll(() => receivedFrames.join()).toContain('wss: 40');
});

test('production pages carry HSTS and a strict content policy', async ({
  request,
}) => {
  const headers = (
    await request.get(`${productionServer.url}/privacy`)
  ).headers();
  expect(headers['strict-transport-security']).toBe(
    'max-age=31536000; includeSubDomains',
  );
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers['content-security-policy']).not.toContain('unsafe');
});

test('production has no development mailbox', async ({ request }) => {
  expect((await request.get(`${productionServer.url}/dev/mail`)).status()).toBe(
    404,
  );
});

test('SIGTERM lets a request in progress finish, then exits cleanly', async () => {
  const request = createRequest(`${productionServer.url}/api/v1/auth/sign-up`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    rejectUnauthorized: false,
  });
  await once(request, 'continue');
  const exitCode = productionServer.terminate();
  await productionServer.waitForLog(/shutting down/);
  request.end(JSON.stringify(buildRegistration()));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});
