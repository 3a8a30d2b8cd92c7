// Reads of photos that lie outside the working set.
import { fetchPage } from './recordService';

const MAX_PAGE_SIZE = 200;

export const getPhotoImagePath = (photoId, size) =>
  `/photos/${encodeURIComponent(photoId)}/${size}`;

export const fetchSitePhotos = async (api, leadId) => {
  const photos = [];
  let cursor = null;
  do {
    const page = await fetchPage(api, '/photos', {
      leadId,
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    photos.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return photos;
};
