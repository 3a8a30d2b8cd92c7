// The user's unseen notifications and notification settings.
import chunk from 'lodash-es/chunk.js';
import { useCallback } from 'react';
import {
  getNotificationSettings,
  MAX_SEEN_BATCH_SIZE,
} from '../../domain/notifications';
import { showError } from '../services/feedback';
import { useCurrentUser } from './useAccount';
import { useCachedRecord, useRecordsWhere } from './useRecords';
import { useSubmitWrite } from './useWrites';

export const useUnseenNotifications = () =>
  useRecordsWhere('notifications', 'seenAt', null);

/** Returns `markSeen(notifications)`. */
export const useMarkSeen = () => {
  const submitWrite = useSubmitWrite();
  return useCallback(
    notifications => {
      const allIds = notifications.map(notification => notification.id);
      for (const ids of chunk(allIds, MAX_SEEN_BATCH_SIZE)) {
        submitWrite('notification.markSeen', { id: ids[0], ids }).catch(
          showError,
        );
      }
    },
    [submitWrite],
  );
};

/** Returns `[settings, saveChanges]`. */
export const useNotificationSettings = () => {
  const user = useCurrentUser();
  const storedSettings = useCachedRecord('notificationSettings', user.id);
  const submitWrite = useSubmitWrite();
  const saveChanges = changes =>
    submitWrite('notificationSettings.update', { id: user.id, changes }).catch(
      showError,
    );
  return [getNotificationSettings(user, storedSettings), saveChanges];
};
