// One record per job, with the job's id. Removing a cost updates that record, so the change
// feed never reports a removal to members.
import sql from 'sql-template-tag';
import { whereOwner } from '../access/visibility.js';
import { JOB_WORKING_SET, selectJobEntries } from '../jobs/jobCollection.js';

export default {
  name: 'jobCosts',
  table: 'jobs',
  fields: ['id'],
  computeFields: () => ({
    items: selectJobEntries(
      'job_costs',
      sql`'id', id, 'category', category, 'description', description, 'amount', amount::text`,
    ),
  }),
  whereVisible: whereOwner,
  defineWorkingSet: () => JOB_WORKING_SET,
};
