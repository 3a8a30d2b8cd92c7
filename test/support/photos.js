// Generates images and uploads them.
import sharp from 'sharp';

/** Returns a sharp instance of one flat color. */
export const createImage = ({
  width = 640,
  height = 480,
  color = '#64748b',
} = {}) => sharp({ create: { width, height, channels: 3, background: color } });

export const createJpeg = options => createImage(options).jpeg().toBuffer();

/** Resolves to a file for Playwright's `setFiles` and `setInputFiles`. */
export const createPhotoFile = async options => ({
  name: 'roof.jpg',
  mimeType: 'image/jpeg',
  buffer: await createJpeg(options),
});

export const buildPhotoForm = (fields, contents, fileFieldName = 'file') => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  for (const content of contents) {
    form.append(
      fileFieldName,
      new Blob([content], { type: 'image/jpeg' }),
      'roof.jpg',
    );
  }
  return form;
};

/** `fields` holds `leadId` or `customerId`, and may hold `id`, `purpose`, `caption`, `stage` and `takenAt`. */
export const uploadPhoto = async (account, fields, content) =>
  account.api.post(
    '/photos',
    buildPhotoForm(fields, [content ?? (await createJpeg())]),
  );

/** Uploads a site photo and chooses it for the customer. */
export const uploadSharedPhoto = async (
  account,
  { annotations, ...fields },
  content,
) => {
  const { id } = await uploadPhoto(account, fields, content);
  return account.api.patch(`/photos/${id}`, { isShared: true, annotations });
};
