// A row of the lead list: score, name, address, status and age.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../../domain/time';
import { colors, radii, spacing } from '../../constants/theme';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import SyncBadge from '../sync/SyncBadge';
import LeadStatusBadge from './LeadStatusBadge';
import ScoreRing from './ScoreRing';

const LeadCard = ({ lead, now, onOpen }) => (
  <Card onPress={() => onOpen(lead)} style={styles.card}>
    <ScoreRing score={lead.score} />
    <View style={styles.fill}>
      <Row>
        <Text variant="strong" numberOfLines={1} style={styles.fill}>
          {lead.name}
        </Text>
        {!lead.readAt && (
          <View role="img" aria-label="Unread" style={styles.unreadDot} />
        )}
        <Text variant="secondary">{formatAge(lead.createdAt, now)}</Text>
      </Row>
      <Text variant="secondary" numberOfLines={1}>
        {lead.address || 'No address yet'}
      </Text>
      <Row wraps gap="xs" style={styles.badges}>
        <LeadStatusBadge status={lead.status} />
        {lead.urgency === 'emergency' && <Badge label="Emergency" tone="red" />}
        <SyncBadge record={lead} />
      </Row>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  badges: { marginTop: spacing.xs },
});

export default memo(LeadCard);
