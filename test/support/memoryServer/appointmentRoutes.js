// In-memory routes for appointments.
import {
  appointmentSchema,
  appointmentStatusSchema,
  findOverlaps,
  needsOverlapCheck,
} from '../../../domain/appointments.js';
import { validateInput, validatePatch } from '../../../domain/validation.js';
import { assertVersion, HttpError } from '../../../server/http/errors.js';
import { advanceLead } from './leadRoutes.js';

const saveAppointment = ({ store, user, body }, stored, changes) => {
  const appointment = { ...stored, ...changes, version: stored.version + 1 };
  const overlaps = findOverlaps(store.list(user, 'appointments'), [
    appointment,
  ]);
  if (
    needsOverlapCheck(changes) &&
    overlaps.length > 0 &&
    !body.confirmOverlap
  ) {
    throw new HttpError(
      409,
      'overlap',
      `That overlaps the visit with ${overlaps[0].contactName}.`,
    );
  }
  return store.save('appointments', appointment);
};

export const appointmentRoutes = {
  'POST /appointments': context => {
    const { store, user, body } = context;
    const fields = validateInput(appointmentSchema, body);
    const leadId = fields.jobId
      ? store.get(user, 'jobs', fields.jobId).leadId
      : fields.leadId;
    const { name, address, phone, email } = leadId
      ? store.get(user, 'leads', leadId)
      : store.get(user, 'customers', fields.customerId);
    const appointment = saveAppointment(
      context,
      {
        id: body.id,
        status: 'scheduled',
        version: 0,
        contactName: name,
        address,
        phone,
        email,
        canMessage: true,
      },
      fields,
    );
    advanceLead(context, leadId, 'scheduled');
    return appointment;
  },

  'PATCH /appointments/:id': (context, appointment) => {
    assertVersion(appointment, context.body.version);
    return saveAppointment(
      context,
      appointment,
      validatePatch(appointmentSchema, appointment, context.body),
    );
  },

  'POST /appointments/:id/status': ({ store, body }, { id }) =>
    store.save('appointments', {
      id,
      status: validateInput(appointmentStatusSchema, body).status,
    }),
};
