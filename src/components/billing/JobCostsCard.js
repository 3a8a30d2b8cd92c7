// The owner's link from a job to its costs and margin.
import { useNavigation } from '@react-navigation/native';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

// It shows no figure, because customers look at this screen over the owner's shoulder.
const JobCostsCard = ({ job }) => {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="chart-donut"
        title="Costs and margin"
        detail="Only owners see this"
        onPress={() => navigation.navigate('JobCosts', { jobId: job.id })}
      />
    </ListGroup>
  );
};

export default JobCostsCard;
