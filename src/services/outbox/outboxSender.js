// Sends outbox entries in order, one at a time, each under its id as the Idempotency-Key.
import { createSerialRunner } from '../../utils/createSerialRunner';
import { listUnblockedEntries, recordFailedAttempt } from './outboxRules';

const OUTAGE_RETRY_DELAY_MS = 5000;

export const createOutboxSender = ({
  api,
  device,
  writeTypes,
  listEntries,
  updateEntry,
  onSent,
}) => {
  let retryTimer;
  let isStopped = false;

  const checkServerReachable = () =>
    api.request({ url: '/health', isBackground: true }).then(
      () => true,
      () => false,
    );

  /** Resolves to the entry's next state, or to null when the failure must not count as an attempt. */
  const attemptEntry = async entry => {
    try {
      const config = await writeTypes[entry.type].buildRequest(entry.payload, {
        device,
      });
      await api.request({
        ...config,
        headers: { ...config.headers, 'Idempotency-Key': entry.id },
        isBackground: true,
      });
      return { ...entry, state: 'sent' };
    } catch (error) {
      // An outage of the whole server is not this write's failure.
      if (error.status >= 500 && !(await checkServerReachable())) {
        return { ...entry, retryAtMs: Date.now() + OUTAGE_RETRY_DELAY_MS };
      }
      const isOffline =
        error.code === 'unreachable' && !(await checkServerReachable());
      return isOffline || error.status === 401
        ? null
        : recordFailedAttempt(entry, error, Date.now());
    }
  };

  // Bulk uploads go last, so that 100 photos on a weak signal do not delay a message.
  const findDueEntry = () => {
    const dueEntries = listUnblockedEntries(listEntries()).filter(
      entry => entry.retryAtMs <= Date.now(),
    );
    return (
      dueEntries.find(entry => !writeTypes[entry.type].isBulk) ?? dueEntries[0]
    );
  };

  const runner = createSerialRunner(async () => {
    clearTimeout(retryTimer);
    for (
      let entry = findDueEntry();
      entry && !isStopped;
      entry = findDueEntry()
    ) {
      const attemptedEntry = await attemptEntry(entry);
      if (!attemptedEntry || isStopped) {
        return;
      }
      await updateEntry(attemptedEntry);
      if (attemptedEntry.state === 'sent') {
        onSent();
      }
    }
    const retryTimes = listUnblockedEntries(listEntries()).map(
      entry => entry.retryAtMs,
    );
    if (retryTimes.length > 0 && !isStopped) {
      retryTimer = setTimeout(runner.run, Math.min(...retryTimes) - Date.now());
    }
  });

  return {
    flush: runner.run,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      runner.stop();
    },
  };
};
