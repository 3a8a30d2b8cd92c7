// What is typed in each thread's composer, kept across restarts. A draft is `{ body, photos, internal }`.
import { createStore } from 'zustand/vanilla';
import { createSerialRunner } from '../utils/createSerialRunner';

const STORAGE_NAME = 'messageDrafts';
export const EMPTY_DRAFT = { body: '', photos: [], internal: false };

export const isDraftBlank = ({ body, photos }) =>
  body.trim() === '' && photos.length === 0;

export const loadMessageDrafts = async (accountStorage, onSaveError) => {
  const storedValues = await accountStorage.readValues(STORAGE_NAME);
  /** `{ [threadId]: draft }` */
  const store = createStore(() => storedValues[STORAGE_NAME] ?? {});
  const saver = createSerialRunner(() =>
    accountStorage.writeValues({ [STORAGE_NAME]: store.getState() }),
  );

  const getDraft = threadId => store.getState()[threadId] ?? EMPTY_DRAFT;
  const setDraft = (threadId, draft) => {
    store.setState({ [threadId]: draft });
    saver.run().catch(onSaveError);
  };

  return {
    store,
    getDraft,
    updateDraft: (threadId, changes) =>
      setDraft(threadId, { ...getDraft(threadId), ...changes }),
    removeDraft: threadId => {
      if (store.getState()[threadId]) {
        setDraft(threadId, undefined);
      }
    },
    /** Leaves both drafts alone when the target thread has its own. */
    moveDraft: (fromThreadId, toThreadId) => {
      const drafts = store.getState();
      if (drafts[fromThreadId] && !drafts[toThreadId]) {
        setDraft(toThreadId, drafts[fromThreadId]);
        setDraft(fromThreadId, undefined);
      }
    },
    stop: saver.stop,
  };
};
