// A signature is `{ signerName, strokes, consent, signedAt }`. Each stroke is a flat list of x, y
// integers on the pad. With no strokes, the typed name is the signature.
import { mixed, object } from 'yup';
import { booleanField, instantField, textField } from './fields.js';

export const SIGNATURE_PAD = { width: 600, height: 300, strokeWidth: 4 };
export const MAX_SIGNATURE_POINT_COUNT = 6000;
export const SIGNATURE_CONSENT_TEXT =
  'I have read this document and agree to sign it electronically. My electronic signature is as binding as one on paper.';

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

const strokesField = mixed()
  .nullable()
  .default(() => [])
  .transform(parseStrokes)
  .test(
    'shape',
    'The signature couldn’t be read. Clear it and sign again.',
    strokes => Array.isArray(strokes) && strokes.every(isStroke),
  )
  .test(
    'size',
    'That signature is too long. Clear it and sign again.',
    strokes =>
      !Array.isArray(strokes) ||
      strokes.flat().length <= 2 * MAX_SIGNATURE_POINT_COUNT,
  );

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
