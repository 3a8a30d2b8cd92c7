// Reads and changes the company's coverage figures.
import {
  coverageSchema,
  DEFAULT_COVERAGE,
} from '../../domain/materialCoverage.js';
import { validatePatch } from '../../domain/validation.js';
import { findRecord } from '../access/records.js';
import { acquireLock, insertRow, updateRow } from '../database/rows.js';
import coverageCollection from './coverageCollection.js';

const findCoverage = context =>
  findRecord(context, coverageCollection, context.company.id);

export const getCoverage = async context =>
  (await findCoverage(context)) ?? {
    id: context.company.id,
    ...DEFAULT_COVERAGE,
  };

export const updateCoverage = async (context, input) => {
  const { db, company } = context;
  await acquireLock(db, `coverage:${company.id}`);
  if (!(await findCoverage(context))) {
    await insertRow(db, coverageCollection.table, {
      ...DEFAULT_COVERAGE,
      companyId: company.id,
    });
  }
  const coverage = await getCoverage(context);
  const changes = validatePatch(coverageSchema, coverage, input);
  await updateRow(context, coverageCollection.table, company.id, changes);
  return { ...coverage, ...changes };
};
