// Decodes, resizes and draws on images. sharp works on libuv's thread pool and writes no metadata.
import { buildAnnotationSvg } from '../../domain/photoAnnotations.js';
import { HttpError } from '../http/errors.js';
import { loadSharp } from './loadSharp.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
// A baseline JPEG is shrunk as it is read. Other images may be decoded whole, in memory.
const MAX_BASELINE_JPEG_MEGAPIXELS = 210;
const MAX_OTHER_MEGAPIXELS = 52;
const FULL_SIZE = { maxEdge: 2048, quality: 82 };
const PRINT_SIZE = { maxEdge: 900, quality: 74 };
const THUMBNAIL_SIZE = { maxEdge: 480, quality: 70 };

const createUnreadableError = message =>
  new HttpError(400, 'invalid_photo', message);

const assertSupportedImage = async content => {
  const sharp = await loadSharp();
  const metadata =
    content.length > 0
      ? await sharp(content, { limitInputPixels: false })
          .metadata()
          .catch(() => null)
      : null;
  if (!ACCEPTED_FORMATS.includes(metadata?.format)) {
    throw createUnreadableError(
      'That file isn’t a picture. Send a JPEG, PNG or WebP photo.',
    );
  }
  if (metadata.compression === 'hevc') {
    throw createUnreadableError(
      'That photo is in HEIC format, which can’t be read here. Save it as a JPEG and send it again.',
    );
  }
  const maxMegapixels =
    metadata.format === 'jpeg' && !metadata.isProgressive
      ? MAX_BASELINE_JPEG_MEGAPIXELS
      : MAX_OTHER_MEGAPIXELS;
  if (metadata.width * metadata.height > maxMegapixels * 1e6) {
    throw new HttpError(
      413,
      'too_large',
      `That photo is too big. The limit is ${maxMegapixels} megapixels.`,
    );
  }
};

const encodeJpeg = async (content, { maxEdge, quality }) => {
  const sharp = await loadSharp();
  // Some phones write JPEGs that raise harmless decoder warnings, which sharp rejects by default.
  return sharp(content, { failOn: 'error', autoOrient: true })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
};

/**
 * Resolves to `{ width, height, full, print, thumbnail }`: upright JPEGs with no metadata.
 * Throws an HttpError unless `content` is a picture. Call it before opening a transaction.
 */
export const processPhoto = async content => {
  await assertSupportedImage(content);
  const { data: full, info } = await encodeJpeg(content, FULL_SIZE).catch(
    () => {
      throw createUnreadableError(
        'That photo is damaged or incomplete. Take it again or choose another.',
      );
    },
  );
  const [print, thumbnail] = await Promise.all([
    encodeJpeg(full, PRINT_SIZE),
    encodeJpeg(full, THUMBNAIL_SIZE),
  ]);
  return {
    width: info.width,
    height: info.height,
    full,
    print: print.data,
    thumbnail: thumbnail.data,
  };
};

export const drawAnnotations = async (jpeg, annotations) => {
  if (annotations.length === 0) {
    return jpeg;
  }
  const sharp = await loadSharp();
  const { width, height } = await sharp(jpeg).metadata();
  return sharp(jpeg)
    .composite([
      {
        input: Buffer.from(buildAnnotationSvg({ annotations, width, height })),
      },
    ])
    .jpeg({ quality: FULL_SIZE.quality })
    .toBuffer();
};
