// What the user can do with an unsent change: send it again, settling a conflict, or discard it.
import { confirmAction } from '../services/feedback';
import { listEntriesToDiscard } from '../services/outbox/outboxRules';
import { formatCount } from '../utils/formatCount';
import { useAccount } from './useAccount';
import { useAction } from './useAction';

export const useUnsentEntryActions = entry => {
  const { outbox } = useAccount();
  const { code, body } = entry.error ?? {};

  const resolutionsByCode = {
    overlap: { label: 'Book anyway', payloadChanges: { confirmOverlap: true } },
    // Only an edit can be applied to a newer version; a signature or an acceptance cannot.
    stale_version: entry.payload.changes && {
      label: 'Keep my changes',
      payloadChanges: { version: body?.currentVersion },
    },
  };
  const resolution = resolutionsByCode[code] ?? { label: 'Retry' };

  const [retryEntry] = useAction(() =>
    outbox.retry(entry.id, resolution.payloadChanges),
  );

  const [discardEntry] = useAction(async () => {
    const dependentCount =
      listEntriesToDiscard(outbox.store.getState().entries, entry).length - 1;
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message:
        dependentCount > 0
          ? `It will never be sent, and ${formatCount(dependentCount, 'later change')} built on it will go too.`
          : 'It will never be sent, and you can’t get it back.',
      confirmLabel: 'Discard change',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discard(entry.id);
    }
  });

  return { retryLabel: resolution.label, retryEntry, discardEntry };
};
