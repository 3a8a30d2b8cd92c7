// Outbox write types for photos.
import { API_PATH } from '../apiClient';
import { getPhotoImagePath } from '../photoService';

// A 2,048 px photo is about 1 MB, which takes this long at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 180000;

const describeSite = ({ leadId }, records) => {
  const name = records.leads?.[leadId]?.name;
  return name ? ` for ${name}` : '';
};

const getSitePhotosPath = ({ leadId }) => `/leads/${leadId}/photos`;

const buildUploadRequest = async (
  { fileKey, width, height, ...fields },
  { device },
) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value ?? '');
  }
  form.append('file', await device.photoFiles.getUploadPart(fileKey));
  return {
    method: 'POST',
    url: '/photos',
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
};

export const photoWrites = {
  // Not `isCreate`: discarding a refused photo must keep the message or change order that lists it.
  'photo.upload': {
    isShownWhenRefused: true,
    isBulk: true,
    describe: (payload, records) => `Photo${describeSite(payload, records)}`,
    getLinkPath: payload =>
      payload.purpose === 'site' ? getSitePhotosPath(payload) : null,
    listDependencyIds: ({ leadId, customerId }) => [leadId ?? customerId],
    buildRequest: buildUploadRequest,
    buildForwardRequest: async (payload, services) => ({
      ...(await buildUploadRequest(payload, services)),
      url: '/forwarded/photos',
    }),
    applyLocally: (draft, payload, { userId }) =>
      draft.insert('photos', {
        caption: '',
        stage: 'inspection',
        annotations: [],
        isShared: false,
        uploadedById: userId,
        ...payload,
      }),
    // The file becomes the cached image, so a photo uploaded from the roof still shows with no signal.
    cleanUp: ({ id, fileKey }, { device }) =>
      device.remoteImages.adoptPhoto({
        url: `${device.serverUrl}${API_PATH}${getPhotoImagePath(id, 'full')}`,
        fileKey,
      }),
  },

  'photo.update': {
    isBulk: true,
    describe: (payload, records) =>
      `Changes to a photo${describeSite(payload, records)}`,
    getLinkPath: getSitePhotosPath,
    buildRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/photos/${id}`,
      data: changes,
    }),
    buildForwardRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/forwarded/photos/${id}`,
      data: changes,
    }),
    applyLocally: (draft, { id, changes }) =>
      draft.update('photos', id, changes),
  },

  'photo.delete': {
    isBulk: true,
    describe: (payload, records) =>
      `Delete a photo${describeSite(payload, records)}`,
    getLinkPath: getSitePhotosPath,
    buildRequest: ({ id }) => ({
      method: 'DELETE',
      url: `/photos/${id}`,
      // 404: the upload was withdrawn before it arrived, or a teammate deleted the photo first.
      validateStatus: status => status === 200 || status === 404,
    }),
    applyLocally: (draft, { id }) => draft.remove('photos', id),
  },
};
