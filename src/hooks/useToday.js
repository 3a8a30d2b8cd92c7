// Today's date in the company's time zone.
import { useMemo } from 'react';
import { toLocalDate } from '../../domain/time';
import { useCompany } from './useAccount';
import { useNow } from './useNow';

export const useToday = () => {
  const now = useNow();
  const { timeZone } = useCompany();
  return useMemo(() => toLocalDate(now, timeZone), [now, timeZone]);
};
