// The unsent content of a thread's composer.
import { useStore } from 'zustand';
import { EMPTY_DRAFT } from '../services/messageDrafts';
import { useAccount } from './useAccount';

export const useMessageDraft = threadId =>
  useStore(
    useAccount().messageDrafts.store,
    drafts => drafts[threadId] ?? EMPTY_DRAFT,
  );
