import { NOTIFICATION_SORT_KEYS } from '../../domain/notifications.js';
import { listRecordPage } from '../access/paging.js';
import { handleRead, handleWrite } from '../http/handlers.js';
import { saveDeviceToken } from './deviceTokens.js';
import notificationCollection from './notificationCollection.js';
import { getOwnSettings, updateOwnSettings } from './recipients.js';
import { markNotificationsSeen } from './seenState.js';

export default async api => {
  api.get(
    '/notifications',
    handleRead((context, { query }) =>
      listRecordPage(context, notificationCollection, {
        query,
        sortKeys: NOTIFICATION_SORT_KEYS,
      }),
    ),
  );
  api.post(
    '/notifications/seen',
    handleWrite((context, { body }) => markNotificationsSeen(context, body)),
  );
  api.get('/notification-settings', handleRead(getOwnSettings));
  api.patch(
    '/notification-settings',
    handleWrite((context, { body }) => updateOwnSettings(context, body)),
  );
  api.post(
    '/device-tokens',
    handleWrite((context, { body }) => saveDeviceToken(context, body), {
      isReplayable: false,
    }),
  );
};
