// Kinds of notification and each user's settings for them.
import { array, object } from 'yup';
import { booleanField, enumField, integerField } from './fields.js';

export const MAX_REMINDER_MINUTES = 1440;
export const MAX_SEEN_BATCH_SIZE = 500;
export const NOTIFICATION_SORT_KEYS = ['createdAt', 'id'];

/** The kinds that can be switched off. `message_failed` is absent: it reports a customer who was not reached. */
export const MUTABLE_KIND_LABELS = {
  new_lead: 'New website requests',
  lead_assigned: 'Leads given to me',
  customer_message: 'Customer messages',
  quote_answered: 'Quotes accepted or declined',
  appointment_reminder: 'Appointment reminders',
  appointment_changed: 'Schedule changes',
  job_changed: 'Job updates',
  follow_up_due: 'Follow-ups due',
};

const MUTABLE_KINDS = Object.keys(MUTABLE_KIND_LABELS);
const MUTED_KINDS_MESSAGE = 'Muted kinds must be a list of distinct kinds.';

export const notificationSettingsSchema = object({
  pushEnabled: booleanField('Alerts', { defaultValue: true }),
  mailEnabled: booleanField('E-mail', { defaultValue: true }),
  notifyLeadMinutes: integerField('Reminder minutes', {
    min: 5,
    max: MAX_REMINDER_MINUTES,
    defaultValue: 60,
  }),
  mutedKinds: array(enumField('Kind', MUTABLE_KINDS, { required: true }))
    .typeError(MUTED_KINDS_MESSAGE)
    .nonNullable(MUTED_KINDS_MESSAGE)
    .max(MUTABLE_KINDS.length, MUTED_KINDS_MESSAGE),
});

/** `storedSettings` is the user's notificationSettings record, which exists once they have changed a setting. */
export const getNotificationSettings = (user, storedSettings) => ({
  pushEnabled: user.pushEnabled,
  notifyLeadMinutes: user.notifyLeadMinutes,
  mailEnabled: storedSettings?.mailEnabled ?? true,
  mutedKinds: storedSettings?.mutedKinds ?? [],
});

export const isKindMuted = ({ pushEnabled, mutedKinds }, kind) =>
  MUTABLE_KINDS.includes(kind) && (!pushEnabled || mutedKinds.includes(kind));
