// A row of the lead list: score, name, address, status and age. With a boolean `isSelected` it is a checkbox.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreLead } from '../../../domain/leadScore';
import { isLeadOpen } from '../../../domain/leads';
import { getFirstName } from '../../../domain/names';
import { formatAge } from '../../../domain/time';
import { colors, radii, spacing } from '../../constants/theme';
import { useCachedRecord } from '../../hooks/useRecords';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import TitleRow from '../common/TitleRow';
import SyncBadge from '../sync/SyncBadge';
import LeadStatusBadge from './LeadStatusBadge';
import ScoreRing from './ScoreRing';

const LeadCard = ({ lead, now, isSelected, onOpen, onToggle }) => {
  const assignee = useCachedRecord('users', lead.assigneeId);
  const isSelectable = isSelected !== undefined;
  const pressProps = isSelectable
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        onPress: () => onToggle(lead),
      }
    : { onPress: () => onOpen(lead) };

  return (
    <Card
      {...pressProps}
      onLongPress={onToggle && (() => onToggle(lead))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ScoreRing score={scoreLead(lead, now).score} />
      <View style={styles.fill}>
        <TitleRow title={lead.name}>
          {!lead.readAt && (
            <View role="img" aria-label="Unread" style={styles.unreadDot} />
          )}
          <Text variant="secondary">{formatAge(lead.createdAt, now)}</Text>
        </TitleRow>
        <Text variant="secondary" numberOfLines={1}>
          {lead.address || 'No address yet'}
        </Text>
        <Row wraps gap="xs" style={styles.badges}>
          <LeadStatusBadge status={lead.status} />
          {lead.urgency === 'emergency' && isLeadOpen(lead) && (
            <Badge label="Emergency" tone="red" />
          )}
          {lead.repeatedAt && !lead.readAt ? (
            <Badge label="Asked again" tone="amber" />
          ) : null}
          {assignee && (
            <Badge
              label={
                assignee.active ? getFirstName(assignee.name) : assignee.name
              }
              icon="account-outline"
            />
          )}
          <SyncBadge record={lead} />
        </Row>
      </View>
      {isSelectable && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isSelected ? 'action' : 'secondary'}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.surfaceTint },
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
