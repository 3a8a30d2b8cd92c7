// Derives on the device the fields that the server adds to an appointment.
import pick from 'lodash-es/pick.js';

const toContactFields = contact =>
  contact && {
    contactName: contact.name,
    ...pick(contact, ['phone', 'email', 'address', 'lat', 'lng']),
  };

/** `getRecord(collectionName, id)` reads the device's records. Returns undefined when the parent is not among them. */
export const findLocalContact = (getRecord, { jobId, leadId, customerId }) => {
  if (jobId) {
    const job = getRecord('jobs', jobId);
    return (
      job && {
        ...pick(getRecord('leads', job.leadId), ['lat', 'lng']),
        ...pick(job, ['leadId', 'customerId', 'address']),
        contactName: job.customerName,
        phone: job.customerPhone,
        email: job.customerEmail,
      }
    );
  }
  if (leadId) {
    const lead = getRecord('leads', leadId);
    return lead && { ...toContactFields(lead), customerId: lead.customerId };
  }
  return toContactFields(getRecord('customers', customerId));
};

export const insertAppointmentLocally = (draft, fields) =>
  draft.insert('appointments', {
    contactName: '',
    address: '',
    ...fields,
    ...findLocalContact(draft.get, fields),
    status: 'scheduled',
    version: 1,
    canMessage: true,
    canOpenLead: Boolean(fields.leadId),
    canOpenJob: Boolean(fields.jobId),
  });
