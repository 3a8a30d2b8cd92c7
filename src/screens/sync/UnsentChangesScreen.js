// Every change that is waiting or has failed, failed ones first.
import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash-es/sortBy.js';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import RetryAllButton from '../../components/sync/RetryAllButton';
import UnsentChangeCard from '../../components/sync/UnsentChangeCard';
import { FLASH_LIST_PROPS } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useUnsentEntries } from '../../hooks/useUnsentEntries';
import { listSendableEntries } from '../../services/outbox/outboxRules';

const UnsentChangesScreen = ({ navigation }) => {
  const entries = useUnsentEntries();
  const sendableEntries = new Set(listSendableEntries(entries));
  const { bottom } = useSafeAreaInsets();
  return (
    <StackScreen
      title="Unsent changes"
      subtitle="Saved on this device until they’re sent"
      isScrollable={false}
    >
      <FlashList
        {...FLASH_LIST_PROPS}
        data={sortBy(entries, entry => entry.state !== 'failed')}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => (
          <UnsentChangeCard
            entry={item}
            isSendable={sendableEntries.has(item)}
          />
        )}
        ListHeaderComponent={<RetryAllButton entries={entries} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title="Everything is sent"
            message="Work you do with no signal waits here."
            actionLabel="Done"
            onAction={navigation.goBack}
          />
        }
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});

export default UnsentChangesScreen;
