// A job's status.
import { JOB_STATUS_LABELS } from '../../../domain/jobs';
import Badge from '../common/Badge';

const TONES_BY_STATUS = {
  pending: 'amber',
  scheduled: 'purple',
  in_progress: 'blue',
  completed: 'green',
  on_hold: 'gray',
  cancelled: 'red',
};

const JobStatusBadge = ({ status }) => (
  <Badge label={JOB_STATUS_LABELS[status]} tone={TONES_BY_STATUS[status]} />
);

export default JobStatusBadge;
