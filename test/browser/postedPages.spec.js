// The pages that a visitor sees after posting a form: each must pass axe.
import { DAY_MS } from '../../domain/time.js';
import { enableTwoStep, waitForMailedCode } from '../support/accounts.js';
import { getEstimateFormUrl } from '../support/intake.js';
import { createChangeOrder } from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import { createCustomerLink } from '../support/messages.js';
import { createJob, createSentQuote } from '../support/quotes.js';
import {
  expectAccessibleScreen,
  test,
} from './support/accessibilityFixture.js';
import { expect, getField } from './support/fixtures.js';
import { fillSignature } from './support/quotes.js';

// Chromium logs the status of a refused form and of an expired link.
test.use({ ignoredConsoleText: 'responded with a status of 4' });

const expectAccessibleResult = async (page, buttonName, expectedText) => {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await expect(page.getByRole('main')).toContainText(expectedText);
  await expectAccessibleScreen(page, buttonName);
};

test('a refused estimate request and its receipt are accessible', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(await getEstimateFormUrl(server, owner));
  await getField(page, 'Name').fill('Ines Carvalho');
  await expectAccessibleResult(
    page,
    'Send request',
    'Enter a phone number or an e-mail.',
  );
  await getField(page, 'Phone').fill('512 555 0177');
  await expectAccessibleResult(page, 'Send request', 'will be in touch');
});

test('a refused reply and a sent one are accessible', async ({
  page,
  owner,
}) => {
  await page.goto(
    await createCustomerLink(owner, (await createLead(owner)).id),
  );
  await expectAccessibleResult(page, 'Send message', 'Not sent.');
  await getField(page, 'Your message').fill('Is Friday free?');
  await expectAccessibleResult(page, 'Send message', 'has your message');
});

test('a signed quote is accessible', async ({ page, owner }) => {
  await page.goto((await createSentQuote(owner)).pageUrl);
  await fillSignature(page, 'Theo Brandt');
  await expectAccessibleResult(page, 'Sign and accept', 'Accepted.');
});

test('a quote is accessible after a question and after a decline', async ({
  page,
  owner,
}) => {
  await page.goto((await createSentQuote(owner)).pageUrl);
  await page.getByText('Ask a question').click();
  await getField(page, 'Your question').fill('Are gutters included?');
  await expectAccessibleResult(
    page,
    'Send question',
    'Your question was sent.',
  );
  await page.getByText('Not going ahead?').click();
  await expectAccessibleResult(
    page,
    'Decline this quote',
    'This quote was declined.',
  );
});

test('a signed change order is accessible', async ({ page, owner }) => {
  const { id } = await createChangeOrder(owner, await createJob(owner));
  await page.goto((await owner.api.post(`/change-orders/${id}/send`)).url);
  await fillSignature(page, 'Theo Brandt');
  await expectAccessibleResult(page, 'Sign change order', 'Signed');
});

test('an expired link and its renewal are accessible', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(
    await createCustomerLink(owner, (await createLead(owner)).id),
  );
  await getField(page, 'Your message').fill('Is Friday free?');
  server.clock.advance(91 * DAY_MS);
  await expectAccessibleResult(page, 'Send message', 'Copy it for later');
  await expectAccessibleResult(
    page,
    'E-mail me a new link',
    'Check your e-mail',
  );
});

test('each step of the delete-account page is accessible', async ({
  page,
  server,
  owner,
}) => {
  const { email } = owner.user;
  const { recoveryCodes } = await enableTwoStep(server, owner);
  await page.goto('/delete-account');
  await getField(page, 'E-mail').fill(email);
  await expectAccessibleResult(page, 'Send me a code', 'Check your e-mail');
  await getField(page, 'Code').fill(await waitForMailedCode(server, email));
  await expectAccessibleResult(page, 'Delete for good', 'authenticator app');
  await getField(page, 'Authenticator or recovery code').fill(recoveryCodes[0]);
  await expectAccessibleResult(page, 'Delete for good', 'is being deleted');
});
