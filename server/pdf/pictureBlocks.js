// Lays out photos and signatures as pdfmake nodes.
import chunk from 'lodash-es/chunk.js';
import { buildAnnotationSvg } from '../../domain/photoAnnotations.js';
import { COLORS, CONTENT_WIDTH, drawRule } from './pdfTheme.js';

const COLUMN_GAP = 14;
const PHOTO_BOX = { width: (CONTENT_WIDTH - COLUMN_GAP) / 2, height: 188 };
const SIGNATURE_BOX = { width: 320, height: 56 };

// Annotations stay vector art over the stored JPEG, so no image is re-encoded.
const layOutPhoto = photo => {
  const scale = Math.min(
    PHOTO_BOX.width / photo.width,
    PHOTO_BOX.height / photo.height,
  );
  const size = { width: photo.width * scale, height: photo.height * scale };
  return {
    width: PHOTO_BOX.width,
    stack: [
      { image: photo.id, ...size },
      photo.annotations.length > 0 && {
        svg: buildAnnotationSvg({ annotations: photo.annotations, ...size }),
        relativePosition: { x: 0, y: -size.height },
      },
      photo.caption && {
        text: photo.caption,
        style: 'secondary',
        marginTop: 4,
      },
    ].filter(Boolean),
  };
};

export const layOutPhotos = ({ photos }) =>
  chunk(photos, 2).map((row, rowIndex) => ({
    unbreakable: true,
    columns: row.map(layOutPhoto),
    columnGap: COLUMN_GAP,
    marginTop: rowIndex === 0 ? 0 : 10,
  }));

const layOutInk = ({ signerName, drawing }) =>
  drawing
    ? {
        svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${SIGNATURE_BOX.width}" height="${SIGNATURE_BOX.height}" viewBox="${drawing.viewBox}" preserveAspectRatio="xMinYMax meet"><path d="${drawing.path}" fill="none" stroke="${COLORS.title}" stroke-width="${drawing.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
      }
    : { text: `/s/ ${signerName}`, style: 'total', marginTop: 12 };

const layOutSignatureLine = (label, width) => ({
  width,
  stack: [
    drawRule({ width, lineColor: COLORS.title }),
    { text: label, style: 'secondary', marginTop: 4 },
  ],
});

const layOutBlankLines = label => ({
  marginTop: 36,
  columnGap: COLUMN_GAP,
  columns: [
    layOutSignatureLine(label, SIGNATURE_BOX.width),
    layOutSignatureLine(
      'Date',
      CONTENT_WIDTH - SIGNATURE_BOX.width - COLUMN_GAP,
    ),
  ],
});

/** `signature` comes from describeSignature. Without one, the lines are left blank for a pen. */
export const layOutSignature = ({
  text,
  notice,
  signature,
  label = 'Customer’s signature',
}) => [
  {
    unbreakable: true,
    stack: [
      ...(text ? [{ text, marginBottom: 8 }] : []),
      ...(notice ? [{ text: notice, style: 'strong', marginBottom: 8 }] : []),
      ...(signature
        ? [
            {
              text: signature.consentText,
              style: 'secondary',
              marginBottom: 6,
            },
            { ...layOutInk(signature), marginBottom: 3 },
            layOutSignatureLine(signature.summary, SIGNATURE_BOX.width),
          ]
        : [layOutBlankLines(label)]),
    ],
  },
];
