// The device's position, asked for only once `isEnabled`.
import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

/** Returns `{ lat, lng }`, null when refused or unavailable, and undefined until it is known. */
export const useCurrentPosition = isEnabled => {
  const { location } = useDevice();
  const [position, setPosition] = useState();
  useEffect(() => {
    if (isEnabled) {
      location.getCurrentPosition().then(setPosition);
    }
  }, [isEnabled, location]);
  return position;
};
