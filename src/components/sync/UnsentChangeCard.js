// One unsent change in plain words: what it is, why it waits, and what can be done about it.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatInstant } from '../../../domain/time';
import { spacing } from '../../constants/theme';
import { useCompany, useIsOnline, useIsOwner } from '../../hooks/useAccount';
import { useOpenPath } from '../../hooks/useOpenPath';
import { useUnsentEntryActions } from '../../hooks/useUnsentEntryActions';
import { writeTypes } from '../../services/writes';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Text from '../common/Text';
import SyncBadge from './SyncBadge';

const STALE_EDIT_MESSAGE =
  'Someone else changed this first. Keep your changes to apply them on top of theirs, or discard yours.';
const LOST_ACCESS_ADVICE =
  'The owner has been told. If they put you back on the lead or job, tap Retry.';
const FREE_TEXT_FIELDS = ['body', 'issue', 'notes', 'note', 'caption'];

const getTypedText = payload => {
  const fields = payload.changes ?? payload.fields ?? payload;
  return FREE_TEXT_FIELDS.map(name => fields[name])
    .filter(Boolean)
    .join('\n\n');
};

const describeFailure = ({ error, payload }, isOwner) => {
  if (error.code === 'stale_version' && payload.changes) {
    return STALE_EDIT_MESSAGE;
  }
  return error.code === 'not_found' && !isOwner
    ? `${error.message} ${LOST_ACCESS_ADVICE}`
    : error.message;
};

/** `isSendable` is false for an entry that failed, or that depends on one that did. */
const UnsentChangeCard = ({ entry, isSendable }) => {
  const openPath = useOpenPath();
  const { timeZone } = useCompany();
  const isOwner = useIsOwner();
  const linkPath = writeTypes[entry.type].getLinkPath?.(entry.payload);
  const { retryLabel, retryEntry, discardEntry } = useUnsentEntryActions(entry);
  const hasFailed = entry.state === 'failed';
  // While online, a sendable entry may already be in flight.
  const isDiscardable = !useIsOnline() || !isSendable;
  // When the record has been given to someone else, this is the only copy of the text.
  const typedText = isSendable ? '' : getTypedText(entry.payload);

  return (
    <Card style={styles.card}>
      <ListRow
        title={entry.description}
        detail={formatInstant(entry.createdAt, timeZone)}
        onPress={linkPath ? () => openPath(linkPath) : undefined}
      />
      {!entry.description.includes(typedText) && (
        <Text selectable>{typedText}</Text>
      )}
      {hasFailed && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={describeFailure(entry, isOwner)}
        />
      )}
      {!hasFailed && !isSendable && (
        <Text variant="secondary">
          Waits for an earlier change that wasn’t sent.
        </Text>
      )}
      <Row wraps style={styles.actions}>
        {hasFailed ? (
          <Button
            label={retryLabel}
            onPress={retryEntry}
            style={styles.retry}
          />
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
  retry: { flexGrow: 1 },
  actions: { justifyContent: 'space-between' },
});

export default memo(UnsentChangeCard);
