// Maps links to screens, for browser history, notifications and deep links.
import { getStateFromPath } from '@react-navigation/native';
import { Dimensions, Linking } from 'react-native';
import { isOfficeWidth } from '../hooks/usePane';
import { getOfficeStateFromPath } from './office/initialState';
import { signedInScreens } from './screens';
import { signedOutScreens } from './screens/signedOutScreens';
import { tabs } from './tabs';

const mapPaths = screens =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const createLinking = (serverUrl, shouldResumeLink, navigationRef) => ({
  // The default would reopen the link that launched the app after every sign-out.
  getInitialURL: () => (shouldResumeLink ? Linking.getInitialURL() : null),
  getStateFromPath: (path, config) =>
    !navigationRef.isReady() && isOfficeWidth(Dimensions.get('window').width)
      ? getOfficeStateFromPath(path, config)
      : getStateFromPath(path, config),
  prefixes: ['eavesline://', serverUrl],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPaths(tabs) },
      ...mapPaths(signedInScreens),
      ...mapPaths(signedOutScreens),
    },
  },
});
