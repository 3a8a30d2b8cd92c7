// A row of the inbox: initials, name, time, a one-line preview and an unread pill.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatThreadTime } from '../../../domain/messageTimes';
import { getFirstName } from '../../../domain/names';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useCachedRecord } from '../../hooks/useRecords';
import { isDraftBlank } from '../../services/messageDrafts';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import TitleRow from '../common/TitleRow';
import SyncBadge from '../sync/SyncBadge';

const formatPreview = (preview, author, userId) => {
  if (!author) {
    return preview;
  }
  return `${author.id === userId ? 'You' : getFirstName(author.name)}: ${preview}`;
};

const ThreadCard = ({ thread, now, onOpen }) => {
  const { userId } = useAccount();
  const { timeZone } = useCompany();
  const author = useCachedRecord('users', thread.lastUserId);
  const hasDraft = !isDraftBlank(useMessageDraft(thread.id));
  const isUnread = thread.unreadCount > 0;

  return (
    <Card onPress={() => onOpen(thread)} style={styles.card}>
      <Avatar name={thread.name} />
      <View style={styles.content}>
        <TitleRow title={thread.name}>
          <Text variant="secondary">
            {formatThreadTime(thread.lastMessageAt, now, timeZone)}
          </Text>
        </TitleRow>
        <Row>
          <Text
            variant="secondary"
            numberOfLines={1}
            style={[styles.fill, isUnread && styles.unreadPreview]}
          >
            {formatPreview(thread.preview, author, userId)}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={`${thread.unreadCount} unread`}
              style={styles.unreadPill}
            >
              <Text
                variant="caption"
                color="onFill"
                maxFontSizeMultiplier={1.3}
              >
                {thread.unreadCount}
              </Text>
            </View>
          )}
        </Row>
        {hasDraft || thread.hasFailedMail || thread.syncState ? (
          <Row wraps gap="xs">
            {hasDraft && <Badge label="Draft" icon="pencil-outline" />}
            {thread.hasFailedMail && <Badge label="E-mail failed" tone="red" />}
            <SyncBadge record={thread} />
          </Row>
        ) : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
  unreadPreview: { fontFamily: fonts.semiBold, color: colors.title },
  unreadPill: {
    minWidth: spacing.xl,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.actionFill,
  },
});

export default memo(ThreadCard);
