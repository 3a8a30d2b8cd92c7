// How late an invoice is, or when it falls due.
import { countDaysLate } from '../../../domain/receivables';
import { formatDate } from '../../../domain/time';
import { formatCount } from '../../utils/formatCount';
import Badge from '../common/Badge';

const DueDateBadge = ({ dueDate, today }) => {
  const daysLate = countDaysLate(dueDate, today);
  if (daysLate > 0) {
    return <Badge tone="red" label={`${formatCount(daysLate, 'day')} late`} />;
  }
  return (
    <Badge
      label={
        daysLate === 0 ? 'Due today' : `Due ${formatDate(dueDate, 'MMM D')}`
      }
    />
  );
};

export default DueDateBadge;
