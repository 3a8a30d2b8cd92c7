import sql from 'sql-template-tag';
import { object } from 'yup';
import { idField } from '../../domain/fields.js';
import { PHOTO_SORT_KEYS } from '../../domain/photos.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPage } from '../access/paging.js';
import { getRecord } from '../access/records.js';
import { handleRead, handleWrite } from '../http/handlers.js';
import { registerMultipart } from '../http/multipart.js';
import photoCollection from './photoCollection.js';
import { createPhoto, deletePhoto, updatePhoto } from './photoEdits.js';
import { sendPhoto } from './photoStore.js';
import { handlePhotoUpload } from './uploadHandler.js';

const photoFilterSchema = object({
  leadId: idField('Lead', { required: true }),
});

const listSitePhotos = (context, { query }) => {
  const { leadId } = validateInput(photoFilterSchema, query);
  return listRecordPage(context, photoCollection, {
    query,
    conditions: [sql`t.lead_id = ${leadId} AND t.purpose = 'site'`],
    sortKeys: PHOTO_SORT_KEYS,
    isAscending: true,
  });
};

// The app draws annotations over the image itself, so these URLs never change content.
const sendUnmarkedImage = async (context, { params }, reply) => {
  await getRecord(context, photoCollection, params.id);
  return sendPhoto(context, reply, params.id, params.size, { annotations: [] });
};

export default async api => {
  registerMultipart(api);
  api.get('/photos', handleRead(listSitePhotos));
  api.post('/photos', handlePhotoUpload(createPhoto));
  api.get(
    '/photos/:id',
    handleRead((context, { params }) =>
      getRecord(context, photoCollection, params.id),
    ),
  );
  api.patch(
    '/photos/:id',
    handleWrite((context, { params, body }) =>
      updatePhoto(context, params.id, body),
    ),
  );
  api.delete(
    '/photos/:id',
    handleWrite((context, { params }) => deletePhoto(context, params.id)),
  );
  api.get('/photos/:id/:size', handleRead(sendUnmarkedImage));
};
