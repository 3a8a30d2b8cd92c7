// The timeline entries and notifications that an appointment's changes produce.
import {
  APPOINTMENT_STATUS_LABELS,
  APPOINTMENT_TYPE_LABELS,
  hasTimeChange,
  isAppointmentOpen,
} from '../../domain/appointments.js';
import {
  formatAppointmentTime,
  formatAppointmentTitle,
} from '../../domain/appointmentText.js';
import { getRecord } from '../access/records.js';
import { recordActivities, recordActivity } from '../activity/activity.js';
import { notifyUsers } from '../notifications/notify.js';
import userCollection from '../team/userCollection.js';

const getParentEntity = ({ jobId, leadId, customerId }) =>
  [
    { entityType: 'job', entityId: jobId },
    { entityType: 'lead', entityId: leadId },
    { entityType: 'customer', entityId: customerId },
  ].find(entity => entity.entityId);

export const recordOnAppointments = (context, appointments, entry) =>
  recordActivities(
    context,
    appointments.map(({ id }) => ({
      ...entry,
      entityType: 'appointment',
      entityId: id,
    })),
  );

export const recordOnAppointment = (context, appointment, entry) =>
  recordOnAppointments(context, [appointment], entry);

const recordOnAppointmentAndParent = async (context, appointment, entry) => {
  await recordOnAppointment(context, appointment, entry);
  await recordActivity(context, { ...entry, ...getParentEntity(appointment) });
};

const formatTime = ({ company }, appointment) =>
  formatAppointmentTime(appointment, company.timeZone);

const notifyAssignee = (context, appointment, title) =>
  notifyUsers(context, {
    userIds: [appointment.assigneeId],
    kind: 'appointment_changed',
    title,
    body: `${formatAppointmentTitle(appointment)} · ${formatTime(context, appointment)}`,
    path: `/appointments/${appointment.id}`,
  });

export const publishBooking = async (context, appointment, assignee) => {
  await recordOnAppointmentAndParent(context, appointment, {
    kind: 'appointment_booked',
    summary: `${APPOINTMENT_TYPE_LABELS[appointment.type]} booked`,
    details: [
      { label: 'When', value: formatTime(context, appointment) },
      { label: 'Who', value: assignee.name },
    ],
  });
  await notifyAssignee(context, appointment, 'New appointment');
};

const notifyOfEdit = async (context, previous, changes) => {
  const appointment = { ...previous, ...changes };
  if (changes.assigneeId) {
    await notifyAssignee(context, appointment, 'New appointment');
    await notifyAssignee(context, previous, 'Appointment reassigned');
  } else if (hasTimeChange(changes)) {
    await notifyAssignee(context, appointment, 'Appointment moved');
  }
};

export const publishEdit = async (context, previous, changes) => {
  const appointment = { ...previous, ...changes };
  if (hasTimeChange(changes)) {
    await recordOnAppointmentAndParent(context, appointment, {
      kind: 'appointment_moved',
      summary: `${APPOINTMENT_TYPE_LABELS[appointment.type]} moved`,
      details: [
        { label: 'From', value: formatTime(context, previous) },
        { label: 'To', value: formatTime(context, appointment) },
      ],
    });
  }
  if ('type' in changes || 'notes' in changes) {
    await recordOnAppointment(context, appointment, {
      kind: 'edited',
      summary: 'Details edited',
    });
  }
  if (changes.assigneeId) {
    const assignee = await getRecord(
      context,
      userCollection,
      changes.assigneeId,
    );
    await recordOnAppointment(context, appointment, {
      kind: 'assigned',
      summary: 'Reassigned',
      details: [{ label: 'To', value: assignee.name }],
    });
  }
  if (appointment.status !== 'cancelled') {
    await notifyOfEdit(context, previous, changes);
  }
};

export const publishStatusChange = async (context, previous, status, at) => {
  const appointment = { ...previous, status };
  const entry = {
    kind: 'appointment_status_changed',
    summary: `${APPOINTMENT_TYPE_LABELS[appointment.type]} marked ${APPOINTMENT_STATUS_LABELS[status]}`,
    at,
  };
  if (isAppointmentOpen(previous) && isAppointmentOpen(appointment)) {
    await recordOnAppointment(context, appointment, entry);
  } else {
    await recordOnAppointmentAndParent(context, appointment, entry);
  }
  if (status === 'cancelled') {
    await notifyAssignee(context, appointment, 'Appointment cancelled');
  } else if (previous.status === 'cancelled') {
    await notifyAssignee(context, appointment, 'Appointment back on');
  }
};
