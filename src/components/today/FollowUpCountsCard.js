// How many of the user's follow-ups are overdue and due today. Hidden while there are none.
import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash-es/countBy.js';
import { StyleSheet } from 'react-native';
import { createDueClassifier } from '../../../domain/followUps';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useRecordsWhere } from '../../hooks/useRecords';
import Badge from '../common/Badge';
import Row from '../common/Row';
import Text from '../common/Text';
import TodayCard from './TodayCard';

const FollowUpCountsCard = ({ now }) => {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { timeZone } = useCompany();
  const followUps = useRecordsWhere('followUps', 'assigneeId', userId).filter(
    followUp => !followUp.completedAt,
  );
  const counts = countBy(followUps, createDueClassifier(now, timeZone));
  const rows = [
    { label: 'Overdue', count: counts.overdue ?? 0, tone: 'red' },
    { label: 'Due today', count: counts.today ?? 0, tone: 'amber' },
  ];

  return (
    rows.some(row => row.count > 0) && (
      <TodayCard
        isFilled
        icon="phone-clock"
        title="Follow-ups"
        aria-label={`Follow-ups: ${rows[0].count} overdue, ${rows[1].count} due today`}
        onPress={() => navigation.navigate('FollowUps')}
      >
        {rows.map(({ label, count, tone }) => (
          <Row key={label}>
            <Text color="onFill" style={styles.label}>
              {label}
            </Text>
            <Badge label={String(count)} tone={count > 0 ? tone : 'blue'} />
          </Row>
        ))}
      </TodayCard>
    )
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default FollowUpCountsCard;
