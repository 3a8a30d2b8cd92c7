// The supplement or check that a form edits, and its writes. `entry` is undefined for a new one.
import { useState } from 'react';
import { findEntry } from '../../domain/entryLists';
import { createId } from '../utils/createId';
import { useSubmitWrite } from './useWrites';

export const useClaimEntry = (claim, listName, requestedEntryId) => {
  const submitWrite = useSubmitWrite();
  const [entryId] = useState(() => requestedEntryId ?? createId());
  return {
    entryId,
    entry: findEntry(claim[listName], entryId),
    saveEntry: fields =>
      submitWrite('claim.saveEntry', {
        id: claim.id,
        listName,
        entry: { ...fields, id: entryId },
      }),
    removeEntry: () =>
      submitWrite('claim.removeEntry', { id: claim.id, listName, entryId }),
  };
};
