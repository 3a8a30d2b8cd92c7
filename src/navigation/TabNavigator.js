// The navigator of the five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import TabBar from './TabBar';
import { tabs } from './tabs';
import { usePreloadScreens } from './usePreloadScreens';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const isSelectedTab = ({ navigation, route }) => {
  const { routes, index } = navigation.getState();
  return routes[index].key === route.key;
};

const TabNavigator = () => {
  // The other tabs mount after the first frame, so that a tap on one has nothing to render.
  const isFirstFrame = useIsFirstFrame();
  usePreloadScreens(!isFirstFrame);
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={screen => ({
        lazy: isFirstFrame,
        sceneStyle: isSelectedTab(screen) ? undefined : styles.hiddenScene,
        headerShown: false,
      })}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  // Phones detach the other tabs. A browser would paint them, and let the Tab key into them.
  hiddenScene: Platform.select({ web: { contentVisibility: 'hidden' } }),
});

export default TabNavigator;
