import { getJob } from '../support/jobs.js';
import { createQuote } from '../support/quotes.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';
import {
  expectAmount,
  fillDeckingChangeOrder,
  goBack,
  openCard,
  submitSignature,
} from './support/jobSteps.js';

const recordSuggestedPayment = async (page, expectedAmount) => {
  await getButton(page, 'Record payment').click();
  await expect(getField(page, 'Amount')).toHaveValue(expectedAmount);
  await getButton(page, 'Save payment').click();
};

test('a job goes from signature to a balance of zero', async ({
  page,
  owner,
}) => {
  // $9,840.00 plus tax is $10,651.80.
  const quote = await createQuote(owner, { taxPct: '8.25', depositPct: 30 });
  const getInstallStart = async () =>
    (await owner.api.get(`/appointments?jobId=${quote.id}`)).items[0]?.startAt;
  await signIn(page, owner, `/quotes/${quote.id}`);

  await test.step('signature', async () => {
    await getButton(page, 'Sign in person').click();
    await getButton(page, 'Continue to sign').click();
    await submitSignature(page, 'Sign and accept');
    await getButton(page, 'Open job').click();
    await expectAmount(page, 'Balance', '$10,651.80');
  });

  await test.step('deposit', async () => {
    await openCard(page, 'Invoices and payments');
    await recordSuggestedPayment(page, '3195.54');
    await expectAmount(page, 'Balance', '$7,456.26');
    await goBack(page);
  });

  await test.step('install and rain delay', async () => {
    await getButton(page, 'Book install').click();
    await page.getByRole('switch', { name: 'Dana Reyes' }).setChecked(true);
    await getButton(page, 'Book the crew').click();
    await getButton(page, 'Not now').click();
    const bookedStart = await getInstallStart();
    await getButton(page, 'Rain delay').click();
    await getButton(page, 'Move the days').click();
    await getButton(page, 'Not now').click();
    expect(Date.parse(await getInstallStart())).toBeGreaterThan(
      Date.parse(bookedStart),
    );
  });

  await test.step('change order', async () => {
    await getButton(page, 'Start job').click();
    await fillDeckingChangeOrder(page);
    await getButton(page, 'Save change order').click();
    await getButton(page, 'Sign in person').click();
    await submitSignature(page, 'Sign change order');
    await expect(getVisibleText(page, 'Signed by Theo Brandt')).toBeVisible();
    await goBack(page);
    await goBack(page);
    await expectAmount(page, 'Balance', '$7,824.31');
  });

  await test.step('final invoice and payment', async () => {
    await getButton(page, 'Mark completed').click();
    await getButton(page, 'Free them').click();
    await getButton(page, 'Create final invoice').click();
    await getButton(page, 'Issue invoice').click();
    await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
    await goBack(page);
    await recordSuggestedPayment(page, '7824.31');
  });

  await expectAmount(page, 'Balance', '$0.00');
  await expect
    .poll(() => getJob(owner, quote))
    .toMatchObject({
      status: 'completed',
      contractTotal: '11019.85',
      balance: '0.00',
      dueNow: '0.00',
    });
});
