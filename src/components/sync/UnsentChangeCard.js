// One unsent change in plain words: what it is, why it waits, and what can be done about it.
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatInstant } from '../../../domain/time';
import { spacing } from '../../constants/theme';
import { useAccount, useCompany, useIsOnline } from '../../hooks/useAccount';
import { useOpenPath } from '../../hooks/useOpenPath';
import { useUnsentEntryActions } from '../../hooks/useUnsentEntryActions';
import { writeTypes } from '../../services/writes';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Row from '../common/Row';
import SyncBadge from './SyncBadge';

const STALE_EDIT_MESSAGE =
  'Someone else changed this first. Keep your changes to apply them on top of theirs, or discard yours.';

const UnsentChangeCard = ({ entry }) => {
  const openPath = useOpenPath();
  const { timeZone } = useCompany();
  const { describe, getLinkPath } = writeTypes[entry.type];
  const description = useStore(useAccount().recordStore, records =>
    describe(entry.payload, records),
  );
  const linkPath = getLinkPath?.(entry.payload);
  const { retryLabel, retryEntry, discardEntry } = useUnsentEntryActions(entry);
  // While online, a pending entry may already be in flight.
  const isDiscardable = !useIsOnline() || entry.state === 'failed';
  const isStaleEdit =
    entry.error?.code === 'stale_version' && entry.payload.changes;

  return (
    <Card style={styles.card}>
      <ListRow
        title={description}
        detail={formatInstant(entry.createdAt, timeZone)}
        onPress={linkPath ? () => openPath(linkPath) : undefined}
      />
      {entry.state === 'failed' && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={isStaleEdit ? STALE_EDIT_MESSAGE : entry.error.message}
        />
      )}
      <Row wraps style={styles.actions}>
        {entry.state === 'failed' ? (
          <Button label={retryLabel} onPress={retryEntry} />
        ) : (
          <SyncBadge record={{ syncState: entry.state }} />
        )}
        {isDiscardable && (
          <Button variant="dangerText" label="Discard" onPress={discardEntry} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
  actions: { justifyContent: 'space-between' },
});

export default UnsentChangeCard;
