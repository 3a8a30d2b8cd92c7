// The user's notifications, newest first. Opening the list marks them as seen.
import { useIsFocused } from '@react-navigation/native';
import stubTrue from 'lodash-es/stubTrue.js';
import union from 'lodash-es/union.js';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTIFICATION_SORT_KEYS } from '../../../domain/notifications';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import RecordList from '../../components/common/RecordList';
import StackScreen from '../../components/layout/StackScreen';
import NotificationCard from '../../components/notifications/NotificationCard';
import { spacing } from '../../constants/theme';
import { useIsAppVisible } from '../../hooks/useAppLock';
import {
  useMarkSeen,
  useUnseenNotifications,
} from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { useOpenPath } from '../../hooks/useOpenPath';
import { useRecordList } from '../../hooks/useRecordList';

const NotificationsScreen = ({ navigation }) => {
  const list = useRecordList('notifications', {
    predicate: stubTrue,
    sortKeys: NOTIFICATION_SORT_KEYS,
  });
  const unseenNotifications = useUnseenNotifications();
  const markSeen = useMarkSeen();
  const openPath = useOpenPath();
  const now = useNow();
  const isFocused = useIsFocused();
  const isVisible = useIsAppVisible() && isFocused;
  // Rows stay highlighted until the user leaves the list.
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    if (isVisible && unseenNotifications.length > 0) {
      const unseenIds = unseenNotifications.map(({ id }) => id);
      setNewIds(ids => union(ids, unseenIds));
      markSeen(unseenNotifications);
    }
  }, [isVisible, unseenNotifications, markSeen]);

  return (
    <StackScreen
      title="Notifications"
      isScrollable={false}
      actions={
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <RecordList
        list={list}
        ListHeaderComponent={<View style={styles.topMargin} />}
        renderRecord={notification => (
          <NotificationCard
            notification={notification}
            isNew={newIds.includes(notification.id)}
            now={now}
            onPress={() => openPath(notification.path)}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="New requests, customer messages, reminders and schedule changes will appear here."
          />
        }
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  topMargin: { height: spacing.lg },
});

export default NotificationsScreen;
