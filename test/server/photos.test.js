import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import {
  MAX_PHOTO_BYTES,
  MAX_SHARED_PHOTO_COUNT,
  MAX_SITE_PHOTO_COUNT,
} from '../../domain/photos.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import {
  buildPhotoForm,
  createImage,
  createJpeg,
  uploadPhoto,
  uploadSharedPhoto,
} from '../support/photos.js';
import { createJob, createQuote, sendQuote } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const owner = await createOwner(server);
const jpeg = await createJpeg();

const createLeadId = async overrides => (await createLead(owner, overrides)).id;
const requestUpload = (account, fields, contents) =>
  account.api.request('POST', '/photos', buildPhotoForm(fields, contents));
const readMetadata = async (photo, size) =>
  sharp(await owner.api.get(`/photos/${photo.id}/${size}`)).metadata();

const copyPhotoRow = (photo, copyCount) =>
  server.db.execute(sql`
    INSERT INTO photos
    SELECT copy.* FROM photos, generate_series(1, ${copyCount}) AS copy_number,
      jsonb_populate_record(photos, jsonb_build_object('id', md5(photos.id::text || copy_number))) AS copy
    WHERE photos.id = ${photo.id}`);

test('a sideways photo is turned upright', async () => {
  const content = await createImage({ width: 600, height: 400 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await uploadPhoto(
    owner,
    { leadId: await createLeadId() },
    content,
  );
  const { width, height, orientation } = await readMetadata(photo, 'full');
  assert.deepEqual([width, height, orientation], [400, 600, undefined]);
  assert.deepEqual([photo.width, photo.height], [400, 600]);
});

test('no size of a photo keeps its location', async () => {
  const content = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(content).metadata()).exif);
  const photo = await uploadPhoto(
    owner,
    { leadId: await createLeadId() },
    content,
  );
  for (const size of ['full', 'print', 'thumbnail']) {
    assert.equal((await readMetadata(photo, size)).exif, undefined);
  }
});

test('a large photo is shrunk and given a thumbnail', async () => {
  const photo = await uploadPhoto(
    owner,
    { leadId: await createLeadId() },
    await createJpeg({ width: 4000, height: 3000 }),
  );
  assert.equal((await readMetadata(photo, 'full')).width, 2048);
  assert.equal((await readMetadata(photo, 'thumbnail')).width, 480);
});

for (const format of ['png', 'webp', 'gif', 'avif']) {
  test(`${format} content in a .jpg file is accepted`, async () => {
    const content = await createImage({ width: 64, height: 48 })
      .toFormat(format)
      .toBuffer();
    const photo = await uploadPhoto(
      owner,
      { leadId: await createLeadId() },
      content,
    );
    assert.equal((await readMetadata(photo, 'full')).format, 'jpeg');
  });
}

