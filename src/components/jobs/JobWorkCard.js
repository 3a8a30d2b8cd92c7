// Links from Job Detail to the crew, the scope sold and the change orders.
import { useNavigation } from '@react-navigation/native';
import { isChangeOrderOpen } from '../../../domain/changeOrders';
import { summarizeScope } from '../../../domain/jobScope';
import { formatMoney, sumDecimals } from '../../../domain/numbers';
import { useRecordsById, useRecordsWhere } from '../../hooks/useRecords';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

const describeChanges = ({ signedChanges }, changeOrders) => {
  const signedTotal = sumDecimals(signedChanges.map(({ total }) => total));
  const unsignedCount = changeOrders.filter(isChangeOrderOpen).length;
  return [
    signedChanges.length > 0 &&
      `${signedChanges.length} signed, ${formatMoney(signedTotal)}`,
    unsignedCount > 0 && `${unsignedCount} not signed yet`,
  ]
    .filter(Boolean)
    .join(' · ');
};

const JobWorkCard = ({ job }) => {
  const navigation = useNavigation();
  const usersById = useRecordsById('users');
  const changeOrders = useRecordsWhere('changeOrders', 'jobId', job.id);
  const crewNames = job.crewIds.map(userId => usersById[userId]?.name);
  const openScreen = screenName =>
    navigation.navigate(screenName, { jobId: job.id });

  return (
    <ListGroup>
      <ListRow
        icon="account-hard-hat-outline"
        title="Crew"
        detail={crewNames.join(', ') || 'Nobody assigned yet'}
        onPress={() => openScreen('JobCrew')}
      />
      <ListRow
        icon="home-roof"
        title="Scope sold"
        detail={summarizeScope(job.scope)}
        onPress={() => openScreen('JobScope')}
      />
      <ListRow
        icon="file-edit-outline"
        title="Change orders"
        detail={describeChanges(job, changeOrders) || 'None yet'}
        onPress={() => openScreen('ChangeOrders')}
      />
    </ListGroup>
  );
};

export default JobWorkCard;
