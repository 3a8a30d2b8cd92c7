// A lead's fields, input rules, status transitions and list order.
import { array, object } from 'yup';
import {
  booleanField,
  emailField,
  enumField,
  idField,
  instantField,
  integerField,
  phoneField,
  textField,
} from './fields.js';
import { scoreLead } from './leadScore.js';
import { matchesSearchTerms, parseSearchTerms } from './search.js';

export const OPEN_LEAD_STATUSES = ['new', 'contacted', 'scheduled', 'quoted'];
export const LEAD_STATUS_LABELS = {
  new: 'New',
  contacted: 'Contacted',
  scheduled: 'Scheduled',
  quoted: 'Quoted',
  won: 'Won',
  lost: 'Lost',
};
export const LEAD_SOURCE_LABELS = {
  website: 'Website',
  manual: 'Added by staff',
  referral: 'Referral',
  phone: 'Phone call',
};
export const ROOF_TYPE_LABELS = {
  asphalt: 'Asphalt',
  metal: 'Metal',
  tile: 'Tile',
  flat: 'Flat',
  other: 'Other',
  unknown: 'Not known',
};
export const URGENCY_LABELS = {
  emergency: 'Emergency',
  soon: 'Soon',
  planning: 'Planning',
};
export const LEAD_STATUSES = Object.keys(LEAD_STATUS_LABELS);
export const FOOTPRINT_LIMITS = { min: 100, max: 50000 };
export const TEXT_LIMITS = { name: 200, address: 300, issue: 5000 };
export const UNASSIGNED = 'none';
export const WORKING_SET_LEAD_COUNT = 2000;
export const MAX_ASSIGNMENT_LEAD_COUNT = 500;
export const COMMON_LOST_REASONS = [
  'Price too high',
  'Went with another roofer',
  'Couldn’t reach them',
  'Insurance claim denied',
  'Put off for now',
  'No work needed',
  'Outside our area',
  'Duplicate or spam',
];

export const isLeadOpen = lead => OPEN_LEAD_STATUSES.includes(lead.status);

export const contactFields = {
  name: textField('Name', { required: true, maxLength: TEXT_LIMITS.name }),
  phone: phoneField('Phone'),
  email: emailField('E-mail'),
  address: textField('Address', {
    maxLength: TEXT_LIMITS.address,
    defaultValue: '',
  }),
};

export const projectFields = {
  roofType: enumField('Roof type', Object.keys(ROOF_TYPE_LABELS), {
    defaultValue: 'unknown',
  }),
  issue: textField('Issue', { maxLength: TEXT_LIMITS.issue, defaultValue: '' }),
  urgency: enumField('Urgency', Object.keys(URGENCY_LABELS), {
    defaultValue: 'planning',
  }),
  stormDamage: booleanField('Storm damage'),
  insuranceClaim: booleanField('Insurance claim'),
  footprintSqft: integerField('Footprint', FOOTPRINT_LIMITS),
};

export const notesField = textField('Notes', {
  maxLength: 10000,
  defaultValue: '',
});

export const leadSchema = object({
  ...contactFields,
  ...projectFields,
  source: enumField('Source', Object.keys(LEAD_SOURCE_LABELS), {
    defaultValue: 'manual',
  }),
  notes: notesField,
  assigneeId: idField('Assignee'),
  customerId: idField('Customer'),
});

const NEW_LEAD_DEFAULTS = {
  ...leadSchema.getDefault(),
  lat: null,
  lng: null,
  otherAnswers: [],
  status: 'new',
  lostReason: null,
  statusBeforeLost: null,
  readAt: null,
  repeatedAt: null,
};

/** Returns the whole record of a lead that is created at `now` with `fields`. */
export const buildNewLead = (fields, now) => {
  const lead = {
    createdAt: now,
    updatedAt: now,
    ...NEW_LEAD_DEFAULTS,
    ...fields,
  };
  return Object.assign(lead, scoreLead(lead, now));
};

export const leadStatusSchema = object({
  status: enumField('Status', LEAD_STATUSES, { required: true }),
  lostReason: textField('Reason', { maxLength: 300 }).test(
    'requiredWhenLost',
    'Say why this lead was lost.',
    (lostReason, { parent }) => parent.status !== 'lost' || lostReason !== null,
  ),
  at: instantField('Time'),
});

export const callSchema = object({ at: instantField('Time') });

export const leadAssignmentSchema = object({
  leadIds: array(idField('Lead', { required: true }))
    .typeError('Choose at least one lead.')
    .required('Choose at least one lead.')
    .min(1, 'Choose at least one lead.')
    .max(
      MAX_ASSIGNMENT_LEAD_COUNT,
      `Assign up to ${MAX_ASSIGNMENT_LEAD_COUNT} leads at a time.`,
    ),
  assigneeId: idField('Assignee'),
});

/** Returns the fields that a status command sets. */
export const buildStatusChanges = (lead, { status, lostReason }) =>
  status === 'lost'
    ? {
        status,
        lostReason,
        statusBeforeLost:
          lead.status === 'lost' ? lead.statusBeforeLost : lead.status,
      }
    : { status, lostReason: null, statusBeforeLost: null };

/** Automatic transitions only advance an open lead. An accepted quote also wins a lost one. */
export const advanceLeadStatus = (currentStatus, targetStatus) => {
  const isForward =
    LEAD_STATUSES.indexOf(targetStatus) > LEAD_STATUSES.indexOf(currentStatus);
  return isForward || targetStatus === 'won' ? targetStatus : currentStatus;
};

/** Without a `status` filter the list holds open leads, and a search covers every status. */
export const getDefaultStatusFilter = q => (q?.trim() ? 'all' : 'open');

export const resolveStatusFilter = ({ status, q }) => {
  const filter = status ?? getDefaultStatusFilter(q);
  return { all: LEAD_STATUSES, open: OPEN_LEAD_STATUSES }[filter] ?? [filter];
};

export const createLeadPredicate = ({
  q,
  status,
  source,
  assigneeId,
  customerId,
  unread,
}) => {
  const statuses = resolveStatusFilter({ status, q });
  const terms = parseSearchTerms(q ?? '');
  return lead =>
    statuses.includes(lead.status) &&
    (!source || lead.source === source) &&
    (!assigneeId || (lead.assigneeId ?? UNASSIGNED) === assigneeId) &&
    (!customerId || lead.customerId === customerId) &&
    (!unread || !lead.readAt) &&
    matchesSearchTerms(lead, terms);
};

/** Sort keys of the lead list, all descending. */
export const LEAD_SORT_KEYS = ['score', 'createdAt', 'id'];
