import { createMember } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import {
  createQuote,
  createSentQuote,
  editQuote,
  PROPOSAL,
} from '../support/quotes.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';
import { fillSignature } from './support/quotes.js';

const listContractTotals = async owner =>
  (await owner.api.get('/jobs')).items.map(job => job.contractTotal);

const chooseBestWithRidgeVent = async page => {
  await page.getByRole('radio', { name: /Best/ }).click();
  await page.getByRole('checkbox', { name: /Ridge vent/ }).click();
};

const signOnScreen = async page => {
  await getButton(page, 'Continue to sign').click();
  await fillSignature(page, 'Theo Brandt');
  await getButton(page, 'Sign and accept').click();
  await expect(getButton(page, 'Open job')).toBeVisible();
};

const draftOffline = async (page, account) => {
  const lead = await createLead(account, { footprintSqft: 2000 });
  await signIn(page, account, `/leads/${lead.id}`);
  await getButton(page, 'Create quote').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Create quote').click();
  await getField(page, 'Pitch').fill('6');
  await getButton(page, 'Save Draft').click();
  await expect(getVisibleText(page, 'Quote saved')).toBeVisible();
  return lead;
};

const fetchOnlySignature = async owner => {
  const [{ id, signatures }] = (await owner.api.get('/quotes')).items;
  return owner.api.get(`/quotes/${id}/signatures/${signatures[0].id}`);
};

const signOffline = async (page, owner) => {
  const quote = await createQuote(owner, PROPOSAL);
  await signIn(page, owner, `/quotes/${quote.id}`);
  await getButton(page, 'Sign in person').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Sign in person').click();
  await getButton(page, 'Continue to sign').waitFor();
  await chooseBestWithRidgeVent(page);
  await signOnScreen(page);
  return quote;
};

test('the customer sees the total follow their choices and signs by link', async ({
  page,
  owner,
}) => {
  await page.goto((await createSentQuote(owner, PROPOSAL)).pageUrl);
  await chooseBestWithRidgeVent(page);
  await fillSignature(page, 'Theo Brandt');
  await getButton(page, 'Sign and accept for $13,172.00').click();
  await expect(
    page.getByRole('img', { name: 'Signature of Theo Brandt' }),
  ).toBeVisible();
  expect(await listContractTotals(owner)).toEqual(['13172.00']);
});

test('without JavaScript, the customer is shown the new total before a signature counts', async ({
  openDevice,
  owner,
}) => {
  const page = await openDevice({ javaScriptEnabled: false });
  await page.goto((await createSentQuote(owner, PROPOSAL)).pageUrl);
  await page.getByRole('radio', { name: /Good/ }).click();
  await getButton(page, 'Update total').click();
  await expect(page.getByRole('status')).toHaveText('Your total $8,610.00');

  await chooseBestWithRidgeVent(page);
  await getField(page, 'Full name').fill('Theo Brandt');
  await page.getByRole('checkbox', { name: /agree to sign/ }).click();
  await getButton(page, 'Sign and accept for $8,610.00').click();
  await expect(page.getByRole('alert')).toContainText('Not signed yet');
  await getButton(page, 'Sign and accept for $13,172.00').click();
  await expect(page.getByRole('status')).toContainText('Accepted');
  expect(await listContractTotals(owner)).toEqual(['13172.00']);
});

test('a quote drafted, corrected and signed offline is sold as it was shown', async ({
  page,
  context,
  owner,
}) => {
  await owner.api.patch('/pricing', { cancellationNotice: 'You may cancel.' });
  await draftOffline(page, owner);
  await getButton(page, 'Quote options').click();
  await getButton(page, 'Open lead').click();
  await getButton(page, 'Edit details').click();
  await getField(page, 'Address').fill('29 Quarry Ridge Rd');
  await getButton(page, 'Save lead').click();
  await page.getByRole('button', { name: 'New quote' }).click();
  await getButton(page, 'Sign in person').click();
  await signOnScreen(page);

  await context.setOffline(false);
  await expect.poll(() => listContractTotals(owner)).toEqual(['9840.00']);
  expect(await fetchOnlySignature(owner)).toMatchObject({
    strokes: [expect.any(Array)],
    content: {
      address: '29 Quarry Ridge Rd',
      cancellationNotice: 'You may cancel.',
    },
  });
});

test('an offline draft’s signature reaches the office after the lead was reassigned', async ({
  page,
  context,
  server,
  owner,
}) => {
  const lead = await draftOffline(page, await createMember(server, owner));
  await getButton(page, 'Sign in person').click();
  await signOnScreen(page);
  await owner.api.patch(`/leads/${lead.id}`, { assigneeId: owner.user.id });

  await context.setOffline(false);
  await expect
    .poll(() => owner.api.get('/quotes'))
    .toMatchObject({
      items: [
        { total: '9840.00', signatures: [{ conflictReason: 'reassigned' }] },
      ],
    });
});

test('an offline signature that meets another edit is put to the user', async ({
  page,
  context,
  owner,
}) => {
  const quote = await signOffline(page, owner);
  await editQuote(owner, quote, { wastePct: 20 });
  await context.setOffline(false);
  await expect(
    getVisibleText(page, 'Theo Brandt signed for $13,172.00'),
  ).toBeVisible();
  expect(await listContractTotals(owner)).toEqual([]);
  await getButton(page, 'Use the signed version').click();
  await getButton(page, 'Create the job').click();
  await expect(getButton(page, 'Open job')).toBeVisible();
  expect(await listContractTotals(owner)).toEqual(['13172.00']);
});
