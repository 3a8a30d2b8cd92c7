// A crowded day as one timeline column per person, scrolled sideways and drawn on demand.
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRecordsById } from '../../hooks/useRecords';
import Text from '../common/Text';
import TimelineColumn from './TimelineColumn';

export const COLUMN_HEADER_HEIGHT = 28;
const MAX_INITIAL_COLUMN_COUNT = 4;

const PersonColumns = ({
  blocks,
  width,
  minColumnWidth,
  onBook,
  ...columnProps
}) => {
  const usersById = useRecordsById('users');
  const blocksByUserId = groupBy(blocks, 'appointment.assigneeId');
  const users = sortBy(
    Object.keys(blocksByUserId).map(userId => usersById[userId]),
    'name',
  );
  const columnWidth = Math.max(minColumnWidth, width / users.length);

  const renderColumn = ({ item: user }) => (
    <View style={{ width: columnWidth }}>
      <Text
        variant="label"
        color="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {user.name}
      </Text>
      <TimelineColumn
        {...columnProps}
        blocks={blocksByUserId[user.id]}
        onBook={startTime => onBook(startTime, user.id)}
      />
    </View>
  );

  return (
    <FlatList
      horizontal
      data={users}
      renderItem={renderColumn}
      getItemLayout={(data, index) => ({
        index,
        length: columnWidth,
        offset: index * columnWidth,
      })}
      initialNumToRender={Math.min(
        Math.ceil(width / columnWidth),
        MAX_INITIAL_COLUMN_COUNT,
      )}
      windowSize={2}
    />
  );
};

const styles = StyleSheet.create({
  name: { height: COLUMN_HEADER_HEIGHT, paddingRight: spacing.sm },
});

export default PersonColumns;
