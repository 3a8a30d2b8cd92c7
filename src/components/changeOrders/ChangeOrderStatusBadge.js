// A change order's status.
import { CHANGE_ORDER_STATUS_LABELS } from '../../../domain/changeOrders';
import Badge from '../common/Badge';

const TONES_BY_STATUS = { sent: 'amber', signed: 'green', declined: 'red' };

const ChangeOrderStatusBadge = ({ status }) => (
  <Badge
    label={CHANGE_ORDER_STATUS_LABELS[status]}
    tone={TONES_BY_STATUS[status]}
  />
);

export default ChangeOrderStatusBadge;
