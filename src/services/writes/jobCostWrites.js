// Outbox write types for a job's costs.
import { removeEntry, upsertEntry } from '../../../domain/entryLists';
import { formatMoney } from '../../../domain/numbers';
import { describeJob } from './jobWrites';

const COST_WRITE = {
  getLinkPath: ({ jobId }) => `/jobs/${jobId}/costs`,
  listDependencyIds: ({ jobId }) => [jobId],
};

export const jobCostWrites = {
  'jobCost.save': {
    ...COST_WRITE,
    describe: ({ jobId, amount }, records) =>
      `Cost of ${formatMoney(amount)} on ${describeJob(jobId, records)}`,
    buildRequest: ({ jobId, ...cost }) => ({
      method: 'POST',
      url: `/job-costs/${jobId}/items`,
      data: cost,
    }),
    applyLocally: (draft, { jobId, ...cost }) =>
      draft.update('jobCosts', jobId, ({ items }) => ({
        items: upsertEntry(items, cost),
      })),
  },

  'jobCost.remove': {
    ...COST_WRITE,
    describe: ({ jobId }, records) =>
      `Remove a cost from ${describeJob(jobId, records)}`,
    buildRequest: ({ id, jobId }) => ({
      method: 'DELETE',
      url: `/job-costs/${jobId}/items/${id}`,
    }),
    applyLocally: (draft, { id, jobId }) =>
      draft.update('jobCosts', jobId, ({ items }) => ({
        items: removeEntry(items, id),
      })),
  },
};
