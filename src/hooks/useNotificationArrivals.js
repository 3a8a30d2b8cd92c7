// Runs notification delivery for the signed-in account, and holds the arrivals that await a banner.
import unionBy from 'lodash-es/unionBy.js';
import { useCallback, useEffect, useState } from 'react';
import { startDeviceRegistration } from '../services/notifications/deviceRegistration';
import { startNotificationDelivery } from '../services/notifications/notificationDelivery';
import { getPushGateway } from '../services/notifications/pushGateway';
import { useAccount } from './useAccount';
import { useDevice } from './useDevice';

/** Returns `[arrivals, clearArrivals]`, oldest first. */
export const useNotificationArrivals = () => {
  const account = useAccount();
  const device = useDevice();
  const [arrivals, setArrivals] = useState([]);

  useEffect(
    () =>
      device.pushGateway &&
      startDeviceRegistration(account, device.pushGateway),
    [account, device],
  );
  useEffect(
    () =>
      startNotificationDelivery(account, {
        pushGateway: getPushGateway(device),
        onArrive: notifications =>
          setArrivals(current => unionBy(current, notifications, 'id')),
        onClear: ids =>
          setArrivals(current => current.filter(({ id }) => !ids.includes(id))),
      }),
    [account, device],
  );

  return [arrivals, useCallback(() => setArrivals([]), [])];
};
