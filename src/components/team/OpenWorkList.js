// How much open work a person has.
import { useServerQuery } from '../../hooks/useServerQuery';
import { fetchOpenWork } from '../../services/teamService';
import { formatCount } from '../../utils/formatCount';
import Icon from '../common/Icon';
import QueryLoader from '../common/QueryLoader';
import Row from '../common/Row';
import Text from '../common/Text';

const WORK_KINDS = [
  { countName: 'leadCount', noun: 'lead', icon: 'account-multiple-outline' },
  {
    countName: 'appointmentCount',
    noun: 'appointment',
    icon: 'calendar-month-outline',
  },
  { countName: 'followUpCount', noun: 'follow-up', icon: 'phone-clock' },
  { countName: 'jobCount', noun: 'job', icon: 'hammer' },
];

const renderCounts = counts => {
  const openKinds = WORK_KINDS.filter(kind => counts[kind.countName] > 0);
  if (openKinds.length === 0) {
    return (
      <Text variant="secondary">Nothing is assigned to them right now.</Text>
    );
  }
  return openKinds.map(({ countName, noun, icon }) => (
    <Row key={countName}>
      <Icon name={icon} />
      <Text>{formatCount(counts[countName], noun)}</Text>
    </Row>
  ));
};

const OpenWorkList = ({ userId }) => {
  const query = useServerQuery({
    queryKey: ['openWork', userId],
    fetchData: api => fetchOpenWork(api, userId),
    dependsOn: ['leads', 'appointments', 'followUps', 'jobs'],
  });
  return <QueryLoader query={query}>{renderCounts}</QueryLoader>;
};

export default OpenWorkList;
