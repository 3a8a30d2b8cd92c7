// The Appointment Editor's form. Edits are based on the version that the user opened, not the live one.
import { useMemo, useState } from 'react';
import {
  addMinutesToTime,
  createAppointmentFormSchema,
  suggestStartTime,
  toTimeRange,
  toWallClockFields,
} from '../../domain/scheduleTimes';
import { toLocalDate } from '../../domain/time';
import { pickChangedFields } from '../../domain/validation';
import { useAccount, useCompany } from './useAccount';
import { useAction } from './useAction';
import { useForm } from './useForm';
import { useLocalContact } from './useLocalContact';
import { useCachedRecord } from './useRecords';
import { useSaveAppointment } from './useSaveAppointment';

const DEFAULT_DURATION_MINUTES = 60;

const toFormValues = (appointment, timeZone) => ({
  leadId: appointment.leadId ?? null,
  customerId: appointment.customerId ?? null,
  jobId: appointment.jobId ?? null,
  type: appointment.type,
  assigneeId: appointment.assigneeId,
  notes: appointment.notes,
  ...toWallClockFields(appointment, timeZone),
});

const buildDefaultValues = (defaults, assigneeId, timeZone) => {
  const now = new Date();
  const date = defaults.date ?? toLocalDate(now, timeZone);
  const startTime = defaults.startTime ?? suggestStartTime(date, now, timeZone);
  return {
    leadId: defaults.leadId ?? null,
    customerId: defaults.customerId ?? null,
    jobId: defaults.jobId ?? null,
    type: defaults.jobId ? 'install' : 'inspection',
    assigneeId: defaults.assigneeId ?? assigneeId,
    notes: '',
    date,
    startTime,
    endTime: addMinutesToTime(startTime, DEFAULT_DURATION_MINUTES),
  };
};

/** `appointment` is undefined for a new one, whose fields start from `defaults`. */
export const useAppointmentForm = (appointment, defaults) => {
  const { userId, recordStore, synchronizer } = useAccount();
  const { timeZone } = useCompany();
  const { bookAppointment, editAppointment } = useSaveAppointment();
  const leadAssigneeId = useCachedRecord('leads', defaults.leadId)?.assigneeId;
  const [baseVersion, setBaseVersion] = useState(appointment?.version);
  const [hasConflict, setHasConflict] = useState(false);
  const [initialValues] = useState(() =>
    appointment
      ? toFormValues(appointment, timeZone)
      : buildDefaultValues(defaults, leadAssigneeId ?? userId, timeZone),
  );

  const saveEdit = async values => {
    const { date, startTime, endTime, ...changes } = pickChangedFields(
      form.initialValues,
      values,
    );
    // Untouched times are not converted back: a wall-clock time is ambiguous when clocks change.
    const timeChanges =
      (date || startTime || endTime) &&
      pickChangedFields(appointment, toTimeRange(values, timeZone));
    try {
      await editAppointment(
        appointment,
        { ...changes, ...timeChanges },
        parent,
      );
    } catch (error) {
      if (error.code !== 'stale_version') {
        throw error;
      }
      setHasConflict(true);
    }
  };

  const form = useForm({
    schema: useMemo(() => createAppointmentFormSchema(timeZone), [timeZone]),
    initialValues,
    onSubmit: async values => {
      if (!appointment) {
        const { date, startTime, endTime, ...fields } = values;
        const timeRange = toTimeRange(values, timeZone);
        await bookAppointment({ ...fields, ...timeRange }, parent);
      } else if (appointment.version === baseVersion) {
        await saveEdit(values);
      } else {
        setHasConflict(true);
      }
    },
  });

  const parent = useLocalContact(
    appointment
      ? {
          jobId: appointment.canOpenJob && appointment.jobId,
          leadId:
            appointment.canOpenLead && !appointment.jobId && appointment.leadId,
        }
      : form.values,
  );

  const [reloadAppointment] = useAction(async ({ keepsEdits }) => {
    await synchronizer.sync();
    const latest = recordStore.getState().appointments[appointment.id];
    const latestValues = toFormValues(latest, timeZone);
    const edits = pickChangedFields(form.initialValues, form.values);
    form.resetForm({ values: latestValues });
    form.setValues({ ...latestValues, ...(keepsEdits && edits) });
    setBaseVersion(latest.version);
    setHasConflict(false);
  });

  return {
    form,
    contact: appointment ?? parent.contact,
    hasConflict,
    reloadAppointment,
  };
};
