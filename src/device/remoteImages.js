// Loads images through the file cache. React Native's own image cache cannot be cleared at sign-out.
import { FileSystem } from 'react-native-file-access';
import { v5 as createNameBasedId } from 'uuid';
import { downloadFile, getCachePath } from './fileCache';
import { moveFile, toFileUri } from './files';
import { getPhotoPath } from './photoFiles';

const getImagePath = url =>
  getCachePath(`images/${createNameBasedId(url, createNameBasedId.URL)}.jpg`);

export const remoteImages = {
  adoptPhoto: ({ url, fileKey }) =>
    moveFile(getPhotoPath(fileKey), getImagePath(url)),
  findSource: async url => {
    const path = getImagePath(url);
    return (await FileSystem.exists(path)) ? { uri: toFileUri(path) } : null;
  },
  downloadSource: async download => {
    const path = getImagePath(download.url);
    await downloadFile(download, path);
    return { uri: toFileUri(path) };
  },
};
