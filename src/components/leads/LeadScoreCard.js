// A lead's score with its reasons. Children, such as quick actions, go below.
import { StyleSheet } from 'react-native';
import { listScoreTerms, scoreLead } from '../../../domain/leadScore';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import SyncBadge from '../sync/SyncBadge';
import ScoreRing from './ScoreRing';

const TONES_BY_TERM = {
  base: 'gray',
  emergency: 'red',
  soon: 'amber',
  stormDamage: 'amber',
  insuranceClaim: 'purple',
  contact: 'blue',
  footprint: 'green',
  age: 'red',
};

const LeadScoreCard = ({ lead, now, children }) => (
  <Card>
    <Row gap="md">
      <ScoreRing score={scoreLead(lead, now).score} size={76} />
      <Row wraps gap="xs" style={styles.reasons}>
        {listScoreTerms(lead, now).map(({ key, label }) => (
          <Badge key={key} label={label} tone={TONES_BY_TERM[key]} />
        ))}
        <SyncBadge record={lead} />
      </Row>
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  reasons: { flex: 1 },
});

export default LeadScoreCard;
