// Keeps photos that are not uploaded yet in the documents directory, which the system never clears.
import { Dirs, FileSystem } from 'react-native-file-access';
import {
  createPhotoFileKey,
  MISSING_PHOTO_MESSAGE,
  PHOTO_STORAGE_MESSAGE,
} from '../utils/localPhotos';
import { explainFailure } from './explainFailure';
import { moveFile, removePath, toFileUri } from './files';

// Keys are relative, because iOS moves the app's directory on each update.
export const getPhotoPath = fileKey => `${Dirs.DocumentDir}/photos/${fileKey}`;

const getPhotoUri = async fileKey => {
  if (!(await FileSystem.exists(getPhotoPath(fileKey)))) {
    throw new Error(MISSING_PHOTO_MESSAGE);
  }
  return toFileUri(getPhotoPath(fileKey));
};

/** Resolves to the photo's `fileKey`. */
export const storePhoto = async (temporaryUri, userId) => {
  const fileKey = createPhotoFileKey(userId);
  await moveFile(temporaryUri, getPhotoPath(fileKey)).catch(
    explainFailure(PHOTO_STORAGE_MESSAGE),
  );
  return fileKey;
};

export const photoFiles = {
  getUri: getPhotoUri,
  getUploadPart: async fileKey => ({
    uri: await getPhotoUri(fileKey),
    name: 'photo.jpg',
    type: 'image/jpeg',
  }),
  remove: fileKey => removePath(getPhotoPath(fileKey)),
  removeAll: userId => removePath(getPhotoPath(userId)),
};
