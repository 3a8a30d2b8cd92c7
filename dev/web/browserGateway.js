// The local PushGateway on the browser's Notification API. It works while the page is open.
import { DAY_MS } from '../../domain/time';

// setTimeout overflows at about 24 days.
const MAX_TIMER_DELAY_MS = 20 * DAY_MS;

export const createBrowserGateway = () => {
  const displayedById = new Map();
  let reminderTimers = [];
  let messageHandler = null;

  const display = async ({ id, title, body, path }) => {
    if (window.Notification?.permission !== 'granted') {
      return;
    }
    // The tag makes several tabs share one notification.
    const notification = new Notification(title, {
      body,
      tag: id,
      icon: '/icon-192.png',
    });
    notification.addEventListener('click', () => {
      window.focus();
      messageHandler?.({ id, path });
    });
    displayedById.set(id, notification);
  };

  const dismiss = async id => {
    displayedById.get(id)?.close();
    displayedById.delete(id);
  };

  const scheduleReminders = async reminders => {
    reminderTimers.forEach(clearTimeout);
    reminderTimers = [];
    for (const reminder of reminders) {
      const delayMs = Date.parse(reminder.remindAt) - Date.now();
      if (delayMs > 0 && delayMs < MAX_TIMER_DELAY_MS) {
        reminderTimers.push(setTimeout(display, delayMs, reminder));
      }
    }
  };

  return {
    // A browser grants the permission only after a click, which Settings offers.
    register: async () => {},
    unregister: async () => {
      await scheduleReminders([]);
      await Promise.all([...displayedById.keys()].map(dismiss));
    },
    onMessage: handler => {
      messageHandler = handler;
      return () => {
        messageHandler = null;
      };
    },
    display,
    dismiss,
    scheduleReminders,
  };
};
