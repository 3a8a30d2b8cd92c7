// Photo limits, stages and schemas.
import { object } from 'yup';
import {
  booleanField,
  enumField,
  idField,
  instantField,
  textField,
} from './fields.js';
import { annotationsField } from './photoAnnotations.js';

export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
export const MAX_SITE_PHOTO_COUNT = 1000;
// Keeps a PDF that holds them all small enough to e-mail.
export const MAX_SHARED_PHOTO_COUNT = 60;
export const SITE_PHOTO_LIMIT_MESSAGE = `A job site can hold up to ${MAX_SITE_PHOTO_COUNT.toLocaleString('en-US')} photos. Delete some to add more.`;
export const SHARED_PHOTO_LIMIT_MESSAGE = `You can show the customer up to ${MAX_SHARED_PHOTO_COUNT} photos.`;
export const PHOTO_SORT_KEYS = ['takenAt', 'id'];

export const PHOTO_STAGE_LABELS = {
  inspection: 'Inspection',
  before: 'Before',
  during: 'During',
  after: 'After',
};

export const photoDetailsSchema = object({
  caption: textField('Caption', { maxLength: 300, defaultValue: '' }),
  stage: enumField('Stage', Object.keys(PHOTO_STAGE_LABELS), {
    defaultValue: 'inspection',
  }),
  annotations: annotationsField(),
  isShared: booleanField('Show to customer'),
});

export const photoUploadSchema = photoDetailsSchema
  .pick(['caption', 'stage'])
  .shape({
    id: idField('Id'),
    leadId: idField('Lead').test(
      'has-parent',
      'A photo needs a lead or a customer.',
      (leadId, { parent }) =>
        Boolean(leadId || (parent.customerId && parent.purpose === 'message')),
    ),
    customerId: idField('Customer'),
    purpose: enumField('Purpose', ['site', 'message', 'change_order'], {
      defaultValue: 'site',
    }),
    takenAt: instantField('Time taken'),
  });

const STAGES_BY_JOB_STATUS = { in_progress: 'during', completed: 'after' };

/** The stage that a photo taken now most likely shows. `job` is undefined until the lead is won. */
export const suggestPhotoStage = job =>
  job ? (STAGES_BY_JOB_STATUS[job.status] ?? 'before') : 'inspection';
