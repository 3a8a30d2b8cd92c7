// Derives on the device the contact fields that the server copies onto an appointment.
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
