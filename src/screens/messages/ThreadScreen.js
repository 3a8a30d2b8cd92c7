// The conversation with one lead or customer.
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import StackScreen from '../../components/layout/StackScreen';
import ThreadView from '../../components/messages/ThreadView';
import { useThread } from '../../hooks/useThread';

const ThreadScreen = ({ route }) => {
  const { thread, error, retry } = useThread(route.params.threadId);
  if (thread) {
    return <ThreadView key={thread.id} thread={thread} />;
  }
  return (
    <StackScreen title="Messages">
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </StackScreen>
  );
};

export default ThreadScreen;
