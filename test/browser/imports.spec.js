import { readContactFixture } from '../support/imports.js';
import {
  expect,
  getButton,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

const chooseFile = async (page, content) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'contacts.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
};

test('an owner imports a file and undoes the import', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/imports');
  await chooseFile(page, readContactFixture('facebook-lead-ads.csv'));
  await expect(
    getVisibleText(page, 'Duplicate of row 3', { exact: true }),
  ).toBeVisible();
  await getButton(page, 'Import 2 customers').click();
  await getButton(page, 'See your customers').click();
  await expect(getVisibleText(page, 'Inês Carvalho')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Undo import').click();
  await getButton(page, 'Remove them').click();
  await expect(getVisibleText(page, '2 customers removed')).toBeVisible();
});

test('correcting a column updates the preview', async ({ page, owner }) => {
  await signIn(page, owner, '/imports');
  await chooseFile(page, 'Who,Phone\nAnn Lee,5125550101');
  await getButton(page, 'Who: Keep in notes').click();
  await page.getByRole('radio', { name: 'Full name' }).click();
  await expect(getButton(page, 'Import 1 customer')).toBeEnabled();
});

test('a choice made while an earlier one is saving is kept', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/imports');
  await chooseFile(page, 'Name,Phone,Date\nAnn Lee,5125550101,03/04/2024');
  const firstSave = new Promise(resolve =>
    page.route('**/api/v1/imports/*', resolve, { times: 1 }),
  );

  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByRole('radio', { name: 'Leads' }).click();
  await (await firstSave).continue();

  await expect(getButton(page, 'Import 1 lead')).toBeEnabled();
  await expect(getVisibleText(page, 'Added Apr 3, 2024')).toBeVisible();
});
