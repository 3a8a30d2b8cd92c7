// Booking and editing one appointment.
import { object } from 'yup';
import {
  appointmentSchema,
  needsOverlapCheck,
} from '../../domain/appointments.js';
import { versionField } from '../../domain/fields.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import { createRecordOnce, getRecord } from '../access/records.js';
import { insertRow, lockRow, updateRow } from '../database/rows.js';
import { assertVersion } from '../http/errors.js';
import { markJobScheduled } from '../jobs/jobProgress.js';
import { advanceLead } from '../leads/leadProgress.js';
import { getActiveUser } from '../team/userQueries.js';
import appointmentCollection from './appointmentCollection.js';
import { publishBooking, publishEdit } from './appointmentEvents.js';
import { lockParent } from './appointmentParents.js';
import { lockEditableAppointment } from './appointmentQueries.js';
import { applyStatusCommand } from './appointmentStatus.js';
import { assertNoOverlap } from './overlapCheck.js';

const PARENT_KEYS = ['leadId', 'customerId', 'jobId'];
const versionSchema = object({ version: versionField() });

export const createAppointment = (context, input) =>
  createRecordOnce(context, appointmentCollection, input, async id => {
    const { leadId, customerId, jobId, ...fields } = validateInput(
      appointmentSchema,
      input,
    );
    const parent = await lockParent(context, { leadId, customerId, jobId });
    const assignee = await getActiveUser(
      context,
      fields.assigneeId,
      'assigneeId',
    );
    await assertNoOverlap(context, [fields], input);
    const row = await insertRow(context.db, 'appointments', {
      ...fields,
      ...parent,
      id,
      companyId: context.company.id,
      createdAt: context.now,
    });
    await publishBooking(context, row, assignee);
    if (parent.leadId) {
      await advanceLead(context, leadId, 'scheduled');
    }
    if (jobId && fields.type === 'install') {
      await markJobScheduled(context, jobId);
    }
    return getRecord(context, appointmentCollection, id);
  });

const assertParentUnchanged = changes => {
  const changedKey = PARENT_KEYS.find(key => key in changes);
  if (changedKey) {
    throw new InputError({
      [changedKey]:
        'An appointment can’t move to another customer. Cancel it and book a new one.',
    });
  }
};

// A client that sends back the whole record must not undo a status set since it read that record.
const hasStatusCommand = ({ status, statusChangedAt }, appointment) =>
  status !== undefined &&
  [undefined, appointment.statusChangedAt].includes(statusChangedAt);

// A new type can schedule the job, and jobs are locked before their appointments.
const lockJobOfAppointment = async (context, id) => {
  const { jobId } = await getRecord(context, appointmentCollection, id);
  if (jobId) {
    await lockRow(context, 'jobs', jobId);
  }
};

export const updateAppointment = async (context, id, input) => {
  if (input.type) {
    await lockJobOfAppointment(context, id);
  }
  const appointment = await lockEditableAppointment(context, id);
  assertVersion(appointment, validateInput(versionSchema, input).version);
  const changes = validatePatch(appointmentSchema, appointment, input);
  assertParentUnchanged(changes);
  const edited = { ...appointment, ...changes };
  if (changes.assigneeId) {
    await getActiveUser(context, changes.assigneeId, 'assigneeId');
  }
  if (appointment.jobId && changes.type === 'install') {
    await markJobScheduled(context, appointment.jobId);
  }
  if (needsOverlapCheck(changes)) {
    await assertNoOverlap(context, [edited], input);
  }
  await updateRow(context, 'appointments', appointment.id, {
    ...changes,
    version: appointment.version + 1,
  });
  await publishEdit(context, appointment, changes);
  if (hasStatusCommand(input, appointment)) {
    await applyStatusCommand(context, edited, input);
  }
  return getRecord(context, appointmentCollection, id);
};
