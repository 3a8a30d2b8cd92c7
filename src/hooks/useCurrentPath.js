// The focused screen's link without its query, or null until the navigator is ready.
import {
  getPathFromState,
  LinkingContext,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export const useCurrentPath = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const { config } = useContext(LinkingContext).options;
  const subscribeToState = useCallback(
    listener => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribeToState, () =>
    navigation.isReady()
      ? getPathFromState(navigation.getRootState(), config).split('?')[0]
      : null,
  );
};
