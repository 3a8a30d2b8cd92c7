// Arrows and circles on a photo. One SVG path draws them in the app, on customer pages and in PDFs.
// An annotation is `{ kind, x1, y1, x2, y2 }`: a drag, in fractions of the photo's width and height.
import { mixed } from 'yup';

export const ANNOTATION_KIND_LABELS = { arrow: 'Arrow', circle: 'Circle' };
export const MAX_ANNOTATION_COUNT = 50;
const COORDINATE_KEYS = ['x1', 'y1', 'x2', 'y2'];
const STROKE_WIDTH_RATIO = 0.009;
const ARROWHEAD_LENGTH_RATIO = 0.05;
const ARROWHEAD_ANGLE = Math.PI / 6;

const isFraction = value =>
  typeof value === 'number' && value >= 0 && value <= 1;

const isAnnotation = value =>
  Object.keys(ANNOTATION_KIND_LABELS).includes(value?.kind) &&
  Object.keys(value).length === COORDINATE_KEYS.length + 1 &&
  COORDINATE_KEYS.every(key => isFraction(value[key]));

export const annotationsField = () =>
  mixed()
    .nullable()
    .default(() => [])
    .test(
      'shape',
      'The arrows and circles couldn’t be read.',
      value => Array.isArray(value) && value.every(isAnnotation),
    )
    .test(
      'count',
      `A photo can have up to ${MAX_ANNOTATION_COUNT} arrows and circles.`,
      value => !Array.isArray(value) || value.length <= MAX_ANNOTATION_COUNT,
    );

const formatPoint = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const buildArrowPath = ({ x1, y1, x2, y2 }, longEdge) => {
  const direction = Math.atan2(y2 - y1, x2 - x1);
  const headLength = longEdge * ARROWHEAD_LENGTH_RATIO;
  const formatHeadPoint = angle =>
    formatPoint(
      x2 - headLength * Math.cos(direction + angle),
      y2 - headLength * Math.sin(direction + angle),
    );
  const tip = formatPoint(x2, y2);
  return `M${formatPoint(x1, y1)} L${tip} M${formatHeadPoint(ARROWHEAD_ANGLE)} L${tip} L${formatHeadPoint(-ARROWHEAD_ANGLE)}`;
};

/** The drag runs from the center to the edge. */
const buildCirclePath = ({ x1, y1, x2, y2 }) => {
  const radius = Math.max(1, Math.hypot(x2 - x1, y2 - y1));
  const left = formatPoint(x1 - radius, y1);
  const arc = `A${formatPoint(radius, radius)} 0 1 0`;
  return `M${left} ${arc} ${formatPoint(x1 + radius, y1)} ${arc} ${left}`;
};

const PATH_BUILDERS = { arrow: buildArrowPath, circle: buildCirclePath };

/** Returns `[{ path, color, strokeWidth }]`: yellow over a dark outline, which shows on any shingle. */
export const listAnnotationLayers = ({ annotations, width, height }) => {
  const longEdge = Math.max(width, height);
  const path = annotations
    .map(({ kind, x1, y1, x2, y2 }) =>
      PATH_BUILDERS[kind](
        { x1: x1 * width, y1: y1 * height, x2: x2 * width, y2: y2 * height },
        longEdge,
      ),
    )
    .join(' ');
  const strokeWidth = longEdge * STROKE_WIDTH_RATIO;
  return [
    { path, color: '#111827', strokeWidth: strokeWidth * 1.7 },
    { path, color: '#facc15', strokeWidth },
  ];
};

/** `photo` is `{ annotations, width, height }`. */
export const buildAnnotationSvg = photo => {
  const paths = listAnnotationLayers(photo).map(
    ({ path, color, strokeWidth }) =>
      `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${photo.width}" height="${photo.height}">${paths.join('')}</svg>`;
};
