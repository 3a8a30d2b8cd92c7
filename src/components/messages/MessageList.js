// A thread's messages, opening at the newest, with earlier ones paged in at the top.
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { DRAW_DISTANCE } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import MessageHistoryStatus from './MessageHistoryStatus';
import MessageRow from './MessageRow';

const CHAT_SCROLLING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

const MessageList = ({ thread, history }) => {
  const { messages, error, loadEarlierMessages } = history;
  const now = useNow();
  const listRef = useRef(null);
  const heightRef = useRef(0);
  // Rows get only these fields, so that a new message does not render them all again.
  const { id, phone, email } = thread;
  const contact = useMemo(() => ({ id, phone, email }), [id, phone, email]);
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

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={messages}
      keyExtractor={message => message.id}
      getItemType={message => (message.internal ? 'note' : message.sender)}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previousCreatedAt={messages[index - 1]?.createdAt}
          contact={contact}
          now={now}
        />
      )}
      onLayout={keepBottomEdgeInView}
      onStartReached={error ? undefined : loadEarlierMessages}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      drawDistance={DRAW_DISTANCE}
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
