import { formatMoney } from '../../domain/numbers.js';
import { createLead, listAllLeads } from '../support/leads.js';
import { createQuote, createSentQuote, editQuote } from '../support/quotes.js';
import { sampleQuoteInputs } from '../support/randomQuotes.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';
import { getTotals } from './support/quotes.js';

const listQuotes = async owner => (await owner.api.get('/quotes')).items;

const startQuote = async (page, owner, leadOverrides) => {
  const lead = await createLead(owner, leadOverrides);
  await signIn(page, owner, `/leads/${lead.id}`);
  await getButton(page, 'Create quote').click();
  await getField(page, 'Pitch').fill('6');
};

test('acceptance check 4: 2,000 sq ft at 6/12 is 24.6 squares and 9,840.00', async ({
  page,
  owner,
}) => {
  await startQuote(page, owner);
  await getField(page, 'Footprint').fill('2,000');
  await getField(page, 'Waste').fill('10');
  await getField(page, 'Price per square').fill('400');
  await expect(getVisibleText(page, '24.6 squares')).toBeVisible();
  await expect(getTotals(page)).toContainText('Total$9,840.00');
});

test('acceptance check 5: a footprint of 50 shows an error and saves nothing', async ({
  page,
  owner,
}) => {
  await startQuote(page, owner);
  await getField(page, 'Footprint').fill('50');
  await getButton(page, 'Save Draft').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Footprint must be between 100 and 50,000.',
  );
  await expect(getField(page, 'Footprint')).toHaveValue('50');
  expect(await listQuotes(owner)).toEqual([]);
});

test('acceptance check 10: accepting a sent quote wins the lead and creates a pending job', async ({
  page,
  owner,
}) => {
  const quote = await createSentQuote(owner);
  await signIn(page, owner, `/leads/${quote.leadId}`);
  await getButton(page, 'Status: Quoted').click();
  await page.getByRole('radio', { name: 'Won' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Q-0001/ })
    .click();
  await getButton(page, 'Yes, accepted').click();
  await expect(getButton(page, 'Status: Won')).toBeVisible();
  await expect
    .poll(() => owner.api.get('/jobs'))
    .toMatchObject({ items: [{ quoteId: quote.id, status: 'pending' }] });
});

test('a three-tier proposal is sent in five taps, at the price book’s prices', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner, { footprintSqft: 2000 });
  await signIn(page, owner, '/settings/pricing');
  await getField(page, 'Good price per square').fill('350');
  await getField(page, 'Best price per square').fill('$520');
  await getButton(page, 'Save pricing').click();
  await expect(getVisibleText(page, 'Pricing saved')).toBeVisible();
  await page.goto(`/leads/${lead.id}`);

  await getButton(page, 'Create quote').click();
  await getField(page, 'Pitch').click();
  await page.keyboard.press('6');
  await page.getByRole('switch', { name: /good, better and best/ }).click();
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, 'Quote sent to Theo Brandt')).toBeVisible();
  expect(await listQuotes(owner)).toMatchObject([
    {
      status: 'sent',
      alternatives: [
        { pricePerSquare: '350.00' },
        { pricePerSquare: '520.00' },
      ],
    },
  ]);
});

test('a draft made and edited offline is numbered on arrival and is not sent', async ({
  page,
  context,
  owner,
}) => {
  await startQuote(page, owner, { footprintSqft: 2000 });
  await context.setOffline(true);
  await getButton(page, 'Save Draft').click();
  await getButton(page, 'Add item').click();
  await getField(page, 'Description').fill('Permit');
  await getField(page, 'Unit price').fill('160');
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Saved, but not sent')).toBeVisible();

  await context.setOffline(false);
  await expect(
    page.getByRole('heading', { name: 'Quote Q-0001' }),
  ).toBeVisible();
  await expect
    .poll(() => listQuotes(owner))
    .toMatchObject([{ status: 'draft', total: '10000.00' }]);
});

