// A job's statuses, input rules and list filters.
import Big from 'big.js';
import difference from 'lodash-es/difference.js';
import union from 'lodash-es/union.js';
import { array, object } from 'yup';
import {
  enumField,
  idField,
  instantField,
  moneyField,
  textField,
} from './fields.js';
import { calculateSignedTotal } from './jobLedger.js';
import { TEXT_LIMITS } from './leads.js';
import { formatMoney } from './numbers.js';
import { buildSearchText, parseSearchTerms } from './search.js';
import { InputError } from './validation.js';

export const JOB_STATUS_LABELS = {
  pending: 'Pending',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  on_hold: 'On hold',
  cancelled: 'Cancelled',
};
export const JOB_STATUSES = Object.keys(JOB_STATUS_LABELS);
/** Cancelling and reopening change the contract total, so they are separate commands. */
export const SELECTABLE_JOB_STATUSES = JOB_STATUSES.filter(
  status => status !== 'cancelled',
);
export const OPEN_JOB_STATUSES = SELECTABLE_JOB_STATUSES.filter(
  status => status !== 'completed',
);
const MAX_CREW_SIZE = 50;

/** Sort keys of the job list, all descending. */
export const JOB_SORT_KEYS = ['createdAt', 'id'];

export const jobSchema = object({
  crewIds: array(idField('Crew member', { required: true }))
    .typeError('Crew must be a list.')
    .nonNullable('Crew must be a list.')
    .max(MAX_CREW_SIZE, `A crew can have up to ${MAX_CREW_SIZE} people.`)
    .default([]),
  notes: textField('Notes', { maxLength: 5000, defaultValue: '' }),
});

export const jobAddressSchema = object({
  address: textField('Address', {
    required: true,
    maxLength: TEXT_LIMITS.address,
  }),
});

export const crewBaselineSchema = object({
  previousCrewIds: jobSchema.fields.crewIds,
});

/** Applies to the job's crew only what was added and removed since `previousCrewIds`, so concurrent edits merge. */
export const mergeCrewIds = (job, { crewIds, previousCrewIds = job.crewIds }) =>
  union(
    difference(job.crewIds, difference(previousCrewIds, crewIds)),
    difference(crewIds, previousCrewIds),
  );

export const jobStatusSchema = object({
  status: enumField('Status', SELECTABLE_JOB_STATUSES, { required: true }),
  at: instantField('Time'),
  completedAt: instantField('Completion time'),
});

export const reasonSchema = object({
  reason: textField('Reason', { required: true, maxLength: 300 }),
});

export const jobCancellationSchema = reasonSchema.shape({
  charge: moneyField('Amount to keep', { defaultValue: '0.00' }),
});

export const isJobSettled = job =>
  !OPEN_JOB_STATUSES.includes(job.status) && new Big(job.balance).eq(0);

/** Undo passes the original `completedAt`, because the warranty runs from it. */
export const buildStatusChanges = (status, at, completedAt) => ({
  status,
  statusChangedAt: at,
  completedAt: status === 'completed' ? (completedAt ?? at) : null,
  cancelReason: null,
  cancellationCharge: null,
});

export const buildCancellationChanges = ({ reason, charge }, at) => ({
  ...buildStatusChanges('cancelled', at),
  cancelReason: reason,
  cancellationCharge: charge,
});

export const assertCancellationCharge = (job, { charge }) => {
  const signedTotal = calculateSignedTotal(job);
  if (new Big(charge).gt(signedTotal)) {
    throw new InputError({
      charge: `That’s more than the ${formatMoney(signedTotal)} contract.`,
    });
  }
};

/** Without a `status` filter the list holds open jobs, and a search covers every status. */
export const resolveJobStatusFilter = ({ status, q }) =>
  status ?? (q?.trim() ? 'all' : 'open');

export const buildSiteSearchText = ({ address, scope }) =>
  buildSearchText({ name: scope.quoteNumber, address });

const matchesJobSearch = (job, terms) => {
  const searchText =
    buildSearchText({
      name: job.customerName,
      phone: job.customerPhone,
      email: job.customerEmail,
    }) + buildSiteSearchText(job);
  return terms.every(term => searchText.includes(term));
};

export const createJobPredicate = ({ status, q }) => {
  const statusFilter = resolveJobStatusFilter({ status, q });
  const statuses = { all: JOB_STATUSES, open: OPEN_JOB_STATUSES }[
    statusFilter
  ] ?? [statusFilter];
  const terms = parseSearchTerms(q ?? '');
  return job =>
    statuses.includes(job.status) &&
    (terms.length === 0 || matchesJobSearch(job, terms));
};
