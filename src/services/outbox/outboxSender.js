// Sends outbox entries, each under its id as the Idempotency-Key. Bulk uploads have their own
// lane, so that 100 photos on a weak signal do not delay a message. A lane sends one entry at a time.
import { createSerialRunner } from '../../utils/createSerialRunner';
import { deliverEntry } from './entryDelivery';
import {
  findNextEntry,
  isSupersededBy,
  listSupersededEntries,
  recordFailedAttempt,
} from './outboxRules';

// Indexed by attempt count. A server outage leaves the count unchanged.
const RETRY_DELAYS_MS = [5000, 2000, 8000];

export const createOutboxSender = ({
  api,
  device,
  writeTypes,
  listEntries,
  updateEntry,
  onSent,
}) => {
  let isStopped = false;

  const checkServerReachable = () =>
    api.request({ url: '/health', isBackground: true }).then(
      () => true,
      () => false,
    );

  /** Resolves to the entry's changes, or to null when sending must wait for a connection or a sign-in. */
  const attemptEntry = async entry => {
    try {
      await deliverEntry(entry, {
        api,
        device,
        writeType: writeTypes[entry.type],
        isSuperseded: listEntries().some(other => isSupersededBy(entry, other)),
      });
      return { state: 'sent' };
    } catch (error) {
      if (error.status === 401) {
        return null;
      }
      const mayBeOutage = error.code === 'unreachable' || error.status >= 500;
      if (mayBeOutage && !(await checkServerReachable())) {
        return api.store.getState().isOnline ? { state: 'pending' } : null;
      }
      return recordFailedAttempt(entry, error);
    }
  };

  const settleSupersededEntries = sentEntry =>
    Promise.all(
      listSupersededEntries(listEntries(), sentEntry).map(entry =>
        updateEntry({ ...entry, state: 'sent', error: null }),
      ),
    );

  const createLane = ({ isBulk }) => {
    let retryTimer = null;
    const endRetryDelay = () => {
      retryTimer = null;
      runner.run();
    };
    const runner = createSerialRunner(async () => {
      while (retryTimer === null && !isStopped) {
        const entry = findNextEntry(listEntries(), { isBulk });
        const changes = entry && (await attemptEntry(entry));
        if (!changes || isStopped) {
          return;
        }
        const attemptedEntry = { ...entry, ...changes };
        if (changes.state === 'pending') {
          retryTimer = setTimeout(
            endRetryDelay,
            RETRY_DELAYS_MS[attemptedEntry.attemptCount],
          );
        }
        await updateEntry(attemptedEntry);
        if (changes.state === 'sent') {
          await settleSupersededEntries(entry);
          onSent();
        }
        // The other lane may have been waiting for this entry.
        flush();
      }
    });
    return { run: runner.run, cancelRetry: () => clearTimeout(retryTimer) };
  };

  const lanes = [createLane({ isBulk: false }), createLane({ isBulk: true })];
  const flush = () => Promise.all(lanes.map(lane => lane.run()));

  return {
    flush,
    stop: () => {
      isStopped = true;
      lanes.forEach(lane => lane.cancelRetry());
    },
  };
};
