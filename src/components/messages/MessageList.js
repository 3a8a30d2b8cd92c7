// A thread's messages, opening at the newest, with earlier ones paged in at the top.
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FLASH_LIST_PROPS } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { buildMessageItems } from './buildMessageItems';
import MessageHistoryStatus from './MessageHistoryStatus';
import MessageRow from './MessageRow';

const CHAT_SCROLLING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

// The scroll view clamps this offset, so a last item taller than the screen opens at its end.
const INITIAL_SCROLL_PARAMS = { viewOffset: 100000 };
const MESSAGES_PER_SCREEN = 8;

const MessageList = ({ thread, history }) => {
  const { messages, error, loadEarlierMessages } = history;
  const now = useNow();
  const listRef = useRef(null);
  const heightRef = useRef(0);
  // Rows get only these fields, so that a new message does not render them all again.
  const { id, phone, email } = thread;
  const contact = useMemo(() => ({ id, phone, email }), [id, phone, email]);
  const [firstSequence] = useState(
    thread.lastSequence - MESSAGES_PER_SCREEN + 1,
  );
  const items = useMemo(
    () => buildMessageItems(messages, firstSequence),
    [messages, firstSequence],
  );
  const lastMessage = messages.at(-1);
  const lastQueuedId = lastMessage.sequence ? null : lastMessage.id;

  // What the user has just sent comes into view even when they had scrolled up.
  useEffect(() => {
    if (lastQueuedId) {
      listRef.current.scrollToEnd();
    }
  }, [lastQueuedId]);

  // FlashList keeps its top edge still, so the keyboard or a growing composer would cover the newest messages.
  const keepBottomEdgeInView = ({ nativeEvent: { layout } }) => {
    const lostHeight = heightRef.current - layout.height;
    heightRef.current = layout.height;
    // The height is 0 while another screen covers this one in a browser.
    if (lostHeight > 0 && layout.height > 0) {
      listRef.current.scrollToOffset({
        offset: listRef.current.getAbsoluteLastScrollOffset() + lostHeight,
        animated: false,
      });
    }
  };

  // A recycled item must keep its row's key, or the row would mount again.
  const renderItem = ({ item: { type, rows } }) =>
    rows.map(row => (
      <MessageRow
        key={type === 'latest' ? row.message.id : type}
        {...row}
        contact={contact}
        now={now}
      />
    ));

  return (
    <FlashList
      ref={listRef}
      {...FLASH_LIST_PROPS}
      tabIndex={0}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      initialScrollIndex={items.length - 1}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      onLayout={keepBottomEdgeInView}
      onStartReached={error ? undefined : loadEarlierMessages}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<MessageHistoryStatus history={history} />}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});

export default MessageList;
