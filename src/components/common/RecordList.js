// Renders the result of useRecordList, with its loading, empty, error and offline states.
import { FlashList } from '@shopify/flash-list';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { FLASH_LIST_PROPS } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useIsOfficeLayout } from '../../hooks/usePane';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import OpenRecordMarker from './OpenRecordMarker';
import Text from './Text';

const ListFooter = ({
  list: { items, isLoading, isDeviceOnly, error, refresh },
  emptyState,
}) => {
  const isEmpty = items.length === 0;
  if (isDeviceOnly) {
    return (
      <>
        {isEmpty && emptyState}
        <Text variant="secondary" style={styles.offlineNote}>
          Offline: showing what’s saved on this device.
        </Text>
      </>
    );
  }
  if (isLoading) {
    return <LoadingState size={isEmpty ? 'large' : 'small'} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={refresh} />
  ) : (
    isEmpty && emptyState
  );
};

const RecordList = ({
  list,
  renderRecord,
  emptyState,
  hasTopPadding = false,
  ...listProps
}) => {
  const [refresh, isRefreshing] = useAction(list.refresh);
  const { bottom } = useSafeAreaInsets();
  // FlashList recycles rows out of document order, which is the order of the Tab key.
  const List = useIsOfficeLayout() ? FlatList : FlashList;
  return (
    <List
      data={list.items}
      keyExtractor={record => record.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {renderRecord(item)}
          <OpenRecordMarker recordId={item.id} />
        </View>
      )}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh}
      refreshing={isRefreshing}
      {...KEYBOARD_SCROLL_PROPS}
      {...FLASH_LIST_PROPS}
      contentContainerStyle={[
        hasTopPadding && styles.topPadding,
        { paddingBottom: bottom },
      ]}
      ListFooterComponent={<ListFooter list={list} emptyState={emptyState} />}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  topPadding: { paddingTop: spacing.lg },
  offlineNote: { padding: spacing.md, textAlign: 'center' },
});

export default RecordList;
