// Outbox write types for notifications.
import pick from 'lodash-es/pick.js';

export const notificationWrites = {
  'notification.markSeen': {
    isSilent: true,
    describe: () => 'Notifications you’ve seen',
    getLinkPath: () => '/notifications',
    buildRequest: ({ ids }) => ({
      method: 'POST',
      url: '/notifications/seen',
      data: { ids },
    }),
    applyLocally: (draft, { ids }, { at }) =>
      ids.forEach(id => draft.update('notifications', id, { seenAt: at })),
  },

  'notificationSettings.update': {
    describe: () => 'Notification settings',
    getLinkPath: () => '/settings/notifications',
    buildRequest: ({ changes }) => ({
      method: 'PATCH',
      url: '/notification-settings',
      data: changes,
    }),
    applyLocally: (draft, { id, changes }) => {
      draft.update(
        'users',
        id,
        pick(changes, 'pushEnabled', 'notifyLeadMinutes'),
      );
      draft.insert('notificationSettings', { id });
      draft.update(
        'notificationSettings',
        id,
        pick(changes, 'mailEnabled', 'mutedKinds'),
      );
    },
  },
};
