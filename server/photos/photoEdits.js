// Uploading, editing and deleting photos from the app.
import sql from 'sql-template-tag';
import {
  MAX_SHARED_PHOTO_COUNT,
  MAX_SITE_PHOTO_COUNT,
  photoDetailsSchema,
  photoUploadSchema,
  SHARED_PHOTO_LIMIT_MESSAGE,
  SITE_PHOTO_LIMIT_MESSAGE,
} from '../../domain/photos.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import { createRecordOnce, getRecord, lockRecord } from '../access/records.js';
import { whereParentLeadOrJobVisible } from '../access/visibility.js';
import customerCollection from '../customers/customerCollection.js';
import { acquireLock, lockRow, updateRow } from '../database/rows.js';
import { deleteFiles } from '../files/fileStore.js';
import { createNotFoundError } from '../http/errors.js';
import photoCollection from './photoCollection.js';
import { savePhoto } from './photoStore.js';

// A job's crew shares the photos of its lead, even when the lead itself is hidden from them.
const jobSiteCollection = {
  table: 'leads',
  fields: ['id'],
  whereVisible: viewer => whereParentLeadOrJobVisible(viewer, sql`t.id`),
};

/** Resolves to `{ siteCount, sharedCount }`, which cannot grow elsewhere until commit. */
const lockPhotoCounts = async ({ db, company }, leadId) => {
  await acquireLock(db, `photos:${leadId}`);
  return db.queryRow(sql`
    SELECT count(*)::int AS site_count, (count(*) FILTER (WHERE is_shared))::int AS shared_count
    FROM photos WHERE company_id = ${company.id} AND lead_id = ${leadId} AND purpose = 'site'`);
};

/** `fields` must have passed photoUploadSchema. The caller has checked access. */
export const insertPhoto = async (context, processedPhoto, fields) => {
  if (fields.purpose === 'site') {
    const { siteCount } = await lockPhotoCounts(context, fields.leadId);
    if (siteCount >= MAX_SITE_PHOTO_COUNT) {
      throw new InputError({ file: SITE_PHOTO_LIMIT_MESSAGE });
    }
  }
  await savePhoto(context, processedPhoto, fields);
};

export const createPhoto = (context, processedPhoto, input) =>
  createRecordOnce(context, photoCollection, input, async id => {
    const fields = validateInput(photoUploadSchema, input);
    if (fields.leadId) {
      await getRecord(context, jobSiteCollection, fields.leadId);
    } else {
      await getRecord(context, customerCollection, fields.customerId);
    }
    await insertPhoto(context, processedPhoto, { ...fields, id });
    return getRecord(context, photoCollection, id);
  });

/** Photos in messages, change orders and sent quotes are part of those records and never change. */
const lockSitePhoto = async (context, photoId) => {
  const photo = await lockRecord(context, photoCollection, photoId);
  if (photo.purpose !== 'site') {
    throw createNotFoundError();
  }
  return photo;
};

export const updatePhoto = async (context, photoId, input) => {
  const photo = await lockSitePhoto(context, photoId);
  const changes = validatePatch(photoDetailsSchema, photo, input);
  if (changes.isShared) {
    const { sharedCount } = await lockPhotoCounts(context, photo.leadId);
    if (sharedCount >= MAX_SHARED_PHOTO_COUNT) {
      throw new InputError({ isShared: SHARED_PHOTO_LIMIT_MESSAGE });
    }
  }
  await updateRow(context, 'photos', photo.id, changes);
  return { ...photo, ...changes };
};

export const deletePhoto = async (context, photoId) => {
  await lockSitePhoto(context, photoId);
  const row = await lockRow(context, 'photos', photoId);
  if (row.isQuoted) {
    await updateRow(context, 'photos', photoId, { purpose: 'quote' });
    return;
  }
  await context.db.execute(
    sql`DELETE FROM photos WHERE company_id = ${context.company.id} AND id = ${photoId}`,
  );
  await deleteFiles(context, [
    row.fullFileId,
    row.printFileId,
    row.thumbnailFileId,
  ]);
};
