// Evaluates the pushed screens' modules after the start, one per task, so that a tap does not have to.
import { useEffect } from 'react';
import { signedInScreens } from './screens';

export const usePreloadScreens = isEnabled => {
  useEffect(() => {
    let timer;
    const preloadScreen = index => {
      if (isEnabled && index < signedInScreens.length) {
        timer = setTimeout(() => {
          signedInScreens[index].getComponent();
          preloadScreen(index + 1);
        });
      }
    };
    preloadScreen(0);
    return () => clearTimeout(timer);
  }, [isEnabled]);
};
