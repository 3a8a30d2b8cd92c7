// A draft import's settings. Saving one rereads the file, which can take seconds, so changes show
// at once and are saved in order.
import { useRef, useState } from 'react';
import { showError } from '../services/feedback';
import { updateImport } from '../services/importService';
import { useOnlineCall } from './useWrites';

export const useImportSettings = savedDraft => {
  const callOnline = useOnlineCall();
  const lastSaveRef = useRef(Promise.resolve());
  const [queuedChanges, setQueuedChanges] = useState([]);

  const saveChanges = async changes => {
    await callOnline(updateImport, savedDraft.id, changes).catch(showError);
    setQueuedChanges(queue => queue.slice(1));
  };

  return {
    draft: Object.assign({}, savedDraft, ...queuedChanges),
    isSaving: queuedChanges.length > 0,
    changeSettings: changes => {
      setQueuedChanges(queue => [...queue, changes]);
      lastSaveRef.current = lastSaveRef.current.then(() =>
        saveChanges(changes),
      );
    },
  };
};
