// A lead's status.
import { LEAD_STATUS_LABELS } from '../../../domain/leads';
import Badge from '../common/Badge';

const TONES_BY_STATUS = {
  new: 'blue',
  contacted: 'gray',
  scheduled: 'purple',
  quoted: 'amber',
  won: 'green',
  lost: 'red',
};

const LeadStatusBadge = ({ status }) => (
  <Badge label={LEAD_STATUS_LABELS[status]} tone={TONES_BY_STATUS[status]} />
);

export default LeadStatusBadge;
