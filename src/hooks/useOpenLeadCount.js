// The number of open leads that the user can see. The server counts only past the working set.
import { useMemo } from 'react';
import { canSeeLead } from '../../domain/access';
import { isLeadOpen, WORKING_SET_LEAD_COUNT } from '../../domain/leads';
import { fetchOpenLeadCount } from '../services/leadService';
import { useCurrentUser } from './useAccount';
import { useRecords } from './useRecords';
import { useServerQuery } from './useServerQuery';

/** Returns `{ count, isLowerBound }`. */
export const useOpenLeadCount = () => {
  const user = useCurrentUser();
  const leads = useRecords('leads');
  const deviceCount = useMemo(
    () =>
      leads.filter(lead => isLeadOpen(lead) && canSeeLead(user, lead)).length,
    [leads, user],
  );
  const mayBeIncomplete = leads.length >= WORKING_SET_LEAD_COUNT;
  const { data: serverCount } = useServerQuery({
    queryKey: ['openLeadCount'],
    enabled: mayBeIncomplete,
    dependsOn: ['leads'],
    fetchData: fetchOpenLeadCount,
  });
  return mayBeIncomplete && serverCount !== undefined
    ? { count: serverCount, isLowerBound: false }
    : { count: deviceCount, isLowerBound: mayBeIncomplete };
};
