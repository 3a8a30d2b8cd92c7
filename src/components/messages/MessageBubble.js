// A message between the company and the customer: blue on the right, or white on the left.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useCachedRecord } from '../../hooks/useRecords';
import Text from '../common/Text';
import AttachmentCard from './AttachmentCard';
import MessageContent from './MessageContent';

const MessageBubble = ({ message, time }) => {
  const { userId } = useAccount();
  const author = useCachedRecord('users', message.userId);
  const isOutbound = message.sender === 'user';

  return (
    <View
      style={[styles.bubble, isOutbound ? styles.outbound : styles.inbound]}
    >
      {author && author.id !== userId && (
        <Text variant="caption" color="onFill">
          {author.name}
        </Text>
      )}
      <MessageContent
        message={message}
        time={time}
        color={isOutbound ? colors.onFill : colors.body}
      >
        {message.attachment && <AttachmentCard message={message} />}
      </MessageContent>
    </View>
  );
};

const TAIL_RADIUS = 2;

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.largeCard,
  },
  outbound: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.actionFill,
  },
  inbound: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default MessageBubble;
