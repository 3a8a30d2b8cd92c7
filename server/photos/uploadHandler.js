// The handler of a route that receives one photo.
import { InputError } from '../../domain/validation.js';
import { handleCreate } from '../http/handlers.js';
import { readPhotoForm } from './photoStore.js';

/**
 * Calls `storePhoto(context, processedPhoto, fields)`. The body is received and resized first, so
 * that a slow upload holds no database connection.
 */
export const handlePhotoUpload = storePhoto => async (request, reply) => {
  const { fields, photos, photoError } = await readPhotoForm(request, {
    maxPhotoCount: 1,
  });
  if (photoError) {
    throw photoError;
  }
  if (photos.length === 0) {
    throw new InputError({ file: 'Attach a photo.' });
  }
  return handleCreate(context => storePhoto(context, photos[0], fields))(
    request,
    reply,
  );
};
