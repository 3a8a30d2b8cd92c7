// One message, under its day when that differs from the previous message's.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsDelivery } from '../../../domain/messages';
import { formatMessageDay } from '../../../domain/messageTimes';
import { formatInstant, toLocalDate } from '../../../domain/time';
import { spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import Text from '../common/Text';
import MailActions from './MailActions';
import MessageBubble from './MessageBubble';
import NoteCard from './NoteCard';
import UnsentMessageActions from './UnsentMessageActions';

const MessageRow = ({ message, previousCreatedAt, contact, now }) => {
  const { timeZone } = useCompany();
  const { createdAt, internal, sequence } = message;
  const isFirstOfDay =
    !previousCreatedAt ||
    toLocalDate(previousCreatedAt, timeZone) !==
      toLocalDate(createdAt, timeZone);
  const Content = internal ? NoteCard : MessageBubble;

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text variant="secondary" style={styles.day}>
          {formatMessageDay(createdAt, now, timeZone)}
        </Text>
      )}
      <Content
        message={message}
        time={formatInstant(createdAt, timeZone, 'h:mm A')}
      />
      {sequence === null && <UnsentMessageActions message={message} />}
      {needsDelivery(message) && (
        <MailActions key={message.id} message={message} contact={contact} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  day: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    textAlign: 'center',
  },
});

export default memo(MessageRow);