test('a colleague’s edit leaves typed text alone until the user reloads', async ({
  page,
  owner,
}) => {
  const quote = await createQuote(owner);
  await signIn(page, owner, `/quotes/${quote.id}`);
  await getField(page, 'Waste').fill('15');
  await editQuote(owner, quote, { wastePct: 12 });
  await expect(
    getVisibleText(page, 'Changed by someone else — reload'),
  ).toBeVisible();
  await expect(getField(page, 'Waste')).toHaveValue('15');
  await getButton(page, 'Reload').click();
  await expect(getField(page, 'Waste')).toHaveValue('12');
});

test('a second section is added to the roof that was already typed', async ({
  page,
  owner,
}) => {
  await startQuote(page, owner, { footprintSqft: 2000 });
  await getField(page, 'Discount').fill('960');
  await getButton(page, 'Quote type: One roof').click();
  await page.getByRole('radio', { name: 'Several sections' }).click();
  await getButton(page, 'Add section').click();
  await page.getByRole('radio', { name: 'Length × width' }).click();
  await getField(page, 'Length').fill('20');
  await getField(page, 'Width').fill('22.5');
  await getField(page, 'Pitch').fill('4');
  await expect(getVisibleText(page, '29.9 squares')).toBeVisible();
  await expect(getTotals(page)).toContainText('Total$11,000.00');
});

test('discounting an insurance claim warns about the deductible', async ({
  page,
  owner,
}) => {
  await startQuote(page, owner, { insuranceClaim: true });
  await expect(getVisibleText(page, /deductible/)).toHaveCount(0);
  await getField(page, 'Discount').fill('500');
  await expect(getVisibleText(page, /deductible/)).toBeVisible();
});

test('the list and the builder show the server’s total for random quotes', async ({
  page,
  owner,
}) => {
  const quotes = await Promise.all(
    sampleQuoteInputs(3, 11).map(input => createQuote(owner, input)),
  );
  await signIn(page, owner, '/quotes');
  for (const { number, total } of quotes) {
    const row = page.getByRole('button', { name: number });
    await expect(row).toContainText(formatMoney(total));
    await row.click();
    await expect(getTotals(page)).toContainText(`Total${formatMoney(total)}`);
    await getButton(page, 'Back').click();
  }
});

test('a copy for another lead keeps the prices and takes that lead’s footprint', async ({
  page,
  owner,
}) => {
  const quote = await createQuote(owner, {
    sections: [{ areaSqft: 900, pitchRise: 4 }],
    pricePerSquare: 500,
  });
  await createLead(owner, { name: 'Hal Dunmore', footprintSqft: 2000 });
  await signIn(page, owner, `/quotes/${quote.id}`);
  await getButton(page, 'Quote options').click();
  await getButton(page, 'Copy to another lead').click();
  await page.getByRole('button', { name: 'Hal Dunmore' }).click();
  await getField(page, 'Pitch').fill('6');
  await expect(getTotals(page)).toContainText('Total$12,300.00');
});

test('a quote declined, accepted and then lost, all offline, arrives in that order', async ({
  page,
  context,
  owner,
}) => {
  await startQuote(page, owner, { footprintSqft: 2000 });
  await context.setOffline(true);
  await getButton(page, 'Mark Declined').click();
  await getButton(page, 'Yes, declined').click();
  await getButton(page, 'Mark Accepted').click();
  await getButton(page, 'Yes, accepted').click();
  await getButton(page, 'Open job').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark lost').click();
  await getButton(page, 'Put off for now').click();

  await context.setOffline(false);
  await expect
    .poll(() => listAllLeads(owner))
    .toMatchObject([{ status: 'lost', statusBeforeLost: 'won' }]);
});

test('a first quote can start with a new lead', async ({ page, owner }) => {
  await signIn(page, owner, '/quotes');
  await getButton(page, 'Create quote').click();
  await getButton(page, 'Add lead').click();
  await getField(page, 'Name').fill('Ines Carvalho');

  await getButton(page, 'Save lead').click();

  await expect(page.getByRole('heading', { name: 'New quote' })).toBeVisible();
});
