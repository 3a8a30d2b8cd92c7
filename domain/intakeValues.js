// Parses one answer of a website form into a lead field's value.
import { booleanField } from './fields.js';
import { contactFields, projectFields } from './leads.js';
import { parseOrNull } from './parseOrNull.js';

const AREA_UNIT_PATTERN = /(sq\.? ?f(ee)?t\.?|square f(ee)?t|sf|ft2|ft²)$/i;
const COORDINATE_PATTERN = /^-?\d{1,3}(\.\d+)?$/;

const ROOF_TYPE_SYNONYMS = [
  [/^((asphalt|composition|architectural) )?shingles?$/i, 'asphalt'],
  [/^(steel|standing seam)$/i, 'metal'],
  [/^(clay|concrete) tiles?$/i, 'tile'],
  [/^(not sure|unsure|not known|(i )?don['’]?t know)$/i, 'unknown'],
];
const URGENCY_SYNONYMS = [
  [/^(urgent|immediate(ly)?)$/i, 'emergency'],
  [/^(asap|as soon as possible|this (week|month))$/i, 'soon'],
  [/^(just planning|planning ahead|no rush|not urgent)$/i, 'planning'],
];

const createParser =
  (schema, synonyms = []) =>
  answer => {
    const text = answer.normalize('NFKC').replace(/[.!]{1,5}$/, '');
    const synonym = synonyms.find(([pattern]) => pattern.test(text));
    return parseOrNull(schema, synonym?.[1] ?? text);
  };

// Forms send 0 for a position that they never obtained.
const createCoordinateParser = maxDegrees => text =>
  COORDINATE_PATTERN.test(text) && Math.abs(text) <= maxDegrees
    ? Number(text) || null
    : null;

const parseFootprint = createParser(projectFields.footprintSqft);
const parseBoolean = createParser(booleanField('Answer'));

/** Each parser returns null for text that is not a value of its field. */
export const INTAKE_VALUE_PARSERS = {
  phone: createParser(contactFields.phone),
  email: createParser(contactFields.email),
  roofType: createParser(projectFields.roofType, ROOF_TYPE_SYNONYMS),
  urgency: createParser(projectFields.urgency, URGENCY_SYNONYMS),
  stormDamage: parseBoolean,
  insuranceClaim: parseBoolean,
  footprintSqft: text => parseFootprint(text.replace(AREA_UNIT_PATTERN, '')),
  lat: createCoordinateParser(90),
  lng: createCoordinateParser(180),
};
