// Downloads a file and opens the share sheet, where it can be viewed, printed, saved or sent.
import { downloadFile, getCachePath } from './fileCache';
import { toFileUri } from './files';
import { openShareSheet } from './sharing';

// Android finds no MIME type for a name with other characters.
const toSafeFilename = filename => filename.replace(/[^\w.-]+/g, '-');

export const downloads = {
  saveFile: async ({ filename, ...download }) => {
    const path = getCachePath(`downloads/${toSafeFilename(filename)}`);
    await downloadFile(download, path);
    await openShareSheet({ url: toFileUri(path) });
  },
};
