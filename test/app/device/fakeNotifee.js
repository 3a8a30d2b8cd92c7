/* eslint-env jest */
// The native half of notifee.
export const triggersById = new Map();

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: async () => {},
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ android: { alarm: 1 } })),
  getTriggerNotificationIds: async () => [...triggersById.keys()],
  createTriggerNotification: async ({ id }, trigger) =>
    triggersById.set(id, trigger),
  cancelAllNotifications: async () => triggersById.clear(),
  // The first is called on iOS and the second on Android.
  cancelTriggerNotification: async id => triggersById.delete(id),
  cancelAllNotificationsWithIds: async ids =>
    ids.forEach(id => triggersById.delete(id)),
};
