// The bottom tab bar. Unlike React Navigation's, it renders only the two tabs that a tap changes.
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { colors } from '../constants/theme';
import { useIsOfficeLayout } from '../hooks/usePane';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import TabBarItem from './TabBarItem';
import { tabs } from './tabs';

const TabBar = ({ state, navigation, insets }) => {
  const unreadCounts = { Inbox: useUnreadMessageCount() };
  const openTab = useLatestCallback(name => navigation.navigate(name));
  if (useIsOfficeLayout()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabBarItem
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          unreadCount={unreadCounts[tab.name]}
          onOpen={openTab}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default TabBar;
