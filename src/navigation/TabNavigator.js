// The bottom tab bar.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { colors, fonts, spacing } from '../constants/theme';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { useIsOfficeLayout } from '../hooks/usePane';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { tabs } from './tabs';
import { usePreloadScreens } from './usePreloadScreens';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 64;

const createIconRenderer =
  ({ icon, activeIcon }) =>
  ({ focused, color }) => (
    <Icon name={focused ? activeIcon : icon} size={24} color={color} />
  );

const renderNoTabBar = () => null;

const isSelectedTab = ({ navigation, route }) => {
  const { routes, index } = navigation.getState();
  return routes[index].key === route.key;
};

const buildTabOptions = (tab, unreadCount) => ({
  tabBarIcon: createIconRenderer(tab),
  ...(unreadCount > 0 && {
    tabBarBadge: unreadCount > 99 ? '99+' : unreadCount,
    tabBarAccessibilityLabel: `${tab.name}, ${unreadCount} unread`,
  }),
});

const TabNavigator = () => {
  const { bottom } = useSafeAreaInsets();
  const isOffice = useIsOfficeLayout();
  const badgeCounts = { Inbox: useUnreadMessageCount() };
  // The other tabs mount after the first frame, so that a tap on one has nothing to render.
  const isFirstFrame = useIsFirstFrame();
  usePreloadScreens(!isFirstFrame);
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={isOffice ? renderNoTabBar : undefined}
      screenOptions={screen => ({
        lazy: isFirstFrame,
        sceneStyle: isSelectedTab(screen) ? undefined : styles.hiddenScene,
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
      })}
    >
      {tabs.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          getComponent={tab.getComponent}
          options={buildTabOptions(tab, badgeCounts[tab.name])}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  // Phones detach the other tabs. A browser would paint them, and let the Tab key into them.
  hiddenScene: Platform.select({ web: { contentVisibility: 'hidden' } }),
  bar: { paddingTop: spacing.xs },
  // The margin takes back the item's padding, so that “Schedule” fits at 320 points.
  label: {
    maxWidth: '120%',
    marginHorizontal: -spacing.xs,
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
  },
});

export default TabNavigator;
