// The estimate requests that nobody has opened yet.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatNumber } from '../../../domain/numbers';
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import LeadList from '../../components/leads/LeadList';
import LeadSelectionButton from '../../components/leads/LeadSelectionButton';
import { spacing } from '../../constants/theme';
import { useLeadList } from '../../hooks/useLeadList';
import { useLeadSelection } from '../../hooks/useLeadSelection';

const UNREAD_FILTERS = { status: 'all', unread: true };

const NewRequestsScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const list = useLeadList(UNREAD_FILTERS);
  const selection = useLeadSelection();
  return (
    <StackScreen
      title="New requests"
      subtitle={
        list.matchCount > 0 &&
        `${formatNumber(list.matchCount)} unread · highest score first`
      }
      actions={<LeadSelectionButton list={list} selection={selection} />}
      isScrollable={false}
    >
      <View style={styles.list}>
        <LeadList
          list={list}
          selection={selection}
          bottomInset={bottom}
          emptyState={
            <EmptyState
              icon="check-all"
              title="No new requests"
              message="Website requests wait here until someone opens them."
              actionLabel="See all leads"
              onAction={() => navigation.popTo('Tabs', { screen: 'Leads' })}
            />
          }
        />
      </View>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: spacing.lg },
});

export default NewRequestsScreen;
