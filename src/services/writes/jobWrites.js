// Outbox write types for jobs.
import { OPEN_APPOINTMENT_STATUSES } from '../../../domain/appointments';
import { calculateJobTotals, planCreditNotes } from '../../../domain/jobLedger';
import {
  buildCancellationChanges,
  buildStatusChanges,
  JOB_STATUS_LABELS,
  mergeCrewIds,
} from '../../../domain/jobs';

/** Mirrors createJobFromQuote. Insert the customer first. */
export const insertJobLocally = (draft, fields, at) => {
  const contact =
    draft.get('customers', fields.customerId) ??
    draft.get('leads', fields.leadId);
  const job = {
    ...buildStatusChanges('pending', null),
    customerName: contact?.name,
    customerPhone: contact?.phone,
    customerEmail: contact?.email,
    crewIds: [],
    notes: '',
    signedChanges: [],
    invoices: [],
    payments: [],
    heldEntries: [],
    createdAt: at,
    updatedAt: at,
    ...fields,
    id: fields.quoteId,
    isQueued: true,
  };
  draft.insert('jobs', { ...job, ...calculateJobTotals(job) });
  draft.insert('jobCosts', { id: job.id, items: [] });
};

export const markJobScheduledLocally = (draft, jobId) => {
  if (draft.get('jobs', jobId)?.status === 'pending') {
    draft.update('jobs', jobId, { status: 'scheduled' });
  }
};

/** Applies `buildChanges(job)`, then mirrors the server's credit notes and totals. */
export const reconcileJobLocally = (draft, jobId, buildChanges) =>
  draft.update('jobs', jobId, storedJob => {
    const job = { ...storedJob, ...buildChanges(storedJob) };
    const creditNotes = planCreditNotes(job).map((creditNote, index) => ({
      ...creditNote,
      id: `queued-${job.invoices.length + index}`,
      isQueued: true,
    }));
    job.invoices = [...job.invoices, ...creditNotes];
    return { ...job, ...calculateJobTotals(job) };
  });

const cancelJobLocally = (draft, { id, ...cancellation }, { at }) => {
  reconcileJobLocally(draft, id, () =>
    buildCancellationChanges(cancellation, at),
  );
  const upcomingAppointments = draft
    .list('appointments')
    .filter(
      ({ jobId, status, endAt }) =>
        jobId === id &&
        OPEN_APPOINTMENT_STATUSES.includes(status) &&
        endAt > at,
    );
  for (const appointment of upcomingAppointments) {
    draft.update('appointments', appointment.id, { status: 'cancelled' });
  }
};

const correctAddressLocally = (draft, { id, address }) => {
  draft.update('jobs', id, { address });
  const staleAppointments = draft
    .list('appointments')
    .filter(
      appointment =>
        appointment.jobId === id && appointment.address !== address,
    );
  for (const appointment of staleAppointments) {
    draft.update('appointments', appointment.id, {
      address,
      lat: null,
      lng: null,
    });
  }
};

export const describeJob = (jobId, records) => {
  const customerName = records.jobs?.[jobId]?.customerName;
  return customerName ? `${customerName}’s job` : 'a job';
};

const getLinkPath = ({ id }) => `/jobs/${id}`;

export const jobWrites = {
  'job.update': {
    getLinkPath,
    describe: ({ id }, records) => `Crew for ${describeJob(id, records)}`,
    isHandOver: ({ changes }) => 'crewIds' in changes,
    buildRequest: ({ id, changes, previousCrewIds }) => ({
      method: 'PATCH',
      url: `/jobs/${id}`,
      data: { ...changes, previousCrewIds },
    }),
    applyLocally: (draft, { id, changes, previousCrewIds }) =>
      draft.update('jobs', id, job =>
        changes.crewIds
          ? {
              ...changes,
              crewIds: mergeCrewIds(job, { ...changes, previousCrewIds }),
            }
          : changes,
      ),
  },

  'job.correctAddress': {
    getLinkPath,
    describe: ({ id, address }, records) =>
      `Address of ${describeJob(id, records)}: ${address}`,
    buildRequest: ({ id, address }) => ({
      method: 'POST',
      url: `/jobs/${id}/address`,
      data: { address },
    }),
    applyLocally: correctAddressLocally,
  },

  'job.changeStatus': {
    getLinkPath,
    describe: ({ id, status }, records) =>
      `${JOB_STATUS_LABELS[status]}: ${describeJob(id, records)}`,
    buildRequest: ({ id, status, at, completedAt }) => ({
      method: 'POST',
      url: `/jobs/${id}/status`,
      data: { status, at, completedAt },
    }),
    applyLocally: (draft, { id, status, at, completedAt }) =>
      draft.update('jobs', id, job =>
        job.status === 'cancelled'
          ? {}
          : buildStatusChanges(status, at, completedAt),
      ),
  },

  'job.cancel': {
    getLinkPath,
    describe: ({ id }, records) => `Cancel ${describeJob(id, records)}`,
    buildRequest: ({ id, reason, charge }) => ({
      method: 'POST',
      url: `/jobs/${id}/cancel`,
      data: { reason, charge },
    }),
    applyLocally: cancelJobLocally,
  },

  'job.reopen': {
    getLinkPath,
    describe: ({ id }, records) => `Reopen ${describeJob(id, records)}`,
    buildRequest: ({ id }) => ({
      method: 'POST',
      url: `/jobs/${id}/reopen`,
      data: {},
    }),
    applyLocally: (draft, { id }) =>
      reconcileJobLocally(draft, id, () => buildStatusChanges('pending', null)),
  },
};
