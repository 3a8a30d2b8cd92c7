// Renders a plain description as a PDF on the company's letterhead.
import { create as formatContentDisposition } from 'content-disposition';
import keyBy from 'lodash-es/keyBy.js';
import sql from 'sql-template-tag';
import { formatPhone } from '../../domain/phones.js';
import { describeSignature } from '../../domain/signatures.js';
import { readFile } from '../files/fileStore.js';
import { renderOnWorker } from './workerPool.js';

export const LONG_DATE_FORMAT = 'MMMM D, YYYY';

const describeCompany = ({ name, address, phone, licenseNumber }) => ({
  name,
  lines: [
    address,
    phone && formatPhone(phone),
    licenseNumber && `License ${licenseNumber}`,
  ].filter(Boolean),
});

const selectPhotos = ({ db, company }, blocks) => {
  const photoIds = blocks
    .flatMap(block => block.photos ?? [])
    .map(photo => photo.id);
  return db.queryRows(sql`
    SELECT id, width, height, annotations, print_file_id FROM photos
    WHERE company_id = ${company.id} AND id = ANY(${photoIds})`);
};

const readImages = async (context, photos) => {
  const fileIdsByKey = [
    ['logo', context.company.logoFileId],
    ...photos.map(photo => [photo.id, photo.printFileId]),
  ];
  const images = {};
  for (const [key, fileId] of fileIdsByKey) {
    const file = fileId && (await readFile(context, fileId));
    if (file) {
      images[key] = file.content;
    }
  }
  return images;
};

/**
 * Resolves to a Buffer. `description` is `{ title, number?, facts?, blocks }`, where every value is display
 * text, and falsy facts, blocks and rows are skipped. Each block has a `type` and an optional `heading`:
 *
 * - `text`: `text`
 * - `banner`: `title`, `text`
 * - `facts`: `facts: [{ label, value, detail? }]`
 * - `table`: `columns: [{ label, isNumeric? }]`, `rows: [[text | { text, detail }]]`
 * - `totals`: `rows: [{ label, value, isTotal? }]`
 * - `options`: `options: [{ name, price, lines, badge? }]`
 * - `photos`: `photos: [{ id, caption?, annotations? }]`, two to a row. The caller has checked access.
 * - `signature`: `text?`, `notice?`, `signature?`, and `label?` for the blank line
 */
export const renderPdf = async (context, description) => {
  const blocks = description.blocks.filter(Boolean);
  const storedPhotos = await selectPhotos(context, blocks);
  const storedPhotosById = keyBy(storedPhotos, 'id');
  const images = await readImages(context, storedPhotos);

  const resolveBlock = ({ photos, signature, ...block }) => ({
    ...block,
    photos: photos
      ?.filter(photo => images[photo.id])
      .map(photo => ({ ...storedPhotosById[photo.id], ...photo })),
    signature:
      signature && describeSignature(signature, context.company.timeZone),
  });
  return renderOnWorker(context, {
    ...description,
    company: describeCompany(context.company),
    blocks: blocks.map(resolveBlock),
    images,
  });
};

export const sendPdf = (reply, content, filename) =>
  reply
    .type('application/pdf')
    .header(
      'content-disposition',
      formatContentDisposition(filename, { type: 'inline' }),
    )
    .header('cache-control', 'no-store')
    .send(content);
