// The current time as an ISO instant, refreshed every minute and on return to the foreground.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../domain/time';

export const useNow = () => {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const refreshNow = () => setNow(new Date().toISOString());
    const timer = setInterval(refreshNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
};
