// One open follow-up, with Snooze and Done. `showsContact` adds the name, its link and Call.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getFollowUpParentPath } from '../../../domain/followUps';
import { formatInstant } from '../../../domain/time';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCallContact } from '../../hooks/useCallContact';
import { useFollowUpActions } from '../../hooks/useFollowUpActions';
import { useOpenPath } from '../../hooks/useOpenPath';
import { useCachedRecord } from '../../hooks/useRecords';
import ActionTile from '../common/ActionTile';
import Badge from '../common/Badge';
import Columns from '../common/Columns';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import SyncBadge from '../sync/SyncBadge';

const DUE_BADGES = {
  overdue: { tone: 'red', format: '[Overdue ·] ddd, MMM D' },
  today: { tone: 'amber', format: '[Today,] h:mm A' },
  later: { tone: 'gray', format: 'ddd, MMM D, h:mm A' },
};

const FollowUpItem = ({ followUp, dueState, showsContact = false }) => {
  const { id, leadId, contactName, phone, note, dueAt, assigneeId } = followUp;
  const navigation = useNavigation();
  const openPath = useOpenPath();
  const { userId } = useAccount();
  const { timeZone } = useCompany();
  const assignee = useCachedRecord('users', assigneeId);
  const callContact = useCallContact();
  const { askForSnooze, markDone } = useFollowUpActions();
  const [snoozeFollowUp] = useAction(() => askForSnooze(followUp));
  const [finishFollowUp] = useAction(() => markDone(followUp));
  const { tone, format } = DUE_BADGES[dueState];

  const openFollowUp = () =>
    showsContact
      ? openPath(getFollowUpParentPath(followUp))
      : navigation.navigate('FollowUpEditor', { followUpId: id });

  return (
    <View style={styles.item}>
      <Touchable onPress={openFollowUp} style={styles.summary}>
        <View style={styles.text}>
          {showsContact && <Text variant="strong">{contactName}</Text>}
          {note ? <Text>{note}</Text> : null}
          <Row wraps gap="xs">
            <Badge tone={tone} label={formatInstant(dueAt, timeZone, format)} />
            {followUp.quoteId ? <Badge tone="purple" label="Quote" /> : null}
            {followUp.jobId ? <Badge tone="green" label="Job" /> : null}
            {assignee && assigneeId !== userId && (
              <Badge tone="blue" icon="account-outline" label={assignee.name} />
            )}
            <SyncBadge record={followUp} />
          </Row>
        </View>
        <Icon name={showsContact ? 'chevron-right' : 'pencil-outline'} />
      </Touchable>
      <Columns minColumnWidth={72} gap="sm">
        {showsContact && phone ? (
          <ActionTile
            icon="phone"
            label="Call"
            onPress={() => callContact({ phone, leadId, name: contactName })}
          />
        ) : null}
        <ActionTile
          icon="alarm-snooze"
          label="Snooze"
          onPress={snoozeFollowUp}
        />
        <ActionTile icon="check" label="Done" onPress={finishFollowUp} />
      </Columns>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs },
});

export default FollowUpItem;
