// Status commands. Any status can follow any other, so that a mis-tap can be taken back.
import {
  APPOINTMENT_STATUS_LABELS,
  appointmentStatusSchema,
} from '../../domain/appointments.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import appointmentCollection from './appointmentCollection.js';
import {
  publishStatusChange,
  recordOnAppointment,
} from './appointmentEvents.js';
import { lockEditableAppointment } from './appointmentQueries.js';
import { assertNoOverlap } from './overlapCheck.js';

/** `appointment` must be locked. A command older than the current status only joins the timeline. */
export const applyStatusCommand = async (context, appointment, input) => {
  const command = validateInput(appointmentStatusSchema, input);
  const { status } = command;
  const at = clampToPast(command.at, context.now);
  if (status === appointment.status) {
    return;
  }
  if (appointment.statusChangedAt && at < appointment.statusChangedAt) {
    await recordOnAppointment(context, appointment, {
      kind: 'appointment_status_superseded',
      summary: `Marked ${APPOINTMENT_STATUS_LABELS[status]} with no signal; the later change stands`,
      at,
    });
    return;
  }
  if (appointment.status === 'cancelled') {
    await assertNoOverlap(context, [{ ...appointment, status }], input);
  }
  await updateRow(context, 'appointments', appointment.id, {
    status,
    statusChangedAt: at,
  });
  await publishStatusChange(context, appointment, status, at);
};

export const changeAppointmentStatus = async (context, id, input) => {
  const appointment = await lockEditableAppointment(context, id);
  await applyStatusCommand(context, appointment, input);
  return getRecord(context, appointmentCollection, id);
};
