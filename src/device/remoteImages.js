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
  loadSource: async download => {
    const path = getImagePath(download.url);
    if (!(await FileSystem.exists(path))) {
      await downloadFile(download, path);
    }
    return { uri: toFileUri(path) };
  },
};
