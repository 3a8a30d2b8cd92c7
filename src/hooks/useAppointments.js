// Selects appointments from the device at once, and loads those outside the working set.
import sortBy from 'lodash-es/sortBy.js';
import { useCallback, useMemo } from 'react';
import {
  APPOINTMENT_SORT_KEYS,
  doRangesIntersect,
  SYNCED_DAYS,
} from '../../domain/appointments';
import { toDayRange } from '../../domain/scheduleTimes';
import { addDays, toLocalDate } from '../../domain/time';
import { fetchAppointments } from '../services/appointmentService';
import { useAccount, useCompany, useSyncStatus } from './useAccount';
import { useRecords } from './useRecords';
import { useServerQuery } from './useServerQuery';

const useMatchingAppointments = ({ filters, predicate, isSynced = false }) => {
  const { workingSet, synchronizer } = useAccount();
  const { hasSynced, error: syncError } = useSyncStatus();
  const records = useRecords('appointments');
  const { isLoading, error, refetch } = useServerQuery({
    queryKey: ['appointments', filters],
    enabled: hasSynced && !isSynced,
    // The change feed keeps fetched records current.
    staleTime: Infinity,
    fetchData: async api => {
      workingSet.addRecords(
        'appointments',
        await fetchAppointments(api, filters),
      );
      return null;
    },
  });
  const appointments = useMemo(
    () => sortBy(records.filter(predicate), APPOINTMENT_SORT_KEYS),
    [records, predicate],
  );
  return hasSynced
    ? { appointments, isLoading, error, retry: refetch }
    : {
        appointments,
        isLoading: !syncError,
        error: syncError,
        retry: synchronizer.sync,
      };
};

/** Returns `{ appointments, isLoading, error, retry }` for the dates given, both included. */
export const useAppointmentsBetween = (firstDate, lastDate) => {
  const { timeZone } = useCompany();
  const today = toLocalDate(new Date(), timeZone);
  const range = useMemo(
    () => toDayRange(firstDate, lastDate, timeZone),
    [firstDate, lastDate, timeZone],
  );
  return useMatchingAppointments({
    filters: { from: range.startAt, to: range.endAt },
    predicate: useCallback(
      appointment => doRangesIntersect(appointment, range),
      [range],
    ),
    isSynced:
      firstDate >= addDays(today, -SYNCED_DAYS.back) &&
      lastDate <= addDays(today, SYNCED_DAYS.ahead),
  });
};

/** `parentKey` is 'leadId', 'customerId' or 'jobId'. */
export const useAppointmentsOf = (parentKey, parentId) =>
  useMatchingAppointments({
    filters: { [parentKey]: parentId },
    predicate: useCallback(
      appointment => appointment[parentKey] === parentId,
      [parentKey, parentId],
    ),
  });
