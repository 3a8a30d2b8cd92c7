// The contact details of a job, lead or customer, fetched when the device does not hold it.
import { findLocalContact } from '../services/localContacts';
import { useRecord } from './useRecords';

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
