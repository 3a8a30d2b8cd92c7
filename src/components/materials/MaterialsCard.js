// A summary of a job's material list, which it opens.
import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '../../../domain/materials';
import { useMaterialList } from '../../hooks/useMaterialList';
import { formatCount } from '../../utils/formatCount';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import SyncBadge from '../sync/SyncBadge';
import OrderStatusNotice from './OrderStatusNotice';

const summarizeItems = ([firstItem, ...otherItems], list) =>
  firstItem
    ? {
        title: `${firstItem.description}: ${formatQuantity(firstItem.quantity, firstItem.unit)}`,
        detail: [
          otherItems.length > 0 && formatCount(otherItems.length, 'more item'),
          !list.mailState && 'Not sent to a supplier',
        ]
          .filter(Boolean)
          .join(' · '),
      }
    : { title: 'Nothing on the list', detail: 'Add what this job needs.' };

const MaterialsCard = ({ job }) => {
  const navigation = useNavigation();
  const { list, items } = useMaterialList(job);
  return (
    <Card title="Materials" action={<SyncBadge record={list} />}>
      <OrderStatusNotice list={list} />
      <ListRow
        icon="package-variant-closed"
        {...summarizeItems(items, list)}
        onPress={() => navigation.navigate('MaterialList', { jobId: job.id })}
      />
    </Card>
  );
};

export default MaterialsCard;
