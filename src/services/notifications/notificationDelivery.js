// Hands each new notification and each due reminder to the banner and the PushGateway, once.
import sortBy from 'lodash-es/sortBy.js';
import { createGatewayQueue } from './gatewayQueue';
import { startReminderPlanner } from './reminderPlanner';

// After a day offline, the latest few reach the system tray and the list holds the rest.
const MAX_PUSH_COUNT_PER_SYNC = 5;

const listUnseenNotifications = ({ notifications = {} }) =>
  Object.values(notifications).filter(notification => !notification.seenAt);

/**
 * Calls `onArrive(notifications)` with new ones, oldest first, and `onClear(ids)` for those that
 * were seen or withdrawn. Returns a stop function.
 */
export const startNotificationDelivery = (
  account,
  { pushGateway, onArrive, onClear },
) => {
  const gateway = createGatewayQueue(account, pushGateway);
  const dueReminderIds = new Set();
  // The first working set after sign-in is history, not news.
  let hasBaseline = account.workingSet.getState().cursor !== null;

  const deliverArrivals = (records, previousById) => {
    // Rows older than everything on the device are a page of the list.
    const [oldestHeld] = sortBy(previousById, 'createdAt');
    const arrivals = sortBy(
      listUnseenNotifications(records),
      'createdAt',
    ).filter(
      ({ id, createdAt }) =>
        !previousById[id] &&
        !dueReminderIds.has(id) &&
        createdAt >= (oldestHeld?.createdAt ?? ''),
    );
    if (arrivals.length > 0) {
      onArrive(arrivals);
      arrivals.slice(-MAX_PUSH_COUNT_PER_SYNC).forEach(gateway.display);
    }
  };

  const clearSeenAndWithdrawn = (currentById, previousRecords) => {
    const clearedIds = listUnseenNotifications(previousRecords)
      .map(({ id }) => id)
      .filter(id => !currentById[id] || currentById[id].seenAt);
    if (clearedIds.length > 0) {
      onClear(clearedIds);
      clearedIds.forEach(gateway.dismiss);
    }
  };

  const stopFunctions = [
    account.recordStore.subscribe((records, previousRecords) => {
      if (
        hasBaseline &&
        records.notifications !== previousRecords.notifications
      ) {
        deliverArrivals(records, previousRecords.notifications ?? {});
        clearSeenAndWithdrawn(records.notifications ?? {}, previousRecords);
      }
      hasBaseline = account.workingSet.getState().cursor !== null;
    }),
    startReminderPlanner(account, {
      onPlan: gateway.scheduleReminders,
      onDue: reminder => {
        if (!account.recordStore.getState().notifications?.[reminder.id]) {
          dueReminderIds.add(reminder.id);
          onArrive([reminder]);
        }
      },
    }),
    gateway.stop,
  ];
  return () => stopFunctions.forEach(stop => stop());
};
