// An appointment's fields, input rules and overlap rule.
import { object } from 'yup';
import {
  booleanField,
  enumField,
  idField,
  instantField,
  textField,
} from './fields.js';
import { HOUR_MS, MINUTE_MS } from './time.js';

export const APPOINTMENT_TYPE_LABELS = {
  inspection: 'Inspection',
  estimate: 'Estimate',
  install: 'Install',
  repair: 'Repair',
  follow_up: 'Follow-up',
};
export const APPOINTMENT_STATUS_LABELS = {
  scheduled: 'Scheduled',
  en_route: 'En route',
  on_site: 'On site',
  completed: 'Completed',
  cancelled: 'Cancelled',
};
export const OPEN_APPOINTMENT_STATUSES = ['scheduled', 'en_route', 'on_site'];
export const APPOINTMENT_SORT_KEYS = ['startAt', 'id'];

const MIN_DURATION_MS = 15 * MINUTE_MS;
export const MAX_DURATION_MS = 12 * HOUR_MS;

/** A synchronized device holds every appointment in this range around today. */
export const SYNCED_DAYS = { back: 7, ahead: 30 };

export const isAppointmentOpen = ({ status }) =>
  OPEN_APPOINTMENT_STATUSES.includes(status);

/** Returns the user-facing message for a duration outside the limits, or null. */
export const findDurationError = ({ startAt, endAt }) => {
  const durationMs = new Date(endAt) - new Date(startAt);
  if (durationMs <= 0) {
    return 'End must be after start.';
  }
  if (durationMs < MIN_DURATION_MS) {
    return 'Allow at least 15 minutes.';
  }
  return durationMs > MAX_DURATION_MS
    ? 'An appointment can last up to 12 hours.'
    : null;
};

export const appointmentDetailFields = {
  leadId: idField('Lead').test(
    'hasParent',
    'Choose a lead or customer.',
    (leadId, { parent }) =>
      Boolean(leadId || parent.customerId || parent.jobId),
  ),
  customerId: idField('Customer'),
  jobId: idField('Job'),
  type: enumField('Type', Object.keys(APPOINTMENT_TYPE_LABELS), {
    required: true,
  }),
  assigneeId: idField('Assignee', { required: true }),
  notes: textField('Notes', { maxLength: 5000, defaultValue: '' }),
};

export const timeRangeFields = {
  startAt: instantField('Start', { required: true }),
  endAt: instantField('End', { required: true }).test(
    'duration',
    (endAt, { parent, createError }) => {
      const message = endAt && parent.startAt && findDurationError(parent);
      return !message || createError({ message });
    },
  ),
};

export const appointmentSchema = object({
  ...appointmentDetailFields,
  ...timeRangeFields,
});

export const appointmentStatusSchema = object({
  status: enumField('Status', Object.keys(APPOINTMENT_STATUS_LABELS), {
    required: true,
  }),
  previousStatus: enumField(
    'Previous status',
    Object.keys(APPOINTMENT_STATUS_LABELS),
  ),
  at: instantField('Time'),
});

export const overlapConfirmationSchema = object({
  confirmOverlap: booleanField('Confirm overlap'),
});

/** Back-to-back ranges do not intersect. Instants must be normalized ISO 8601 in UTC. */
export const doRangesIntersect = (first, second) =>
  first.startAt < second.endAt && second.startAt < first.endAt;

/** Returns the entries of `appointments` that any of `candidates` would double-book. */
export const findOverlaps = (appointments, candidates) => {
  const candidateIds = new Set(candidates.map(candidate => candidate.id));
  return appointments.filter(
    appointment =>
      appointment.status !== 'cancelled' &&
      !candidateIds.has(appointment.id) &&
      candidates.some(
        candidate =>
          candidate.status !== 'cancelled' &&
          candidate.assigneeId === appointment.assigneeId &&
          doRangesIntersect(candidate, appointment),
      ),
  );
};

export const hasTimeChange = changes =>
  Boolean(changes.startAt || changes.endAt);

export const needsOverlapCheck = changes =>
  hasTimeChange(changes) || Boolean(changes.assigneeId);

/** `canMessage` is true for those who may see the appointment's lead, job or customer. */
export const canEditAppointment = (user, appointment) =>
  appointment.canMessage || appointment.assigneeId === user.id;

/** Returns `{ lat, lng }`, or null when no pin has been placed. */
export const getPin = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;
