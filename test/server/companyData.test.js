import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { getLogoPath } from '../../domain/company.js';
import { hashToken } from '../../server/auth/tokens.js';
import {
  generateTableCsv,
  listExportedTables,
} from '../../server/export/exportTables.js';
import { createOwner, TEST_PASSWORD } from '../support/accounts.js';
import { createBusyCompany } from '../support/busyCompany.js';
import { createLead } from '../support/leads.js';
import {
  buildPhotoForm,
  createImage,
  createJpeg,
  uploadPhoto,
} from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { readZipEntries } from '../support/zip.js';

const server = await startTestServer();
after(() => server.close());
const busyCompany = await createBusyCompany(server);

const downloadExport = async ({ api }) =>
  readZipEntries(await api.get('/export'));
const parseCsv = content =>
  Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data;
const uploadLogo = ({ api }, content) =>
  api.request('POST', '/company/logo', buildPhotoForm({}, [content]));
const fetchLogo = company => fetch(server.url + getLogoPath(company));

test('a profile edit changes only the profile fields that were sent', async () => {
  const { api, company } = await createOwner(server);
  await api.patch('/company', {
    phone: '(512) 555-0100',
    timeZone: 'america/denver',
    createdAt: '2001-01-01T00:00:00Z',
  });
  assert.deepEqual(await api.get('/company'), {
    ...company,
    phone: '+15125550100',
    timeZone: 'America/Denver',
  });
});

test('pricing defaults can be edited with the company', async () => {
  const { api } = await createOwner(server);
  assert.equal(
    (await api.patch('/company', { taxPct: '8.25 %' })).taxPct,
    '8.250',
  );
});

test('a logo is served without sign-in as a PNG of at most 512 pixels', async () => {
  const { body: company } = await uploadLogo(
    await createOwner(server),
    await createJpeg({ width: 2000, height: 1000 }),
  );
  const { format, width, height } = await sharp(
    await (await fetchLogo(company)).arrayBuffer(),
  ).metadata();
  assert.deepEqual(
    { format, width, height },
    { format: 'png', width: 512, height: 256 },
  );
});

test('a one-pixel logo is refused with a reason', async () => {
  const content = await createImage({ width: 1, height: 1 }).png().toBuffer();
  assert.match(
    (await uploadLogo(await createOwner(server), content)).body.message,
    /too small/,
  );
});

test('a replaced logo is no longer served', async () => {
  const owner = await createOwner(server);
  const { body: company } = await uploadLogo(owner, await createJpeg());
  await uploadLogo(owner, await createJpeg());
  assert.equal((await fetchLogo(company)).status, 404);
});

test('the logo address serves no other file of the company', async () => {
  const photo = await server.db.queryRow(
    sql`SELECT * FROM photos WHERE id = ${busyCompany.photo.id}`,
  );
  assert.equal(
    (await fetchLogo({ id: photo.companyId, logoFileId: photo.fullFileId }))
      .status,
    404,
  );
});

test('the export holds the company’s records with exact amounts', async () => {
  const entries = await downloadExport(busyCompany.owner);
  assert.deepEqual(
    parseCsv(entries['leads.csv']).map(lead => [lead.name, lead.phone]),
    [['Theo Brandt', '(512) 555-0142']],
  );
  assert.equal(parseCsv(entries['jobs.csv'])[0].contractTotal, '10000.00');
  assert.equal(parseCsv(entries['payments.csv'])[0].amount, '1000.00');
});

test('the export holds each photo once, at full size, under the customer’s name', async () => {
  const entries = await downloadExport(busyCompany.owner);
  const expectedPath = `photos/theo-brandt/${busyCompany.photo.id}.jpg`;
  assert.deepEqual(
    Object.keys(entries).filter(path => path.endsWith('.jpg')),
    [expectedPath],
  );
  assert.equal((await sharp(entries[expectedPath]).metadata()).width, 640);
});

test('the export holds no credential or customer link', async () => {
  const { owner } = busyCompany;
  const { intakeKey } = await owner.api.post('/company/intake-key');
  const { secret } = await owner.api.post('/account/two-step/setup', {
    password: TEST_PASSWORD,
  });
  const content = Buffer.concat(Object.values(await downloadExport(owner)));
  const secrets = [
    '$argon2',
    secret,
    hashToken(intakeKey),
    hashToken(owner.token),
    `${server.url}/c/`,
  ];
  assert.deepEqual(
    secrets.filter(text => content.includes(text)),
    [],
  );
});

test('a customer’s name becomes neither a formula nor a path', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner, { name: '=A/../../b' });
  const photo = await uploadPhoto(owner, { leadId: lead.id });
  const entries = await downloadExport(owner);
  assert.equal(parseCsv(entries['leads.csv'])[0].name, "'=A/../../b");
  assert.ok(entries[`photos/a-b/${photo.id}.jpg`]);
});

test('a table of several batches is exported with each row once', async () => {
  const owner = await createOwner(server);
  await server.db.execute(sql`
    INSERT INTO customers (company_id, name, search_text, created_at)
    SELECT ${owner.company.id}, 'Customer ' || number, '', now() FROM generate_series(1, 1000) AS number`);
  const names = parseCsv((await downloadExport(owner))['customers.csv']).map(
    customer => customer.name,
  );
  assert.equal(names.length, 1000);
  assert.equal(new Set(names).size, 1000);
});

test('an export batch does not read the index entries of earlier batches', async () => {
  const { company } = await createOwner(server);
  await server.db.execute(sql`
    INSERT INTO activities (company_id, entity_type, entity_id, kind, summary, at)
    SELECT ${company.id}, 'lead', gen_random_uuid(), 'call', 'Called', now() FROM generate_series(1, 4000)`);
  await server.db.execute(sql`ANALYZE activities`);
  await server.db.runSnapshot(async db => {
    const countIndexPasses = async () =>
      (
        await db.queryRow(sql`
          SELECT pg_stat_get_xact_blocks_fetched(oid)::float / relpages AS pass_count
          FROM pg_class WHERE relname = 'activities_pkey'`)
      ).passCount;
    const tables = await listExportedTables({ db });
    const table = tables.find(({ name }) => name === 'activities');
    const initialPassCount = await countIndexPasses();
    await readText(generateTableCsv({ db, company }, table));
    const passCount = (await countIndexPasses()) - initialPassCount;
    assert.ok(passCount > 0.9 && passCount < 4, `passCount is ${passCount}`);
  });
});
