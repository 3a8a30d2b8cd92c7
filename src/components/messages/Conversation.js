// The body of the Thread screen: its messages, or what to do when there are none.
import { useIsOnline } from '../../hooks/useAccount';
import { useThreadMessages } from '../../hooks/useThreadMessages';
import EmptyState from '../common/EmptyState';
import ScrollBody from '../layout/ScrollBody';
import MessageHistoryStatus from './MessageHistoryStatus';
import MessageList from './MessageList';

const Conversation = ({ thread }) => {
  const history = useThreadMessages(thread);
  const isOnline = useIsOnline();

  if (history.messages.length > 0) {
    return <MessageList thread={thread} history={history} />;
  }
  if (history.hasEarlierMessages) {
    return <MessageHistoryStatus history={history} />;
  }
  return (
    <ScrollBody>
      <EmptyState
        icon="message-text-outline"
        title={isOnline ? 'No messages yet' : 'No messages on this device'}
        message={
          thread.email
            ? `What you send goes to ${thread.email}, with a link to reply.`
            : 'There’s no e-mail on file. After you send, you can text it from your phone, with a link to reply.'
        }
      />
    </ScrollBody>
  );
};

export default Conversation;
