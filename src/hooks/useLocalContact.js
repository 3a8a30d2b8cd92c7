// The contact details of a job, lead or customer, fetched when the device does not hold it.
import { findLocalContact } from '../services/localAppointments';
import { useCachedRecord, useRecord } from './useRecords';

/** Returns `{ contact, job, lead }`. `contact` is undefined until its record is available. */
export const useLocalContact = parentIds => {
  const records = {
    jobs: useRecord('jobs', parentIds.jobId).record,
    leads: useRecord('leads', parentIds.leadId).record,
    customers: useRecord('customers', parentIds.customerId).record,
  };
  return {
    contact: findLocalContact(name => records[name], parentIds),
    job: records.jobs,
    lead: records.leads,
  };
};

/** Returns the contact fields of an appointment whose lead or customer has an unsent edit, and otherwise null. */
export const useUnsentContactEdits = appointment => {
  const { jobId, leadId, customerId, address } = appointment;
  const parent = useCachedRecord(
    leadId ? 'leads' : 'customers',
    leadId ?? customerId,
  );
  if (jobId || !parent?.syncState) {
    return null;
  }
  const { lat, lng, ...contact } = findLocalContact(() => parent, appointment);
  // The server clears the pin when the address changes.
  return address && contact.address !== address
    ? { ...contact, lat: null, lng: null }
    : contact;
};
