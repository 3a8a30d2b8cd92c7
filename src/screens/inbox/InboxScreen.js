// The Inbox tab: conversations by latest message, with search and an unread filter.
import { useCallback, useMemo, useState } from 'react';
import {
  createThreadPredicate,
  THREAD_SORT_KEYS,
} from '../../../domain/messages';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import RecordList from '../../components/common/RecordList';
import TabScreen from '../../components/layout/TabScreen';
import ContactPickerModal from '../../components/leads/ContactPickerModal';
import InboxToolbar from '../../components/messages/InboxToolbar';
import ThreadCard from '../../components/messages/ThreadCard';
import { useNow } from '../../hooks/useNow';
import { useOpenThread } from '../../hooks/useOpenThread';
import { useRecordList } from '../../hooks/useRecordList';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';
import { formatCount } from '../../utils/formatCount';

const NO_FILTERS = { q: '', unread: false };

const InboxScreen = ({ navigation }) => {
  const now = useNow();
  const unreadCount = useUnreadMessageCount();
  const openContactThread = useOpenThread();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = useRecordList('threads', {
    params: filters,
    predicate: useMemo(() => createThreadPredicate(filters), [filters]),
    sortKeys: THREAD_SORT_KEYS,
  });
  const openThread = useCallback(
    thread => navigation.navigate('Thread', { threadId: thread.id }),
    [navigation],
  );
  const openPicker = () => setIsPickerOpen(true);
  const startThread = ({ lead, customer }) => {
    setIsPickerOpen(false);
    openContactThread({ leadId: lead?.id, customerId: customer?.id });
  };

  const emptyState =
    filters.q || filters.unread ? (
      <EmptyState
        icon={filters.q ? 'magnify' : 'check-all'}
        title={filters.q ? 'No conversations match' : 'Nothing unread'}
        message={
          filters.q
            ? 'Try another name, phone or address.'
            : 'New replies will show up here.'
        }
        actionLabel="Show all"
        onAction={() => setFilters(NO_FILTERS)}
      />
    ) : (
      <EmptyState
        icon="message-text-outline"
        title="No conversations yet"
        message="Customer messages will show up here."
        actionLabel="Start a conversation"
        onAction={openPicker}
      />
    );

  return (
    <TabScreen
      title="Inbox"
      subtitle={
        unreadCount > 0
          ? formatCount(unreadCount, 'unread message')
          : 'All caught up'
      }
      actions={
        <IconButton
          isOnHeader
          icon="square-edit-outline"
          label="New message"
          onPress={openPicker}
        />
      }
    >
      <InboxToolbar
        filters={filters}
        hasUnread={unreadCount > 0}
        onChange={changes => setFilters({ ...filters, ...changes })}
      />
      <RecordList
        list={list}
        emptyState={emptyState}
        renderRecord={thread => (
          <ThreadCard thread={thread} now={now} onOpen={openThread} />
        )}
      />
      {isPickerOpen && (
        <ContactPickerModal
          onPick={startThread}
          onAddLead={() => navigation.navigate('LeadForm')}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabScreen>
  );
};

export default InboxScreen;
