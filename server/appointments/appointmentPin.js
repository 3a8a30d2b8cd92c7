// A pin is stored on the lead or customer, so every appointment at that site gets it.
import { number, object } from 'yup';
import { validateInput } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import appointmentCollection from './appointmentCollection.js';
import { assertCanEdit } from './appointmentQueries.js';

const coordinateField = (label, limit) => {
  const message = `${label} must be a number from -${limit} to ${limit}.`;
  return number()
    .strict()
    .typeError(message)
    .required(message)
    .min(-limit, message)
    .max(limit, message);
};

const pinSchema = object({
  lat: coordinateField('Latitude', 90),
  lng: coordinateField('Longitude', 180),
});

export const placeAppointmentPin = async (context, id, input) => {
  const appointment = await getRecord(context, appointmentCollection, id);
  assertCanEdit(context, appointment);
  const pin = validateInput(pinSchema, input);
  if (appointment.leadId) {
    await updateRow(context, 'leads', appointment.leadId, pin);
  } else {
    await updateRow(context, 'customers', appointment.customerId, pin);
  }
  return { ...appointment, ...pin };
};
