// One record at most, with the company's id.
import { DEFAULT_COVERAGE } from '../../domain/materialCoverage.js';
import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'materialCoverages',
  table: 'material_coverages',
  fields: ['id', ...Object.keys(DEFAULT_COVERAGE)],
  whereVisible: () => ALL_ROWS,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
