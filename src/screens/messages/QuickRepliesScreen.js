// The owner's list of quick replies.
import { MAX_QUICK_REPLIES } from '../../../domain/quickReplies';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import StackScreen from '../../components/layout/StackScreen';
import { useQuickReplies } from '../../hooks/useQuickReplies';

const QuickRepliesScreen = ({ navigation }) => {
  const quickReplies = useQuickReplies();
  return (
    <StackScreen
      title="Quick replies"
      subtitle={`Up to ${MAX_QUICK_REPLIES}, shared with your team`}
      footer={
        <Button
          icon="plus"
          label="Add quick reply"
          disabled={quickReplies.length >= MAX_QUICK_REPLIES}
          onPress={() => navigation.navigate('QuickReplyForm')}
        />
      }
    >
      {quickReplies.length === 0 ? (
        <EmptyState
          icon="message-flash-outline"
          title="No quick replies"
          message="Save what you type most, and stop typing it."
        />
      ) : (
        <ListGroup>
          {quickReplies.map(({ title, body }) => (
            <ListRow
              key={title}
              title={title}
              detail={body}
              onPress={() => navigation.navigate('QuickReplyForm', { title })}
            />
          ))}
        </ListGroup>
      )}
    </StackScreen>
  );
};

export default QuickRepliesScreen;
