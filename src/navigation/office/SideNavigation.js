// The wide layout's navigation: the tabs and the More menu in one column.
import { ScrollView, StyleSheet, View } from 'react-native';
import BrandMark from '../../components/common/BrandMark';
import Row from '../../components/common/Row';
import Text from '../../components/common/Text';
import { listMenuGroups } from '../../constants/menu';
import { colors, spacing } from '../../constants/theme';
import { useCompany, useIsOwner } from '../../hooks/useAccount';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';
import { tabs } from '../tabs';
import SideNavigationItem from './SideNavigationItem';

const SideNavigation = ({ destination, navigation }) => {
  const company = useCompany();
  const menuItems = listMenuGroups(useIsOwner()).flatMap(group => group.items);
  const unreadCounts = { Inbox: useUnreadMessageCount() };
  const openMenuScreen = name =>
    navigation.reset({
      index: 1,
      routes: [navigation.getState().routes[0], { name }],
    });

  return (
    <View role="navigation" style={styles.column}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={styles.brand}>
          <BrandMark size={36} />
          <Text variant="strong" numberOfLines={2} style={styles.companyName}>
            {company.name}
          </Text>
        </Row>
        {tabs
          .filter(tab => tab.name !== 'More')
          .map(({ name, icon }) => (
            <SideNavigationItem
              key={name}
              title={name}
              icon={icon}
              unreadCount={unreadCounts[name]}
              isActive={name === destination}
              onPress={() => navigation.popTo('Tabs', { screen: name })}
            />
          ))}
        <View style={styles.divider} />
        {menuItems.map(({ screenName, title, icon }) => (
          <SideNavigationItem
            key={screenName}
            title={title}
            icon={icon}
            isActive={screenName === destination}
            onPress={() => openMenuScreen(screenName)}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { width: 224, backgroundColor: colors.surface },
  content: { padding: spacing.md },
  brand: { padding: spacing.xs, marginBottom: spacing.md },
  companyName: { flex: 1 },
  divider: {
    height: 1,
    marginVertical: spacing.sm,
    backgroundColor: colors.border,
  },
});

export default SideNavigation;
