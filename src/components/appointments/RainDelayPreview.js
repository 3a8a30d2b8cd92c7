// Where each remaining install day would go, and whom that would double-book.
import { findOverlaps } from '../../../domain/appointments';
import { describeOverlaps } from '../../../domain/appointmentText';
import { formatDate } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useRecords, useRecordsById } from '../../hooks/useRecords';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Text from '../common/Text';

const DAY_FORMAT = 'ddd, MMM D';

const RainDelayPreview = ({ movedDays, moves }) => {
  const { timeZone } = useCompany();
  const usersById = useRecordsById('users');
  const overlaps = findOverlaps(useRecords('appointments'), moves);
  return (
    <Card title="New dates">
      {movedDays.map(({ date, newDate }) => (
        <Row key={date} wraps>
          <Text color="secondary">{formatDate(date, DAY_FORMAT)}</Text>
          <Icon name="arrow-right" size={18} />
          <Text variant="strong">{formatDate(newDate, DAY_FORMAT)}</Text>
        </Row>
      ))}
      {overlaps.length > 0 && (
        <Notice
          tone="amber"
          icon="calendar-alert"
          message={describeOverlaps(overlaps, usersById, timeZone)}
        />
      )}
    </Card>
  );
};

export default RainDelayPreview;
