import { randomUUID } from 'node:crypto';
import { createMember } from '../support/accounts.js';
import { bookInstall, getRelativeDate } from '../support/appointments.js';
import {
  createChangeOrder,
  getJob,
  issueInvoice,
  recordPayment,
} from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import { createPhotoFile } from '../support/photos.js';
import { createJob } from '../support/quotes.js';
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

test('a member put on the crew gets the job, without its costs', async ({
  page,
  owner,
  server,
  openDevice,
}) => {
  const job = await createJob(owner);
  const memberPage = await openDevice();
  await signIn(memberPage, await createMember(server, owner), '/jobs');
  await expect(getVisibleText(memberPage, 'No open jobs')).toBeVisible();

  await signIn(page, owner, `/jobs/${job.id}/crew`);
  await page.getByRole('switch', { name: 'Luis Ortega' }).click();
  await getButton(page, 'Save crew').click();

  await openCard(memberPage, 'Theo Brandt');
  await expectAmount(memberPage, 'Balance', '$9,840.00');
  await expect(getVisibleText(memberPage, 'Costs and margin')).toBeHidden();
});

test('undoing a mis-tapped status restores the completion date', async ({
  page,
  owner,
}) => {
  const path = `/jobs/${(await createJob(owner)).id}`;
  const { completedAt } = await owner.api.patch(path, { status: 'completed' });
  await signIn(page, owner, path);
  await getButton(page, 'Status: Completed').click();
  await page.getByRole('radio', { name: 'On hold' }).click();
  await getButton(page, 'Undo').click();
  await expect(getVisibleText(page, 'Moved to Completed')).toHaveCount(2);
  expect(await owner.api.get(path)).toMatchObject({ completedAt });
});

test('completing a job early frees only the install days that have not started', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await bookInstall(owner, job.id, {
    date: getRelativeDate(0),
    startTime: '00:00',
    endTime: '08:00',
  });
  await signIn(page, owner, `/jobs/${job.id}`);
  await expect(getButton(page, 'Cancel days')).toBeVisible();
  await getButton(page, 'Status: Scheduled').click();
  await page.getByRole('radio', { name: 'Completed' }).click();
  await getButton(page, 'Free them').click();
  await expect
    .poll(async () => {
      const { items } = await owner.api.get(`/appointments?jobId=${job.id}`);
      return items.map(appointment => appointment.status);
    })
    .toEqual(['scheduled', 'cancelled', 'cancelled']);
});

test('a change order signed and paid with no signal arrives whole', async ({
  page,
  context,
  owner,
}) => {
  const job = await createJob(owner);
  await signIn(page, owner, `/jobs/${job.id}`);
  await context.setOffline(true);

  await fillDeckingChangeOrder(page);
  await getButton(page, 'Add photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(await createPhotoFile());
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Save change order').click();
  await getButton(page, 'Sign in person').click();
  await submitSignature(page, 'Sign change order');
  await expect(getVisibleText(page, 'Signed by Theo Brandt')).toBeVisible();
  await goBack(page);
  await goBack(page);
  await openCard(page, 'Invoices and payments');
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('$1,000');
  await getButton(page, 'Save payment').click();
  await expectAmount(page, 'Balance', '$9,180.00');
  await expect(
    getVisibleText(page, 'Waiting to send', { exact: true }),
  ).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => getJob(owner, job))
    .toMatchObject({ balance: '9180.00' });
  const { items } = await owner.api.get(`/change-orders?jobId=${job.id}`);
  expect(items).toMatchObject([
    { status: 'signed', photoIds: [expect.any(String)] },
  ]);
});

test('a signature is sent even when the edit before it is refused as stale', async ({
  page,
  context,
  owner,
}) => {
  const job = await createJob(owner);
  const path = `/change-orders/${(await createChangeOrder(owner, job)).id}`;
  await signIn(page, owner, path);
  await context.setOffline(true);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await getField(page, 'Title').fill('Soft decking');
  await getButton(page, 'Save change order').click();
  await getButton(page, 'Sign in person').click();
  await submitSignature(page, 'Sign change order');
  await owner.api.patch(path, { title: 'Decking', version: 1 });

  await context.setOffline(false);
  await expect
    .poll(() => getJob(owner, job))
    .toMatchObject({ contractTotal: '10180.00' });
});

