// The inbox's search field, unread filter and "Mark all read".
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnlineCall } from '../../hooks/useWrites';
import { markAllThreadsRead } from '../../services/messageService';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ListToolbar from '../common/ListToolbar';
import SearchInput from '../forms/SearchInput';

const InboxToolbar = ({ filters, hasUnread, onChange }) => {
  const callOnline = useOnlineCall();
  const [markAllRead, isMarking] = useAction(() =>
    callOnline(markAllThreadsRead),
  );

  return (
    <ListToolbar
      search={
        <SearchInput
          label="Search conversations"
          placeholder="Name, phone or address"
          value={filters.q}
          onChangeText={q => onChange({ q })}
        />
      }
    >
      <Chip
        role="checkbox"
        label="Unread"
        aria-checked={filters.unread}
        isActive={filters.unread}
        onPress={() => onChange({ unread: !filters.unread })}
      />
      {hasUnread && (
        <Button
          variant="text"
          label="Mark all read"
          isBusy={isMarking}
          onPress={markAllRead}
          style={styles.trailing}
        />
      )}
    </ListToolbar>
  );
};

const styles = StyleSheet.create({
  trailing: { marginLeft: 'auto' },
});

export default InboxToolbar;
