// A lead's or a customer's fields in words, for detail cards and timeline entries.
import {
  LEAD_SOURCE_LABELS,
  ROOF_TYPE_LABELS,
  URGENCY_LABELS,
} from './leads.js';
import { formatNumber } from './numbers.js';
import { formatPhone } from './phones.js';

const formatBoolean = value => (value ? 'Yes' : 'No');

const FIELD_DISPLAYS = {
  name: { label: 'Name' },
  phone: { label: 'Phone', format: formatPhone },
  email: { label: 'E-mail' },
  address: { label: 'Address' },
  issue: { label: 'Issue' },
  roofType: { label: 'Roof type', format: value => ROOF_TYPE_LABELS[value] },
  urgency: { label: 'Urgency', format: value => URGENCY_LABELS[value] },
  stormDamage: { label: 'Storm damage', format: formatBoolean },
  insuranceClaim: { label: 'Insurance claim', format: formatBoolean },
  footprintSqft: {
    label: 'Footprint',
    format: value => `${formatNumber(value)} sq ft`,
  },
  source: { label: 'Source', format: value => LEAD_SOURCE_LABELS[value] },
  notes: { label: 'Notes' },
};

const isBlank = value => (value ?? '') === '';

/** Returns `{ label, value }`. */
export const describeField = (field, value) => {
  const { label, format = String } = FIELD_DISPLAYS[field];
  return { label, value: isBlank(value) ? 'Not given' : format(value) };
};

const listDisplayedFields = values =>
  Object.keys(FIELD_DISPLAYS).filter(field => field in values);

export const describeFields = values =>
  listDisplayedFields(values).map(field => describeField(field, values[field]));

/** Keeps each replaced value, so that an overwritten one can be recovered from the timeline. */
export const describeChanges = (record, changes) =>
  listDisplayedFields(changes).map(field => {
    const { label, value } = describeField(field, changes[field]);
    const previous = describeField(field, record[field]);
    return {
      label,
      value: isBlank(record[field])
        ? value
        : `${value} (was ${previous.value})`,
    };
  });
