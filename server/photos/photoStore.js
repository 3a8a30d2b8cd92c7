// Stores and serves photos. Callers check access.
import sql from 'sql-template-tag';
import { isUuid } from '../../domain/fields.js';
import { MAX_PHOTO_BYTES } from '../../domain/photos.js';
import { insertRow } from '../database/rows.js';
import { readFile, saveFile } from '../files/fileStore.js';
import { createNotFoundError, HttpError } from '../http/errors.js';
import { readMultipart } from '../http/multipart.js';
import { drawAnnotations, processPhoto } from './photoImages.js';

export { processPhoto };

/**
 * Reads a form into `{ fields, photos, photoError }`. `photos` are ready for savePhoto. A refused file is
 * left out and described by `photoError`, an HttpError that the caller must throw or show.
 */
export const readPhotoForm = async (request, { maxPhotoCount }) => {
  const { fields, files, fileError } = await readMultipart(request, {
    maxFileCount: maxPhotoCount,
    maxFileBytes: MAX_PHOTO_BYTES,
    fileNoun: 'photo',
  });
  const photos = [];
  let photoError = fileError;
  for (const file of files) {
    try {
      photos.push(await processPhoto(file.content));
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      photoError ??= error;
    }
  }
  return { fields, photos, photoError };
};

/** Resolves to the new row. The photo belongs to `leadId`, or to `customerId` when there is no lead. */
export const savePhoto = async (
  context,
  { width, height, full, print, thumbnail },
  { id, leadId, customerId, purpose, caption, stage, takenAt },
) => {
  const saveJpeg = content =>
    saveFile(context, { contentType: 'image/jpeg', content });
  return insertRow(context.db, 'photos', {
    companyId: context.company.id,
    id,
    leadId,
    customerId: leadId ? null : customerId,
    purpose,
    fullFileId: await saveJpeg(full),
    printFileId: await saveJpeg(print),
    thumbnailFileId: await saveJpeg(thumbnail),
    width,
    height,
    caption,
    stage,
    uploadedById: context.user?.id,
    takenAt: takenAt ?? context.now,
    createdAt: context.now,
  });
};

/** Resolves to those of `photoIds` that belong to the lead, or to the customer when there is no lead, in order. */
export const filterPhotoIds = async (
  { db, company },
  photoIds,
  { leadId, customerId },
) => {
  if (photoIds.length === 0) {
    return [];
  }
  const rows = await db.queryRows(sql`
    SELECT id FROM photos
    WHERE company_id = ${company.id} AND id = ANY(${photoIds})
      AND ${leadId ? sql`lead_id = ${leadId}` : sql`customer_id = ${customerId}`}
    ORDER BY array_position(${photoIds}::uuid[], id)`);
  return rows.map(row => row.id);
};

/** `size` is 'thumbnail', 'print' or 'full'. The photo's current arrows and circles are drawn in, unless `annotations` is given. */
export const sendPhoto = async (
  context,
  reply,
  photoId,
  size,
  { annotations } = {},
) => {
  const photo =
    isUuid(photoId) &&
    (await context.db.queryRow(
      sql`SELECT * FROM photos WHERE company_id = ${context.company.id} AND id = ${photoId}`,
    ));
  const fileId = photo?.[`${size}FileId`];
  const file = fileId && (await readFile(context, fileId));
  if (!file) {
    throw createNotFoundError();
  }
  const jpeg = await drawAnnotations(
    file.content,
    annotations ?? photo.annotations,
  );
  const isEditable = photo.purpose === 'site' && !annotations;
  return reply
    .type('image/jpeg')
    .header(
      'cache-control',
      isEditable
        ? 'private, max-age=60'
        : 'private, max-age=31536000, immutable',
    )
    .header('vary', 'authorization')
    .send(jpeg);
};
