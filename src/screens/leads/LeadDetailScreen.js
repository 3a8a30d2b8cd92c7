// One lead: its score and timeline.
import TimelineCard from '../../components/activity/TimelineCard';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import ScoreRing from '../../components/leads/ScoreRing';
import SyncBadge from '../../components/sync/SyncBadge';

const LeadDetail = ({ lead }) => (
  <StackScreen
    title={lead.name}
    subtitle={lead.address}
    actions={<SyncBadge record={lead} />}
  >
    <Card>
      <ScoreRing score={lead.score} size={76} />
      <Row wraps gap="xs">
        {lead.scoreReasons.map(reason => (
          <Badge key={reason} label={reason} />
        ))}
      </Row>
    </Card>
    <TimelineCard collectionName="leads" id={lead.id} />
  </StackScreen>
);

const LeadDetailScreen = ({ route }) => (
  <RecordLoader collectionName="leads" id={route.params.leadId} title="Lead">
    {lead => <LeadDetail lead={lead} />}
  </RecordLoader>
);

export default LeadDetailScreen;
