// The outbox entries that the server has not acknowledged.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount';

const selectUnsentEntries = ({ entries }) =>
  entries.filter(entry => entry.state !== 'sent' && !entry.isSilent);

export const useUnsentEntries = () =>
  useStore(useAccount().outbox.store, useShallow(selectUnsentEntries));
