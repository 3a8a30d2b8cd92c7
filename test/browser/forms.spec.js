// Behavior that every form shares.
import { createQuote } from '../support/quotes.js';
import {
  expect,
  getButton,
  getField,
  signIn,
  test,
} from './support/fixtures.js';
import { getTotals } from './support/quotes.js';

test('a refused save scrolls to the first invalid field', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/settings/pricing');
  await getField(page, 'Waste').fill('lots');
  await getField(page, 'Best warranty').click();
  await expect(getField(page, 'Waste')).not.toBeInViewport();

  await getButton(page, 'Save pricing').click();

  await expect(getField(page, 'Waste')).toBeInViewport({ ratio: 1 });
});

test('a toast appears above a tall footer', async ({ page, owner }) => {
  const quote = await createQuote(owner);
  await signIn(page, owner, `/quotes/${quote.id}`);
  await getField(page, 'Waste').fill('12');

  await getButton(page, 'Save Draft').click();

  const toastBox = await page
    .getByRole('status')
    .filter({ hasText: /saved/i })
    .boundingBox();
  const totalsBox = await getTotals(page).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(totalsBox.y);
});

test('a form whose typing was deleted closes without a question', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/leads/form');
  await getField(page, 'Phone').fill('512');
  await getField(page, 'Phone').clear();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Add appointment')).toBeVisible();
});
