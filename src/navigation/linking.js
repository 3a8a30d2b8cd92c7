// Maps links to screens, for browser history, notifications and deep links.
import { Linking } from 'react-native';
import { signedInScreens } from './screens';
import { signedOutScreens } from './screens/signedOutScreens';
import { tabs } from './tabs';

const mapPaths = screens =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const createLinking = (serverUrl, shouldResumeLink) => ({
  // The default would reopen the link that launched the app after every sign-out.
  getInitialURL: () => (shouldResumeLink ? Linking.getInitialURL() : null),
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
