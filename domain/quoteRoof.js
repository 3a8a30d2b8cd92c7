// Roof measurements and their input rules.
import Big from 'big.js';
import { object } from 'yup';
import {
  createField,
  decimalField,
  enumField,
  integerField,
  textField,
} from './fields.js';
import { FOOTPRINT_LIMITS } from './leads.js';
import { listField } from './listField.js';
import { formatNumber } from './numbers.js';
import { trimTrailingZeros } from './quoteLineItems.js';

const MAX_SECTION_COUNT = 50;
const QUOTE_KINDS = ['simple', 'sections', 'repair'];
export const MEASURE_LABELS = {
  footprint: 'Footprint',
  dimensions: 'Length × width',
  area: 'Roof area',
};

// Roofers write a pitch as `6`, `6/12`, `6:12` or `6 in 12`.
const RISE_OVER_RUN_PATTERN = /^([\d.]+) ?(?:[/:]|in) ?12$/i;
const riseField = integerField('Pitch', { max: 24 });
const pitchField = createField('Pitch', {}, text =>
  riseField.cast(text.replace(RISE_OVER_RUN_PATTERN, '$1')),
);
export const wasteField = integerField('Waste', { max: 30, required: true });

const requireWhen = (field, label, isRequired) =>
  field.test(
    'requiredWhen',
    `${label} is required.`,
    (value, { parent }) => value !== null || !isRequired(parent),
  );

const measurementField = (label, max, isRequired) =>
  requireWhen(
    decimalField(label, { min: 1, max, decimalPlaces: 2 }).transform(
      trimTrailingZeros,
    ),
    label,
    isRequired,
  );

const hasDimensions = ({ measure }) => measure === 'dimensions';

const measureField = enumField('Measure', Object.keys(MEASURE_LABELS), {
  defaultValue: 'footprint',
});

export const sectionSchema = object({
  name: textField('Name', { maxLength: 60, defaultValue: '' }),
  measure: measureField,
  areaSqft: measurementField(
    'Area',
    FOOTPRINT_LIMITS.max,
    section => !hasDimensions(section),
  ),
  lengthFt: measurementField('Length', 1000, hasDimensions),
  widthFt: measurementField('Width', 1000, hasDimensions),
  pitchRise: requireWhen(
    pitchField,
    'Pitch',
    ({ measure }) => measure !== 'area',
  ),
}).transform(section =>
  measureField.cast(section.measure) === 'dimensions'
    ? { ...section, areaSqft: null }
    : { ...section, lengthFt: null, widthFt: null },
);

const kindField = enumField('Kind', QUOTE_KINDS);

// A form keeps the input of every kind, so the fields that a kind hides are cleared before validation.
const UNUSED_FIELDS_BY_KIND = {
  simple: { sections: [] },
  sections: { footprintSqft: null, pitchRise: null },
  repair: {
    footprintSqft: null,
    pitchRise: null,
    sections: [],
    wastePct: 0,
    pricePerSquare: '0',
    product: '',
    warranty: '',
    alternatives: [],
  },
};

const clearUnusedFields = quote => {
  const kind =
    kindField.cast(quote.kind) ??
    (quote.sections?.length > 0 ? 'sections' : 'simple');
  return { ...quote, ...UNUSED_FIELDS_BY_KIND[kind], kind: quote.kind || kind };
};

export const roofSchema = object({
  kind: requireWhen(kindField, 'Kind', () => true),
  footprintSqft: requireWhen(
    integerField('Footprint', FOOTPRINT_LIMITS),
    'Footprint',
    ({ kind }) => kind === 'simple',
  ),
  pitchRise: requireWhen(pitchField, 'Pitch', ({ kind }) => kind === 'simple'),
  sections: listField('Roof sections', sectionSchema, {
    maxCount: MAX_SECTION_COUNT,
  }).test(
    'notEmpty',
    'Add at least one roof section.',
    (sections, { parent }) => parent.kind !== 'sections' || sections.length > 0,
  ),
  wastePct: wasteField,
}).transform(clearUnusedFields);

/** Returns the measured area in square feet, before pitch and waste, as a Big. */
export const getMeasuredArea = section =>
  hasDimensions(section)
    ? new Big(section.lengthFt).times(section.widthFt)
    : new Big(section.areaSqft);

export const getSectionName = (section, index) =>
  section.name || `Section ${index + 1}`;

/** A simple roof is one section, and a repair has none. */
export const listRoofSections = ({ footprintSqft, pitchRise, sections }) =>
  footprintSqft
    ? [
        {
          name: 'Roof',
          measure: 'footprint',
          areaSqft: String(footprintSqft),
          lengthFt: null,
          widthFt: null,
          pitchRise,
        },
      ]
    : sections.map((section, index) => ({
        ...section,
        name: getSectionName(section, index),
      }));

/** `40 × 30 ft, 6/12 pitch` */
export const describeSection = section => {
  const { measure, areaSqft, lengthFt, widthFt, pitchRise } = section;
  const size = hasDimensions(section)
    ? `${formatNumber(lengthFt)} × ${formatNumber(widthFt)} ft`
    : `${formatNumber(areaSqft)} sq ft ${MEASURE_LABELS[measure].toLowerCase()}`;
  return pitchRise === null ? size : `${size}, ${pitchRise}/12 pitch`;
};
