import { readFile } from 'node:fs/promises';
import { generateEmail } from '../support/accounts.js';
import { readPdfText } from '../support/pdf.js';
import { createJob } from '../support/quotes.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

test('a material list edited with no signal reaches the supplier', async ({
  page,
  context,
  owner,
  server,
}) => {
  const job = await createJob(owner);
  const supplierEmail = generateEmail();
  await signIn(page, owner, `/jobs/${job.id}/materials`);
  await context.setOffline(true);
  await getButton(page, 'Add lengths').click();
  await getField(page, 'Eaves').fill('120');
  await expect(getField(page, 'Drip edge')).toHaveValue('13');
  await getButton(page, 'Save list').click();
  await expect(getVisibleText(page, '13 pieces')).toBeVisible();

  await context.setOffline(false);
  await expect(getVisibleText(page, 'Waiting to send')).toHaveCount(0);
  await getButton(page, 'E-mail supplier').click();
  await getField(page, 'Supplier’s e-mail').fill(supplierEmail);
  await getButton(page, 'Send list').click();
  const mail = await server.waitForMail(supplierEmail);
  expect(await readPdfText(mail.attachments[0].content)).toContain('13 pieces');
  await expect(
    getVisibleText(page, `E-mailed to ${supplierEmail}`),
  ).toBeVisible();
});

test('the owner’s coverage figures change the list', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await signIn(page, owner, `/jobs/${job.id}/materials`);
  await getButton(page, 'Change coverage figures').click();
  await getField(page, 'Bundles per square').fill('4');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '99 bundles')).toBeVisible();
});

test('the work order opens from the job', async ({ page, owner }) => {
  const job = await createJob(owner);
  await signIn(page, owner, `/jobs/${job.id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Work order/ }).click(),
  ]);
  expect(await readPdfText(await readFile(await download.path()))).toContain(
    'Work order Q-0001',
  );
});
