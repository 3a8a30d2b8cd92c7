// Derives the user's reminders from the appointments on the device, so they work with no signal.
import isEqual from 'lodash-es/isEqual.js';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  getNotificationSettings,
  isKindMuted,
} from '../../../domain/notifications';
import { listUpcomingReminders } from '../../../domain/reminders';

// Polled, because a long timer drifts while the device sleeps or its clock is changed.
const DUE_CHECK_INTERVAL_MS = 15000;

const selectInputs = (records, { userId, companyId }) => ({
  appointmentsById: records.appointments,
  user: records.users[userId],
  storedSettings: records.notificationSettings?.[userId],
  timeZone: records.companies[companyId].timeZone,
});

const planReminders = ({ appointmentsById, user, storedSettings, timeZone }) =>
  isKindMuted(
    getNotificationSettings(user, storedSettings),
    'appointment_reminder',
  )
    ? []
    : listUpcomingReminders(Object.values(appointmentsById ?? {}), {
        userId: user.id,
        notifyLeadMinutes: user.notifyLeadMinutes,
        timeZone,
        now: new Date().toISOString(),
      });

/**
 * Calls `onPlan(reminders)` at once, after each change and on foreground, and `onDue(reminder)`
 * when the time of one passes while the app runs. Returns a stop function.
 */
export const startReminderPlanner = (account, { onPlan, onDue }) => {
  let inputs;
  let reminders;
  let lastCheckedAt = new Date().toISOString();

  const refreshPlan = records => {
    const nextInputs = selectInputs(records, account);
    if (shallow(inputs, nextInputs)) {
      return;
    }
    inputs = nextInputs;
    const nextReminders = planReminders(inputs);
    if (!isEqual(reminders, nextReminders)) {
      reminders = nextReminders;
      onPlan(reminders);
    }
  };

  const reportDueReminders = () => {
    const now = new Date().toISOString();
    const isNewlyDue = ({ remindAt }) =>
      remindAt > lastCheckedAt && remindAt <= now;
    if (reminders.some(isNewlyDue)) {
      // Planned again to leave out appointments that started while the app was suspended.
      planReminders(inputs).filter(isNewlyDue).forEach(onDue);
    }
    lastCheckedAt = now;
  };

  refreshPlan(account.recordStore.getState());
  const unsubscribe = account.recordStore.subscribe(refreshPlan);
  const timer = setInterval(reportDueReminders, DUE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      reportDueReminders();
      // Scheduling may have failed until the user granted the permission a moment ago.
      reminders = planReminders(inputs);
      onPlan(reminders);
    }
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
    subscription.remove();
  };
};
