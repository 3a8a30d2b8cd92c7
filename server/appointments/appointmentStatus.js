// Status commands. Any status can follow any other, so that a mis-tap can be taken back.
import {
  APPOINTMENT_STATUS_LABELS,
  appointmentStatusSchema,
} from '../../domain/appointments.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { assertNotCancelled, reloadJob } from '../jobs/jobQueries.js';
import { findActiveUser } from '../team/userQueries.js';
import appointmentCollection from './appointmentCollection.js';
import {
  publishStatusChange,
  recordOnAppointment,
} from './appointmentEvents.js';
import { lockEditableAppointment } from './appointmentQueries.js';
import { assertNoOverlap } from './overlapCheck.js';

/** Returns why `command` must leave the status unchanged, or null. */
const findSupersedingReason = (appointment, { status, previousStatus, at }) => {
  if (appointment.statusChangedAt && at < appointment.statusChangedAt) {
    return 'the later change stands';
  }
  const missedCancellation =
    appointment.status === 'cancelled' &&
    (previousStatus ?? 'cancelled') !== 'cancelled';
  // Work that was done counts, even when the device had not received the cancellation.
  return missedCancellation && status !== 'completed'
    ? 'the cancellation stands'
    : null;
};

const assertCanRestore = async (context, restored, input) => {
  if (restored.jobId) {
    assertNotCancelled(await reloadJob(context, restored.jobId));
  }
  if (!(await findActiveUser(context, restored.assigneeId))) {
    throw new HttpError(
      409,
      'assignee_inactive',
      'The person who had this appointment has left the team. Book a new one.',
    );
  }
  await assertNoOverlap(context, [restored], input);
};

/** `appointment` must be locked. A superseded command only joins the timeline. */
export const applyStatusCommand = async (context, appointment, input) => {
  const command = validateInput(appointmentStatusSchema, input);
  const { status } = command;
  const at = clampToPast(command.at, context.now);
  if (status === appointment.status) {
    return;
  }
  const reason = findSupersedingReason(appointment, { ...command, at });
  if (reason) {
    await recordOnAppointment(context, appointment, {
      kind: 'appointment_status_superseded',
      summary: `Marked ${APPOINTMENT_STATUS_LABELS[status]} with no signal; ${reason}`,
      at,
    });
    return;
  }
  if (appointment.status === 'cancelled' && status !== 'completed') {
    await assertCanRestore(context, { ...appointment, status }, input);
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
