// Outbox write types for material lists. A list has its job's id.
import { buildBlankMaterialList } from '../../../domain/materialLists';
import { describeJob } from './jobWrites';

/** Keeps a failed list edit from holding up the job's own writes, which are ordered by the job's id. */
export const getMaterialWriteId = jobId => `materials:${jobId}`;

export const materialWrites = {
  'materialList.update': {
    describe: ({ jobId }, records) =>
      `Materials for ${describeJob(jobId, records)}`,
    getLinkPath: ({ jobId }) => `/jobs/${jobId}/materials`,
    listDependencyIds: ({ jobId }) => [jobId],
    buildRequest: ({ jobId, version, changes }) => ({
      method: 'PATCH',
      url: `/jobs/${jobId}/materials`,
      data: { ...changes, version },
    }),
    applyLocally: (draft, { jobId, version, changes }) => {
      draft.insert('materialLists', buildBlankMaterialList(jobId));
      draft.update('materialLists', jobId, {
        ...changes,
        version: version + 1,
      });
    },
  },
};
