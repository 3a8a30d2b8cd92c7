// Totals and ageing of the money owed: the server's, or those of the jobs on the device when it is out of reach.
import { useMemo } from 'react';
import { summarizeReceivables } from '../../domain/receivables';
import { fetchReceivables } from '../services/billingService';
import { useIsOnline } from './useAccount';
import { useIsFirstFrame } from './useIsFirstFrame';
import { useRecords } from './useRecords';
import { useServerQuery } from './useServerQuery';
import { useToday } from './useToday';

export const useReceivables = () => {
  const today = useToday();
  const jobs = useRecords('jobs');
  const isOnline = useIsOnline();
  const { data, isSuccess } = useServerQuery({
    queryKey: ['receivables', today],
    fetchData: fetchReceivables,
    dependsOn: ['jobs'],
  });
  const serverSummary = isOnline && isSuccess ? data : null;
  // Summing hundreds of ledgers would delay the screen's first frame.
  const isPending = useIsFirstFrame() && !serverSummary;
  const summary = useMemo(
    () => serverSummary ?? summarizeReceivables(isPending ? [] : jobs, today),
    [serverSummary, isPending, jobs, today],
  );
  return { ...summary, isPending };
};
