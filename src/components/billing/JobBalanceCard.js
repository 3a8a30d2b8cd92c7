// The balance on Job Detail. It opens the job's invoices and payments.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import BalanceSummary from './BalanceSummary';

const JobBalanceCard = ({ job }) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('JobBilling', { jobId: job.id })}>
      <Row>
        <Text variant="strong" style={styles.title}>
          Invoices and payments
        </Text>
        <Icon name="chevron-right" />
      </Row>
      <BalanceSummary job={job} />
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default JobBalanceCard;
