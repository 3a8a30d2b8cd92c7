export const notificationScreens = [
  {
    name: 'Notifications',
    path: 'notifications',
    getComponent: () =>
      require('../../screens/notifications/NotificationsScreen').default,
  },
  {
    name: 'NotificationSettings',
    path: 'settings/notifications',
    getComponent: () =>
      require('../../screens/notifications/NotificationSettingsScreen').default,
  },
];
