// Shows the banner, opens tapped notifications, and marks those about the open record as seen.
import differenceBy from 'lodash-es/differenceBy.js';
import { useEffect, useMemo } from 'react';
import { useIsAppVisible } from '../../hooks/useAppLock';
import { useCurrentPath } from '../../hooks/useCurrentPath';
import { useDevice } from '../../hooks/useDevice';
import { useNotificationArrivals } from '../../hooks/useNotificationArrivals';
import {
  useMarkSeen,
  useUnseenNotifications,
} from '../../hooks/useNotifications';
import { useOpenPath } from '../../hooks/useOpenPath';
import { getPushGateway } from '../../services/notifications/pushGateway';
import NotificationBanner from './NotificationBanner';

const NotificationHost = () => {
  const pushGateway = getPushGateway(useDevice());
  const [arrivals, clearArrivals] = useNotificationArrivals();
  const unseenNotifications = useUnseenNotifications();
  const markSeen = useMarkSeen();
  const openPath = useOpenPath();
  const currentPath = useCurrentPath();
  const isAppVisible = useIsAppVisible();
  const isNavigatorReady = currentPath !== null;

  useEffect(() => {
    if (isNavigatorReady) {
      return pushGateway.onMessage(notification => {
        markSeen([notification]);
        openPath(notification.path);
      });
    }
  }, [isNavigatorReady, pushGateway, markSeen, openPath]);

  // A message in the open thread announces itself.
  const announced = useMemo(
    () =>
      arrivals.filter(
        ({ kind, path }) => kind !== 'customer_message' || path !== currentPath,
      ),
    [arrivals, currentPath],
  );

  useEffect(() => {
    if (isAppVisible) {
      const aboutOpenRecord = unseenNotifications.filter(
        ({ path }) => path === currentPath,
      );
      markSeen(differenceBy(aboutOpenRecord, announced, 'id'));
    }
  }, [isAppVisible, currentPath, unseenNotifications, announced, markSeen]);

  if (!isAppVisible || announced.length === 0) {
    return null;
  }

  const dismissBanner = () => {
    markSeen(announced.slice(-1));
    clearArrivals();
  };
  const openBanner = () => {
    if (announced.length === 1) {
      dismissBanner();
      openPath(announced[0].path);
    } else {
      clearArrivals();
      openPath('/notifications');
    }
  };

  return (
    <NotificationBanner
      notifications={announced}
      onPress={openBanner}
      onDismiss={dismissBanner}
      onTimeout={clearArrivals}
    />
  );
};

export default NotificationHost;
