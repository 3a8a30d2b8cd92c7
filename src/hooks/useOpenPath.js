// Reads and opens app links, such as /leads/<id>.
import {
  getPathFromState,
  LinkingContext,
  NavigationContainerRefContext,
  StackActions,
  useLinkBuilder,
} from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

const usePathReader = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const { config } = useContext(LinkingContext).options;
  return useCallback(
    () =>
      navigation.isReady()
        ? getPathFromState(navigation.getRootState(), config).split('?')[0]
        : null,
    [navigation, config],
  );
};

/** Returns the focused screen's link, or null until the navigator is ready. */
export const useCurrentPath = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribeToState = useCallback(
    listener => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribeToState, usePathReader());
};

/** Returns `openPath(path)`. It pushes, because navigating would reuse an open screen, and its unsaved input, for another record. */
export const useOpenPath = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const readPath = usePathReader();
  const { buildAction } = useLinkBuilder();
  return useCallback(
    path => {
      if (path === readPath()) {
        return;
      }
      const action = buildAction(path);
      const { name, params } = action.payload;
      navigation.dispatch(
        name === 'Tabs' ? action : StackActions.push(name, params),
      );
    },
    [navigation, readPath, buildAction],
  );
};
