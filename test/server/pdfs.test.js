import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { toPrintableText } from '../../server/pdf/printableText.js';
import { createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { countPdfImages, readPdfPages, readPdfText } from '../support/pdf.js';
import {
  createJpeg,
  uploadPhoto,
  uploadSharedPhoto,
} from '../support/photos.js';
import {
  acceptQuote,
  createJob,
  createQuote,
  PROPOSAL,
  sendQuote,
} from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const owner = await createOwner(server);

const fetchQuotePdf = quote => owner.api.get(`/quotes/${quote.id}/pdf`);

const createCompletedJob = async quoteOverrides => {
  const job = await createJob(owner, quoteOverrides);
  return owner.api.post(`/jobs/${job.id}/status`, { status: 'completed' });
};

test('a proposal prints each tier’s total and the optional items', async () => {
  const text = await readPdfText(
    await fetchQuotePdf(await createQuote(owner, PROPOSAL)),
  );
  assert.match(
    text,
    /Good \$8,610\.00.*Better.*\$9,840\.00.*Best \$12,792\.00.*Optional.*Ridge vent.*\$380\.00/,
  );
});

test('an accepted proposal prints only what was chosen', async () => {
  const quote = await createQuote(owner, PROPOSAL);
  await acceptQuote(owner, quote, { tier: 'best', optionalIndexes: [0] });
  const text = await readPdfText(await fetchQuotePdf(quote));
  assert.match(text, /Total \$13,172\.00/);
  assert.doesNotMatch(text, /3-tab|Optional/);
});

test('accented names print, however they were encoded', async () => {
  const name = 'José Nguyễn-Łukasiewicz';
  const lead = await createLead(owner, { name: name.normalize('NFD') });
  const text = await readPdfText(
    await fetchQuotePdf(await createQuote(owner, { leadId: lead.id })),
  );
  assert.ok(text.includes(name));
});

test('a long quote keeps each item whole, under repeated column headings', async () => {
  const lineItems = Array.from({ length: 60 }, (unused, index) => ({
    description: `Item ${index} begins ${'and runs on '.repeat(index % 20)}`,
    qty: 1,
    unitPrice: 100 + index,
  }));
  const pages = await readPdfPages(
    await fetchQuotePdf(await createQuote(owner, { lineItems })),
  );
  lineItems.forEach(({ unitPrice }, index) => {
    const page = pages.find(text => text.includes(`Item ${index} begins`));
    assert.ok(page.includes(`1 × $${unitPrice}.00`), `item ${index} is split`);
    assert.match(page, /Item Amount/);
  });
});

test('a cancellation notice longer than a page starts under its heading', async () => {
  const account = await createOwner(server);
  await account.api.patch('/pricing', {
    cancellationNotice: 'You may cancel.\n'.repeat(80),
  });
  const quote = await createQuote(account);
  const pages = await readPdfPages(
    await account.api.get(`/quotes/${quote.id}/pdf`),
  );
  assert.match(
    pages.find(text => text.includes('Acceptance')),
    /You may cancel/,
  );
  assert.match(pages.at(-1), /You may cancel\. Customer’s signature/);
});

test('a sent quote keeps a photo that was deleted afterward', async () => {
  const quote = await createQuote(owner);
  const photo = await uploadSharedPhoto(owner, { leadId: quote.leadId });
  await sendQuote(owner, quote);
  await owner.api.delete(`/photos/${photo.id}`);
  assert.equal(countPdfImages(await fetchQuotePdf(quote)), 1);
  assert.deepEqual(
    (await owner.api.get(`/photos?leadId=${quote.leadId}`)).items,
    [],
  );
});

test('a long run of text gets break opportunities, and ordinary text gets none', () => {
  const sentence =
    'Remove the existing roof down to the deck, and haul it away. '.repeat(3);
  assert.equal(toPrintableText(sentence), sentence);
  assert.equal(toPrintableText('_'.repeat(100)).split('\u200b').length, 3);
});

test('emoji are dropped from print, except check marks and crosses', () => {
  assert.equal(
    toPrintableText('✅ Permit ❌ Gutters👍 Timberline®\ufe0f'),
    '✓ Permit ✗ Gutters Timberline®',
  );
});

test('a work order lists the work with no prices, even typed ones', async () => {
  const job = await createJob(owner, {
    notes: 'Decking is $85.00 a sheet.',
    lineItems: [
      { description: 'Ridge vent', qty: 40, unit: 'ft', unitPrice: '9.50' },
    ],
  });
  const text = await readPdfText(
    await owner.api.get(`/jobs/${job.id}/work-order`),
  );
  assert.match(
    text,
    /Decking is \[price hidden\] a sheet\..*24\.6 squares.*Ridge vent 40 ft.*74 bundles/,
  );
  assert.doesNotMatch(text, /\$|9\.50|9,840/);
});

test('an unfinished job has no certificate', async () => {
  const job = await createJob(owner);
  assert.equal(
    (await owner.api.request('GET', `/jobs/${job.id}/certificate`)).status,
    409,
  );
});

test('a certificate holds the warranty and only the photos chosen for the customer', async () => {
  const { id, leadId } = await createCompletedJob({
    warranty: '10 years on workmanship',
  });
  await uploadSharedPhoto(
    owner,
    { leadId, stage: 'before', caption: 'Hail' },
    await createJpeg({ color: 'red' }),
  );
  await uploadSharedPhoto(
    owner,
    { leadId, stage: 'after', caption: 'New ridge' },
    await createJpeg({ color: 'blue' }),
  );
  await uploadPhoto(owner, {
    leadId,
    stage: 'after',
    caption: 'Dented their gutter',
  });
  const pdf = await owner.api.get(`/jobs/${id}/certificate`);
  assert.match(
    await readPdfText(pdf),
    /10 years on workmanship.*Before: Hail.*After: New ridge/,
  );
  assert.equal(countPdfImages(pdf), 2);
});

test('the customer receives the certificate by mail', async () => {
  const job = await createCompletedJob();
  await owner.api.post(`/jobs/${job.id}/certificate/send`);
  const mail = await server.waitForMail(job.customerEmail, /certificate/);
  assert.match(
    await readPdfText(mail.attachments[0].content),
    /Certificate of completion/,
  );
});

test('a customer’s link opens their certificate and nobody else’s', async () => {
  const [job, otherJob] = [
    await createCompletedJob(),
    await createCompletedJob(),
  ];
  const { url } = await owner.api.post(`/jobs/${job.id}/certificate/send`);
  assert.equal(
    (await fetch(url)).headers.get('content-type'),
    'application/pdf',
  );
  assert.equal((await fetch(url.replace(job.id, otherJob.id))).status, 404);
});