const REFUSED_UPLOADS = [
  ['a PDF named .jpg', [Buffer.from('%PDF-1.7')], 400, /isn’t a picture/],
  [
    'an SVG',
    [
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
    400,
    /isn’t a picture/,
  ],
  ['an empty file', [Buffer.alloc(0)], 400, /isn’t a picture/],
  [
    'a truncated JPEG',
    [jpeg.subarray(0, jpeg.length / 2)],
    400,
    /damaged or incomplete/,
  ],
  [
    'a file past the size limit',
    [Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    413,
    /limit is 25 MB/,
  ],
  ['a second file', [jpeg, jpeg], 413, /one photo at a time/],
  ['a form with no file', [], 400, /Attach a photo/],
];
for (const [
  description,
  contents,
  expectedStatus,
  expectedMessage,
] of REFUSED_UPLOADS) {
  test(`${description} is refused with its reason`, async () => {
    const { status, body } = await requestUpload(
      owner,
      { leadId: await createLeadId() },
      contents,
    );
    assert.equal(status, expectedStatus);
    assert.match(body.message, expectedMessage);
  });
}

test('a replayed upload stores one photo', async () => {
  const fields = { id: randomUUID(), leadId: await createLeadId() };
  await Promise.all([uploadPhoto(owner, fields), uploadPhoto(owner, fields)]);
  const { items } = await owner.api.get(`/photos?leadId=${fields.leadId}`);
  assert.deepEqual(
    items.map(photo => photo.id),
    [fields.id],
  );
});

test('site photos are listed in the order taken, without message photos', async () => {
  const leadId = await createLeadId();
  await uploadPhoto(owner, {
    leadId,
    caption: 'Second',
    takenAt: '2026-05-01T15:00:00Z',
  });
  await uploadPhoto(owner, {
    leadId,
    caption: 'First',
    takenAt: '2026-05-01T14:00:00Z',
  });
  await uploadPhoto(owner, { leadId, purpose: 'message' });
  const { items } = await owner.api.get(`/photos?leadId=${leadId}`);
  assert.deepEqual(
    items.map(photo => photo.caption),
    ['First', 'Second'],
  );
});

test('a photo is hidden from other companies and from members who cannot see its lead', async () => {
  const leadId = await createLeadId({ assigneeId: owner.user.id });
  const path = `/photos/${(await uploadPhoto(owner, { leadId })).id}`;
  for (const account of [
    await createOwner(server),
    await createMember(server, owner),
  ]) {
    const responses = await Promise.all([
      account.api.request('GET', path),
      account.api.request('GET', `${path}/thumbnail`),
      account.api.request('PATCH', path, { isShared: true }),
      account.api.request('DELETE', path),
      requestUpload(account, { leadId }, [jpeg]),
    ]);
    assert.deepEqual(
      responses.map(response => response.status),
      [404, 404, 404, 404, 404],
    );
    assert.deepEqual(
      (await account.api.get(`/photos?leadId=${leadId}`)).items,
      [],
    );
  }
});

test('deleting a photo removes its files', async () => {
  const account = await createOwner(server);
  const photo = await uploadPhoto(account, {
    leadId: (await createLead(account)).id,
  });
  await account.api.delete(`/photos/${photo.id}`);
  assert.deepEqual(
    await server.db.queryRows(
      sql`SELECT id FROM files WHERE company_id = ${account.company.id}`,
    ),
    [],
  );
});

test('a message photo cannot be deleted', async () => {
  const photo = await uploadPhoto(owner, {
    leadId: await createLeadId(),
    purpose: 'message',
  });
  assert.equal(
    (await owner.api.request('DELETE', `/photos/${photo.id}`)).status,
    404,
  );
});

test('a full job site refuses another photo', async () => {
  const leadId = await createLeadId();
  await copyPhotoRow(
    await uploadPhoto(owner, { leadId }),
    MAX_SITE_PHOTO_COUNT - 1,
  );
  await assert.rejects(uploadPhoto(owner, { leadId }), /up to 1,000 photos/);
});

test('choosing too many photos for the customer is refused', async () => {
  const leadId = await createLeadId();
  await copyPhotoRow(
    await uploadSharedPhoto(owner, { leadId }),
    MAX_SHARED_PHOTO_COUNT - 1,
  );
  await assert.rejects(uploadSharedPhoto(owner, { leadId }), /up to 60 photos/);
});

test('a job’s crew can add photos although its lead is hidden from them', async () => {
  const member = await createMember(server, owner);
  const leadId = await createLeadId({ assigneeId: owner.user.id });
  const job = await createJob(owner, { leadId });
  await owner.api.patch(`/jobs/${job.id}`, { crewIds: [member.user.id] });
  assert.equal((await uploadPhoto(member, { leadId })).leadId, leadId);
});

test('the customer sees an arrow where it was drawn', async () => {
  const quote = await createQuote(owner);
  const annotations = [{ kind: 'arrow', x1: 0.1, y1: 0.5, x2: 0.9, y2: 0.5 }];
  const photo = await uploadSharedPhoto(owner, {
    leadId: quote.leadId,
    annotations,
  });
  await sendQuote(owner, quote);
  const { url } = await owner.api.post(`/quotes/${quote.id}/links`);
  const html = await (await fetch(url)).text();
  const [, imagePath] = new RegExp(`src="([^"]*${photo.id}[^"]*)"`).exec(html);
  const image = sharp(
    await (await fetch(server.url + imagePath)).arrayBuffer(),
  );
  const { width, height } = await image.metadata();
  const [red, , blue] = await image
    .extract({ left: width / 2, top: height / 2, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(
    red > 200 && blue < 100,
    `center pixel has red=${red}, blue=${blue}`,
  );
});
