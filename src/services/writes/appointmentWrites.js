// Outbox write types for appointments. An install's appointments are created and
// moved by the install's writes, so their own payloads carry `installId` as a dependency.
import { APPOINTMENT_STATUS_LABELS } from '../../../domain/appointments';
import { insertAppointmentLocally } from '../localAppointments';
import { installWrites } from './installWrites';
import { markJobScheduledLocally } from './jobWrites';
import { advanceLeadLocally } from './leadWrites';

const describeAppointment = (id, records) => {
  const contactName = records.appointments?.[id]?.contactName;
  return contactName ? `appointment with ${contactName}` : 'appointment';
};

const APPOINTMENT_WRITE = {
  getLinkPath: ({ id }) => `/appointments/${id}`,
  listDependencyIds: ({ installId }) => [installId],
};

export const appointmentWrites = {
  'appointment.create': {
    ...APPOINTMENT_WRITE,
    isCreate: true,
    describe: ({ id }, records) => `New ${describeAppointment(id, records)}`,
    listDependencyIds: ({ leadId, customerId, jobId }) => [
      leadId,
      customerId,
      jobId,
    ],
    buildRequest: data => ({ method: 'POST', url: '/appointments', data }),
    applyLocally: (draft, { confirmOverlap, ...fields }, { at }) => {
      insertAppointmentLocally(draft, fields);
      advanceLeadLocally(draft, fields.leadId, 'scheduled', at);
      if (fields.type === 'install') {
        markJobScheduledLocally(draft, fields.jobId);
      }
    },
  },

  'appointment.update': {
    ...APPOINTMENT_WRITE,
    describe: ({ id }, records) =>
      `Changes to the ${describeAppointment(id, records)}`,
    buildRequest: ({ id, version, changes, confirmOverlap }) => ({
      method: 'PATCH',
      url: `/appointments/${id}`,
      data: { ...changes, version, confirmOverlap },
    }),
    applyLocally: (draft, { id, version, changes }) =>
      draft.update('appointments', id, { ...changes, version: version + 1 }),
  },

  'appointment.changeStatus': {
    ...APPOINTMENT_WRITE,
    describe: ({ id, status }, records) =>
      `${APPOINTMENT_STATUS_LABELS[status]}: ${describeAppointment(id, records)}`,
    buildRequest: ({ id, status, previousStatus, at, confirmOverlap }) => ({
      method: 'POST',
      url: `/appointments/${id}/status`,
      data: { status, previousStatus, at, confirmOverlap },
    }),
    applyLocally: (draft, { id, status }) =>
      draft.update('appointments', id, { status }),
  },

  'appointment.placePin': {
    ...APPOINTMENT_WRITE,
    describe: ({ id }, records) =>
      `Map pin for the ${describeAppointment(id, records)}`,
    buildRequest: ({ id, pin }) => ({
      method: 'POST',
      url: `/appointments/${id}/pin`,
      data: pin,
    }),
    applyLocally: (draft, { id, pin }) => draft.update('appointments', id, pin),
  },

  ...installWrites,
};
