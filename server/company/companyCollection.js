import sql from 'sql-template-tag';
import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'companies',
  table: 'companies',
  fields: [
    'id',
    'name',
    'timeZone',
    'phone',
    'address',
    'licenseNumber',
    'logoFileId',
    'pricePerSquareDefault',
    'wasteDefaultPct',
    'taxPct',
    'defaultAssigneeId',
    'isChecklistDismissed',
    'createdAt',
  ],
  computeFields: () => ({ hasIntakeKey: sql`t.intake_key_hash IS NOT NULL` }),
  whereVisible: () => ALL_ROWS,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