test('cancelling a job with a deposit leads to a refund', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await recordPayment(owner, job, '3000');
  await signIn(page, owner, `/jobs/${job.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel job').click();
  await getField(page, 'Reason').fill('House sold');
  await getField(page, 'Amount to keep').fill('450');
  await getButton(page, 'Cancel this job').click();
  await expectAmount(page, 'Refund owed', '$2,550.00');
  await getButton(page, 'Record refund').click();
  await getButton(page, 'Save refund').click();
  await expect
    .poll(() => getJob(owner, job))
    .toMatchObject({ status: 'cancelled', balance: '0.00' });
});

test('voiding a bounced check makes its invoice due again', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await issueInvoice(owner, job, '3000');
  await recordPayment(owner, job, '1000');
  await signIn(page, owner, '/money-owed');
  await openCard(page, 'Theo Brandt');
  await openCard(page, 'Invoices and payments');
  await openCard(page, 'Check');
  await getButton(page, 'Void payment').click();
  await getField(page, 'Reason').fill('Check bounced');
  await getButton(page, 'Void this payment').click();
  await expectAmount(page, 'Due now', '$3,000.00');
});

test('a carrier’s check that is handed over leaves the homeowner owing the deductible', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, `/jobs/${(await createJob(owner)).id}`);
  await openCard(page, 'Insurance claim');
  await getField(page, 'Carrier').fill('Lone Oak Mutual');
  await getField(page, 'Replacement cost').fill('9,840');
  await getField(page, 'Depreciation').fill('2,500');
  await getField(page, 'Deductible').fill('500');
  await getButton(page, 'Save claim').click();
  await getButton(page, 'Add check').click();
  await getField(page, 'Amount').fill('6,840');
  await page.getByRole('switch', { name: 'Handed over to us' }).click();
  await getButton(page, 'Save check').click();
  await expectAmount(page, 'Carrier owes', '$2,500.00');
  await expect(getVisibleText(page, /Waiting to send|Not sent/)).toBeHidden();
  await expectAmount(page, 'Homeowner owes', '$500.00');
});

test('an owner adds a cost and removes it again', async ({ page, owner }) => {
  const job = await createJob(owner);
  await signIn(page, owner, `/jobs/${job.id}/costs`);
  await getButton(page, 'Add cost').click();
  await getField(page, 'Amount').fill('6,396');
  await getButton(page, 'Save cost').click();
  await expect(getVisibleText(page, '35.0% margin')).toBeVisible();
  await openCard(page, 'Materials');
  await getField(page, 'Description').fill('Wrong job');
  await getButton(page, 'Remove cost').click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, 'No costs yet')).toBeVisible();
  await expect
    .poll(() => owner.api.get(`/job-costs/${job.id}`))
    .toMatchObject({ items: [] });
});

test('a site address corrected offline reaches the install day, then the server', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await bookInstall(owner, job.id);
  await signIn(page, owner, `/jobs/${job.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit site address').click();
  await getField(page, 'Address').fill('29 Limestone Ct');
  await page.context().setOffline(true);

  await getButton(page, 'Save address').click();
  await openCard(page, 'Day 1');
  await expect(getButton(page, 'On my way')).toBeVisible();
  await expect(getVisibleText(page, '29 Limestone Ct')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await getJob(owner, job)).address)
    .toBe('29 Limestone Ct');
});

test('a payment and a signature taken offline by a removed crew member reach the owner', async ({
  page,
  owner,
  server,
  openDevice,
}) => {
  const member = await createMember(server, owner);
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  const job = await createJob(owner, { leadId: lead.id });
  const setCrew = crewIds => owner.api.patch(`/jobs/${job.id}`, { crewIds });
  await setCrew([member.user.id]);
  await signIn(page, member, `/jobs/${job.id}`);
  await page.context().setOffline(true);
  await openCard(page, 'Invoices and payments');
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('500');
  await getField(page, 'Reference').fill('2217');
  await getButton(page, 'Save payment').click();
  await expectAmount(page, 'Balance', '$9,340.00');
  await goBack(page);
  await fillDeckingChangeOrder(page);
  await getButton(page, 'Save change order').click();
  await getButton(page, 'Sign in person').click();
  await submitSignature(page, 'Sign change order');

  await setCrew([]);
  await page.context().setOffline(false);
  const ownerPage = await openDevice();
  await signIn(ownerPage, owner, `/jobs/${job.id}`);
  await getButton(ownerPage, 'Confirm payment').click();
  await getButton(ownerPage, 'Confirm change order').click();

  await expect(getVisibleText(page, /not sent|waiting to send/)).toHaveCount(0);
  await expect
    .poll(() => getJob(owner, job))
    .toMatchObject({ contractTotal: '10180.00', paidTotal: '500.00' });
});

const holdCheck = (account, job) =>
  account.api.post('/forwarded/payments', {
    id: randomUUID(),
    jobId: job.id,
    amount: '500',
    method: 'check',
    reference: '2217',
  });

test('confirming a held check that the office has already recorded asks first', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await recordPayment(owner, job, '500', { reference: '2217' });
  await holdCheck(owner, job);
  await signIn(page, owner, `/jobs/${job.id}`);
  await getButton(page, 'Confirm payment').click();
  await expect(getVisibleText(page, /already has a payment/)).toBeVisible();
  expect((await getJob(owner, job)).paidTotal).toBe('500.00');
});

test('the job list marks a job with a held payment', async ({
  page,
  owner,
}) => {
  await holdCheck(owner, await createJob(owner));
  await signIn(page, owner, '/jobs');
  await expect(getVisibleText(page, '1 to confirm')).toBeVisible();
});

test('editing a won lead’s address offers to change its job’s', async ({
  page,
  owner,
}) => {
  const job = await createJob(owner);
  await signIn(page, owner, `/leads/form?leadId=${job.leadId}`);
  await getField(page, 'Address').fill('29 Limestone Ct');
  await getButton(page, 'Save lead').click();

  await getButton(page, 'Change it').click();

  await expect
    .poll(async () => (await getJob(owner, job)).address)
    .toBe('29 Limestone Ct');
});
