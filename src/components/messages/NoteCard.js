// A Team-only note. It is amber, full width and labelled, so that it never looks like a reply.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useCachedRecord } from '../../hooks/useRecords';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import MessageContent from './MessageContent';

const { foreground, background } = tones.amber;

const NoteCard = ({ message, time }) => {
  const author = useCachedRecord('users', message.userId);
  return (
    <View style={styles.note}>
      <Row gap="xs">
        <Icon name="lock" size={14} color={foreground} />
        <Text variant="caption" style={styles.label}>
          {author ? `Team only · ${author.name}` : 'Team only'}
        </Text>
      </Row>
      <MessageContent message={message} time={time} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderLeftWidth: 3,
    borderLeftColor: colors.warning,
    backgroundColor: background,
  },
  label: { flex: 1, color: foreground },
});

export default NoteCard;
