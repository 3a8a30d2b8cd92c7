// Steps through a job's screens.
import { expect, getButton, getField } from './fixtures.js';

/** Taps the card or row whose text starts with `title`. */
export const openCard = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

export const goBack = page => getButton(page, 'Back').click();

export const expectAmount = (page, label, amount) =>
  expect(
    page.getByRole('group', { name: `${label}: ${amount}` }),
  ).toBeVisible();

export const submitSignature = async (page, submitLabel) => {
  await getField(page, 'Full name').fill('Theo Brandt');
  await page.getByRole('checkbox', { name: /agree to sign/ }).click();
  await getButton(page, submitLabel).click();
};

/** From Job Detail, fills in a change order for four sheets of decking at $85. */
export const fillDeckingChangeOrder = async page => {
  await openCard(page, 'Change orders');
  await getButton(page, 'New change order').click();
  await getField(page, 'Title').fill('Rotten decking');
  await getButton(page, 'Add item').click();
  await getField(page, 'Description').fill('Replace decking');
  await getField(page, 'Quantity').fill('4');
  await getField(page, 'Unit price').fill('85');
};
