// A job's material list, calculated on the device.
import { DEFAULT_COVERAGE } from '../../domain/materialCoverage';
import { buildBlankMaterialList } from '../../domain/materialLists';
import { listOrderItems } from '../../domain/materials';
import { useAccount } from './useAccount';
import { useCachedRecord, useRecord } from './useRecords';

export const useCoverage = () =>
  useCachedRecord('materialCoverages', useAccount().companyId) ??
  DEFAULT_COVERAGE;

/**
 * Returns `{ list, coverage, items }`. A list that the device lacks is almost always unedited, so the
 * blank one stands in; its version stops an edit from overwriting one that exists on the server.
 */
export const useMaterialList = job => {
  const list =
    useRecord('materialLists', job.id).record ?? buildBlankMaterialList(job.id);
  const companyCoverage = useCoverage();
  const coverage = list.mailedCoverage ?? companyCoverage;
  return {
    list,
    coverage,
    items: listOrderItems({ scope: job.scope, list, coverage }),
  };
};
