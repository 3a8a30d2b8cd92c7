// Maps links to screens, for browser history, notifications and deep links.
import { signedInScreens } from './screens';
import { signedOutScreens } from './screens/signedOutScreens';
import { tabs } from './tabs';

const mapPaths = screens =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const createLinking = serverUrl => ({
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
