// How appointments are worded for staff and for customers.
import { APPOINTMENT_TYPE_LABELS } from './appointments.js';
import { formatInstant } from './time.js';

const MAX_LISTED_OVERLAPS = 5;
const CUSTOMER_TIME_FORMAT = 'dddd, MMMM D [at] h:mm A';
const VISIT_NOUNS = {
  inspection: 'roof inspection',
  estimate: 'roof estimate',
  install: 'roof install',
  repair: 'roof repair',
  follow_up: 'follow-up visit',
};

export const formatClockTime = (instant, timeZone) =>
  formatInstant(instant, timeZone, 'h:mm A');

/** `9:00 AM – 10:30 AM` */
export const formatTimeRange = ({ startAt, endAt }, timeZone) =>
  `${formatClockTime(startAt, timeZone)} – ${formatClockTime(endAt, timeZone)}`;

/** `Mon, Mar 15, 9:00 AM – 10:30 AM` */
export const formatAppointmentTime = ({ startAt, endAt }, timeZone) =>
  `${formatInstant(startAt, timeZone)} – ${formatClockTime(endAt, timeZone)}`;

/** `Inspection: Theo Brandt` */
export const formatAppointmentTitle = ({ type, contactName }) =>
  `${APPOINTMENT_TYPE_LABELS[type]}: ${contactName}`;

export const formatDayCount = dayCount =>
  dayCount === 1 ? '1 day' : `${dayCount} days`;

/** Names the appointments in `overlaps`, one to a paragraph. */
export const describeOverlaps = (overlaps, usersById, timeZone) => {
  const lines = overlaps
    .slice(0, MAX_LISTED_OVERLAPS)
    .map(
      overlap =>
        `${usersById[overlap.assigneeId].name} is already booked with ${overlap.contactName} (${APPOINTMENT_TYPE_LABELS[overlap.type]}), ${formatAppointmentTime(overlap, timeZone)}.`,
    );
  const unlistedCount = overlaps.length - lines.length;
  return [...lines, unlistedCount > 0 && `And ${unlistedCount} more.`]
    .filter(Boolean)
    .join('\n\n');
};

/** `event` is 'booked', 'moved', 'delayed' or 'enRoute'. */
export const composeCustomerUpdate = (event, { type, startAt }, timeZone) => {
  const visit = VISIT_NOUNS[type];
  const time = formatInstant(startAt, timeZone, CUSTOMER_TIME_FORMAT);
  return {
    booked: `Your ${visit} is booked for ${time}. Reply here if that doesn’t work for you.`,
    moved: `Your ${visit} has moved to ${time}. Reply here if that doesn’t work for you.`,
    delayed: `The weather is holding up your ${visit}. The crew will be there ${time}.`,
    enRoute: `We’re on our way for your ${visit}. See you soon.`,
  }[event];
};
