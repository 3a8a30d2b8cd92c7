// The root stack: the tabs and the screens pushed over them, or the signed-out screens.
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { isOwner } from '../../domain/access';
import { isDarkScheme } from '../constants/theme';
import { useDevice } from '../hooks/useDevice';
import { SUPPORTS_PANES } from '../hooks/usePane';
import { createLinking } from './linking';
import { navigationTheme } from './navigationTheme';
import OfficeLayout from './office/OfficeLayout';
import { signedInScreens } from './screens';
import { signedOutScreens } from './screens/signedOutScreens';
import { createRouterOverride } from './stackRouter';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const emptyRecordStore = createStore(() => ({}));

const TABS_SCREEN = {
  name: 'Tabs',
  getComponent: () => TabNavigator,
  options: { statusBarStyle: 'light' },
};
const SCREEN_OPTIONS = {
  headerShown: false,
  statusBarStyle: isDarkScheme ? 'light' : 'dark',
};
const DOCUMENT_TITLE = { enabled: false };

const navigationRef = createNavigationContainerRef();
const overrideRouter = createRouterOverride(navigationRef.getRootState);
const renderOfficeLayout = layoutProps => <OfficeLayout {...layoutProps} />;

const listScreensForUser = user =>
  user
    ? [
        TABS_SCREEN,
        ...signedInScreens.filter(
          screen => isOwner(user) || !screen.isOwnerOnly,
        ),
      ]
    : signedOutScreens;

/** With `shouldResumeLink`, a link that was opened while signed out is followed after sign-in. */
const AppNavigator = ({ account, shouldResumeLink, children }) => {
  const { serverUrl } = useDevice();
  const linking = useMemo(
    () => createLinking(serverUrl, shouldResumeLink, navigationRef),
    [serverUrl, shouldResumeLink],
  );
  const user = useStore(
    account?.recordStore ?? emptyRecordStore,
    records => records.users?.[account.userId],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      linking={linking}
    >
      <Stack.Navigator
        layout={SUPPORTS_PANES ? renderOfficeLayout : undefined}
        UNSTABLE_router={overrideRouter}
        screenOptions={SCREEN_OPTIONS}
        UNSTABLE_routeNamesChangeBehavior={
          shouldResumeLink ? 'lastUnhandled' : 'firstMatch'
        }
      >
        {listScreensForUser(user).map(({ name, getComponent, options }) => (
          <Stack.Screen
            key={name}
            navigationKey={user ? 'signedIn' : 'signedOut'}
            name={name}
            getComponent={getComponent}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
};

export default AppNavigator;
