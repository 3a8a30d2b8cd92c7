// A row of a job list: customer, amount, address and badges.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import { spacing } from '../../constants/theme';
import BalanceBadge from '../billing/BalanceBadge';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import TitleRow from '../common/TitleRow';
import SyncBadge from '../sync/SyncBadge';
import JobStatusBadge from './JobStatusBadge';

const JobCard = ({
  job,
  amount = job.contractTotal,
  badge = <BalanceBadge job={job} />,
}) => {
  const navigation = useNavigation();
  const openJob = () => navigation.navigate('JobDetail', { jobId: job.id });
  return (
    <Card onPress={openJob} style={styles.card}>
      <TitleRow title={job.customerName}>
        <Text variant="strong">{formatMoney(amount)}</Text>
      </TitleRow>
      <Text variant="secondary" numberOfLines={1}>
        {job.address || 'No address'}
      </Text>
      <Row wraps gap="xs" style={styles.badges}>
        <JobStatusBadge status={job.status} />
        {badge}
        {job.heldEntries?.length > 0 && (
          <Badge tone="amber" label={`${job.heldEntries.length} to confirm`} />
        )}
        <SyncBadge record={job} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  badges: { marginTop: spacing.sm },
});

export default memo(JobCard);
