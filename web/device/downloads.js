// Saves a file from the API through the browser's downloads.
import { fetchBlob } from './fetchBlob';

// The browser reads the blob after click() has returned.
const OBJECT_URL_LIFETIME_MS = 60000;

export const downloads = {
  saveFile: async ({ filename, ...download }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fetchBlob(download));
    link.download = filename;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
