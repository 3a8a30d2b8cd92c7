// The week that holds `date`, without cancelled appointments. A null `assigneeId` means everyone.
import { useMemo } from 'react';
import {
  distributeOverDays,
  getWeekStart,
  listWeekDays,
} from '../../domain/scheduleLayout';
import { useCompany } from './useAccount';
import { useAppointmentsBetween } from './useAppointments';

/** Returns `{ days, isLoading, error, retry }`. */
export const useScheduleWeek = (date, assigneeId) => {
  const { timeZone } = useCompany();
  const weekStart = getWeekStart(date);
  const weekDays = useMemo(
    () => listWeekDays(weekStart, timeZone),
    [weekStart, timeZone],
  );
  const { appointments, ...loadState } = useAppointmentsBetween(
    weekStart,
    weekDays.at(-1).date,
  );
  const days = useMemo(
    () =>
      distributeOverDays(
        appointments.filter(
          appointment =>
            appointment.status !== 'cancelled' &&
            (!assigneeId || appointment.assigneeId === assigneeId),
        ),
        weekDays,
      ),
    [appointments, assigneeId, weekDays],
  );
  return { days, ...loadState };
};
