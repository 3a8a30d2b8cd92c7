// Marks a record that has a change waiting in the outbox, or one that failed.
import Badge from '../common/Badge';

const BADGES_BY_SYNC_STATE = {
  pending: { label: 'Waiting to send', tone: 'gray', icon: 'clock-outline' },
  failed: { label: 'Not sent', tone: 'red', icon: 'alert-circle-outline' },
};

const SyncBadge = ({ record }) =>
  record.syncState ? (
    <Badge {...BADGES_BY_SYNC_STATE[record.syncState]} />
  ) : null;

export default SyncBadge;
