// Derives a thread that the device does not hold from the lead, job or customer that it does.
import pick from 'lodash-es/pick.js';
import { buildEmptyThread } from '../../domain/messages';

const CONTACT_FIELDS = ['name', 'phone', 'email', 'address'];

/** `source` has the `get(name, id)` and `list(name)` of an outbox draft. Returns null for an unknown contact. */
export const deriveThread = (source, threadId) => {
  const lead = source.get('leads', threadId);
  // Crew see a job and its customer, but not always its lead.
  const job = source.list('jobs').find(({ leadId }) => leadId === threadId);
  const project = lead ?? job;
  const customerId = project ? project.customerId : threadId;
  const contact = lead ?? source.get('customers', customerId);
  return contact
    ? buildEmptyThread({
        ...pick(contact, CONTACT_FIELDS),
        leadId: project ? threadId : null,
        customerId,
      })
    : null;
};

/** Looks in `records`, the state of the record store. */
export const findLocalThread = (records, threadId) =>
  records.threads?.[threadId] ??
  deriveThread(
    {
      get: (name, id) => records[name]?.[id],
      list: name => Object.values(records[name] ?? {}),
    },
    threadId,
  );
