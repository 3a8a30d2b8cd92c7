// Reads and locks of appointments.
import sql from 'sql-template-tag';
import { object } from 'yup';
import {
  APPOINTMENT_SORT_KEYS,
  canEditAppointment,
} from '../../domain/appointments.js';
import { idField, instantField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson } from '../access/paging.js';
import { lockRecord } from '../access/records.js';
import { HttpError } from '../http/errors.js';
import appointmentCollection, {
  whereEndsAfter,
} from './appointmentCollection.js';

const filterSchema = object({
  from: instantField('From'),
  to: instantField('To'),
  assigneeId: idField('Assignee'),
  leadId: idField('Lead'),
  customerId: idField('Customer'),
  jobId: idField('Job'),
});

export const listAppointments = (context, query) => {
  const { from, to, assigneeId, leadId, customerId, jobId } = validateInput(
    filterSchema,
    query,
  );
  return listRecordPageAsJson(context, appointmentCollection, {
    query,
    sortKeys: APPOINTMENT_SORT_KEYS,
    isAscending: true,
    conditions: [
      from && whereEndsAfter(from),
      to && sql`t.start_at < ${to}`,
      assigneeId && sql`t.assignee_id = ${assigneeId}`,
      leadId && sql`t.lead_id = ${leadId}`,
      customerId && sql`t.customer_id = ${customerId}`,
      jobId && sql`t.job_id = ${jobId}`,
    ],
  });
};

export const assertCanEdit = ({ user }, appointment) => {
  if (!canEditAppointment(user, appointment)) {
    throw new HttpError(
      403,
      'owner_only',
      'Only an owner can change a colleague’s appointment.',
    );
  }
};

export const lockEditableAppointment = async (context, id) => {
  const appointment = await lockRecord(context, appointmentCollection, id);
  assertCanEdit(context, appointment);
  return appointment;
};
