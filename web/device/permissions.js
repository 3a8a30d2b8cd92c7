// The site's notification permission.
const getNotificationStatus = async () => {
  // Safari on iOS has no Notification API in a tab.
  const permission = window.Notification?.permission ?? 'denied';
  return permission === 'default' ? 'undetermined' : permission;
};

export const permissions = {
  getNotificationStatus,
  requestNotifications: async () => {
    await window.Notification?.requestPermission();
    return getNotificationStatus();
  },
  openSettings: null,
};
