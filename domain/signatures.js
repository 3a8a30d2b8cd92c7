// A signature is `{ signerName, strokes, consent, signedAt }`. Each stroke is a flat list of x, y
// integers on the pad. With no strokes, the typed name is the signature.
import { mixed, object } from 'yup';
import { booleanField, instantField, textField } from './fields.js';
import { formatInstant } from './time.js';

export const SIGNATURE_PAD = { width: 600, height: 300, strokeWidth: 4 };
export const MAX_SIGNATURE_POINT_COUNT = 6000;
// server/signatures/signatureFields.eta repeats the pad's size and this text; a test keeps them equal.
export const SIGNATURE_CONSENT_TEXT =
  'I have read this document and agree to sign it electronically. My electronic signature is as binding as one on paper.';

const MIN_SIGNATURE_EXTENT = 10;
const MIN_VIEW_SIZE = { width: 360, height: 120 };

const measureStrokes = strokes => {
  const values = strokes.flat();
  const xs = values.filter((value, index) => index % 2 === 0);
  const ys = values.filter((value, index) => index % 2 === 1);
  const left = Math.min(...xs);
  const bottom = Math.max(...ys);
  return {
    left,
    bottom,
    width: Math.max(...xs) - left,
    height: bottom - Math.min(...ys),
  };
};

const isStroke = stroke =>
  Array.isArray(stroke) &&
  stroke.length >= 2 &&
  stroke.length % 2 === 0 &&
  stroke.every(
    (value, index) =>
      Number.isInteger(value) &&
      value >= 0 &&
      value <= (index % 2 === 0 ? SIGNATURE_PAD.width : SIGNATURE_PAD.height),
  );

// An HTML form sends the strokes as JSON text, which is blank when nothing was drawn.
const parseStrokes = value => {
  if (typeof value !== 'string') {
    return value ?? [];
  }
  try {
    return JSON.parse(value || '[]');
  } catch {
    return value;
  }
};

const findStrokesProblem = strokes => {
  if (!Array.isArray(strokes) || !strokes.every(isStroke)) {
    return 'The signature couldn’t be read.';
  }
  if (strokes.length === 0) {
    return null;
  }
  if (strokes.flat().length > 2 * MAX_SIGNATURE_POINT_COUNT) {
    return 'That signature is too long.';
  }
  const { width, height } = measureStrokes(strokes);
  return Math.max(width, height) < MIN_SIGNATURE_EXTENT
    ? 'That’s only a dot.'
    : null;
};

const strokesField = mixed()
  .nullable()
  .default(() => [])
  .transform(parseStrokes)
  .test((strokes, { createError }) => {
    const problem = findStrokesProblem(strokes);
    return (
      !problem ||
      createError({ message: `${problem} Clear it and sign again.` })
    );
  });

export const signatureSchema = object({
  signerName: textField('Full name', { maxLength: 200, required: true }),
  strokes: strokesField,
  consent: booleanField('Agreement').test(
    'given',
    'Check the box to agree before you sign.',
    consent => consent === true,
  ),
  signedAt: instantField('Time signed'),
});

/** Curves through the midpoints of the segments, which hides the corners between touch samples. */
const buildStrokePath = stroke => {
  const commands = [`M${stroke[0]} ${stroke[1]}`];
  for (let index = 2; index < stroke.length - 2; index += 2) {
    const [x, y, nextX, nextY] = stroke.slice(index, index + 4);
    commands.push(`Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`);
  }
  // The offset gives a single tap, such as the dot of an i, a length to draw.
  commands.push(`L${stroke.at(-2) + 0.1} ${stroke.at(-1)}`);
  return commands.join(' ');
};

/** Returns an SVG path in SIGNATURE_PAD coordinates. */
export const buildSignaturePath = strokes =>
  strokes.map(buildStrokePath).join(' ');

/** Crops to the ink, so that it sits on a signature line wherever on the pad it was drawn. */
const buildViewBox = strokes => {
  const { left, bottom, width, height } = measureStrokes(strokes);
  const margin = SIGNATURE_PAD.strokeWidth;
  const viewWidth = Math.max(width + 2 * margin, MIN_VIEW_SIZE.width);
  const viewHeight = Math.max(height + 2 * margin, MIN_VIEW_SIZE.height);
  return `${left - margin} ${bottom + margin - viewHeight} ${viewWidth} ${viewHeight}`;
};

/** What a screen, page or PDF shows for a signature. `drawing` is null for a typed name. */
export const describeSignature = (
  { signerName, strokes, signedAt, consentText = SIGNATURE_CONSENT_TEXT },
  timeZone,
) => ({
  signerName,
  drawing:
    strokes.length > 0
      ? {
          path: buildSignaturePath(strokes),
          viewBox: buildViewBox(strokes),
          strokeWidth: SIGNATURE_PAD.strokeWidth,
        }
      : null,
  consentText,
  summary: `Signed by ${signerName} on ${formatInstant(signedAt, timeZone, 'MMM D, YYYY [at] h:mm A z')}`,
});
