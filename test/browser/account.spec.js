import { readFile } from 'node:fs/promises';
import { TOTP } from 'otpauth';
import { TEST_PASSWORD, waitForMailedCode } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { createCustomerLink } from '../support/messages.js';
import { createPhotoFile } from '../support/photos.js';
import { readZipEntries } from '../support/zip.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

const submitCredentials = async (page, { user }) => {
  await getField(page, 'E-mail').fill(user.email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
};

test('acceptance check 11: an owner who confirms deletion is signed out and cannot sign in', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/settings');
  await getButton(page, 'Request data deletion').click();
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete company').click();
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.reload();
  await submitCredentials(page, owner);
  await expect(
    getVisibleText(page, 'This account is no longer active.'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the export is offered before deletion and downloads as a ZIP', async ({
  page,
  owner,
}) => {
  await createLead(owner);
  await signIn(page, owner, '/settings/deletion');
  await getButton(page, 'Export data first').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download everything').click();
  const entries = await readZipEntries(
    await readFile(await (await download).path()),
  );
  expect(entries['leads.csv'].toString()).toContain('Theo Brandt');
});

test('a forgotten password is reset with a mailed code', async ({
  page,
  server,
  owner,
}) => {
  await page.goto('/');
  await getField(page, 'E-mail').fill(owner.user.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Code').fill(
    await waitForMailedCode(server, owner.user.email),
  );
  await getField(page, 'New password').fill('drip edge and valley metal');
  await getButton(page, 'Change password').click();
  await expect(getVisibleText(page, 'No appointments today')).toBeVisible();
});

test('two-step sign-in is set up, and a recovery code then signs in', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/settings');
  await getButton(page, 'Two-step sign-in').click();
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Set up').click();
  const secret = await getVisibleText(page, /^(\w{4} ){7}\w{4}$/).textContent();
  await getField(page, 'Code').fill(new TOTP({ secret }).generate());
  await getButton(page, 'Turn on').click();
  const recoveryCode = await getVisibleText(page, /^\w{5}-\w{5}$/)
    .first()
    .textContent();
  await getButton(page, 'I’ve saved them').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();

  await submitCredentials(page, owner);
  await getField(page, 'Code').fill(recoveryCode);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'No appointments today')).toBeVisible();
});

test('the sign-in e-mail is changed with a code sent to the new address', async ({
  page,
  server,
  owner,
}) => {
  const email = `new-${owner.user.email}`;
  await signIn(page, owner, '/settings');
  await getButton(page, 'Change e-mail').click();
  await getField(page, 'New e-mail').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Code').fill(await waitForMailedCode(server, email));
  await getButton(page, 'Change e-mail').click();
  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('the company’s logo and license number reach the customer’s page', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/settings/company');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add logo').click();
  await (await fileChooser).setFiles(await createPhotoFile());
  await expect(getButton(page, 'Replace logo')).toBeVisible();
  await getField(page, 'License number').fill('RCAT-0312');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();

  await page.goto(
    await createCustomerLink(owner, (await createLead(owner)).id),
  );
  await expect(page.getByText('RCAT-0312')).toBeVisible();
  await expect(page.locator('img[src^="/logos/"]')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});
