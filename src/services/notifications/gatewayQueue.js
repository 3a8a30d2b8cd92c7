// Calls a PushGateway in order, and never displays a reminder that it has scheduled itself.
import union from 'lodash-es/union.js';
import { logGatewayError } from './pushGateway';

const SCHEDULED_IDS_NAME = 'scheduledReminderIds';
const MAX_SCHEDULED_ID_COUNT = 200;

export const createGatewayQueue = ({ storage }, pushGateway) => {
  let lastCall = Promise.resolve();
  let isStopped = false;
  const enqueue = call => {
    lastCall = lastCall.then(() => isStopped || call()).catch(logGatewayError);
  };
  // Stored, because a trigger can fire while the app is closed.
  const readScheduledIds = async () =>
    (await storage.readValues(SCHEDULED_IDS_NAME))[SCHEDULED_IDS_NAME] ?? [];

  const scheduleReminders = async reminders => {
    const now = new Date().toISOString();
    const ids = union(
      reminders.filter(({ remindAt }) => remindAt > now).map(({ id }) => id),
      await readScheduledIds(),
    ).slice(0, MAX_SCHEDULED_ID_COUNT);
    await pushGateway.scheduleReminders(reminders);
    if (!isStopped) {
      await storage.writeValues({ [SCHEDULED_IDS_NAME]: ids });
    }
  };
  const displayUnlessScheduled = async notification => {
    if (!(await readScheduledIds()).includes(notification.id)) {
      await pushGateway.display(notification);
    }
  };

  return {
    scheduleReminders: reminders => enqueue(() => scheduleReminders(reminders)),
    display: notification =>
      enqueue(() => displayUnlessScheduled(notification)),
    dismiss: id => enqueue(() => pushGateway.dismiss(id)),
    stop: () => {
      isStopped = true;
    },
  };
};
