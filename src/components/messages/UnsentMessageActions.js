// Retry and Discard for a queued message, or one of its photos, that the outbox has given up on.
import { useUnsentEntries } from '../../hooks/useUnsentEntries';
import { useUnsentEntryActions } from '../../hooks/useUnsentEntryActions';
import Button from '../common/Button';
import MessageActions from './MessageActions';

const FailedEntryActions = ({ entry, discardLabel }) => {
  const { retryEntry, discardEntry } = useUnsentEntryActions(entry);
  return (
    <MessageActions failureMessage={entry.error.message}>
      <Button variant="text" label="Retry" onPress={retryEntry} />
      <Button
        variant="dangerText"
        label={discardLabel}
        onPress={discardEntry}
      />
    </MessageActions>
  );
};

const UnsentMessageActions = ({ message: { id, photoIds } }) => {
  const failedEntry = useUnsentEntries().find(
    ({ state, recordId }) =>
      state === 'failed' && [id, ...photoIds].includes(recordId),
  );
  return failedEntry ? (
    <FailedEntryActions
      entry={failedEntry}
      discardLabel={failedEntry.recordId === id ? 'Discard' : 'Discard photo'}
    />
  ) : null;
};

export default UnsentMessageActions;
