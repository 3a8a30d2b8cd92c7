// Reads and edits a job's material list. Each `job` comes from getJob or lockJob, which check access.
import { object } from 'yup';
import { versionField } from '../../domain/fields.js';
import {
  buildBlankMaterialList,
  materialListSchema,
} from '../../domain/materialLists.js';
import { listOrderItems } from '../../domain/materials.js';
import { validateInput, validatePatch } from '../../domain/validation.js';
import { findRecord } from '../access/records.js';
import { insertRow, lockRow, updateRow } from '../database/rows.js';
import { assertVersion } from '../http/errors.js';
import { lockJob } from '../jobs/jobQueries.js';
import { getCoverage } from './coverage.js';
import materialListCollection from './materialListCollection.js';

const versionSchema = object({ version: versionField() });

/** Resolves to the stored list with the roof's `squares` and the `items` to order. */
export const getMaterialList = async (context, { id, scope }) => {
  const list =
    (await findRecord(context, materialListCollection, id)) ??
    buildBlankMaterialList(id);
  const coverage = list.mailedCoverage ?? (await getCoverage(context));
  return {
    ...list,
    squares: scope.squares,
    items: listOrderItems({ scope, list, coverage }),
  };
};

/** `job` must be locked. */
export const saveMaterialList = async (context, job, changes) => {
  const columns = { ...changes, updatedAt: context.now };
  if (await lockRow(context, 'material_lists', job.id)) {
    await updateRow(context, 'material_lists', job.id, columns);
  } else {
    await insertRow(context.db, 'material_lists', {
      ...buildBlankMaterialList(job.id),
      ...columns,
      companyId: context.company.id,
    });
  }
  return getMaterialList(context, job);
};

export const updateMaterialList = async (context, jobId, input) => {
  const job = await lockJob(context, jobId);
  const list = await getMaterialList(context, job);
  assertVersion(list, validateInput(versionSchema, input).version);
  return saveMaterialList(context, job, {
    ...validatePatch(materialListSchema, list, input),
    version: list.version + 1,
  });
};
