// Reading and locking change orders.
import sql from 'sql-template-tag';
import { object } from 'yup';
import {
  CHANGE_ORDER_SORT_KEYS,
  isChangeOrderEditable,
} from '../../domain/changeOrders.js';
import { idField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson } from '../access/paging.js';
import { getRecord } from '../access/records.js';
import { HttpError } from '../http/errors.js';
import { lockLeadAndJob } from '../jobs/jobQueries.js';
import changeOrderCollection from './changeOrderCollection.js';

const filterSchema = object({ jobId: idField('Job') });

export const getChangeOrder = (context, id) =>
  getRecord(context, changeOrderCollection, id);

/** Resolves to `{ job, changeOrder }`. The job's lock covers its change orders. */
export const lockChangeOrder = async (context, id) => {
  const { jobId } = await getChangeOrder(context, id);
  const job = await lockLeadAndJob(context, jobId);
  return { job, changeOrder: await getChangeOrder(context, id) };
};

export const assertEditable = changeOrder => {
  if (!isChangeOrderEditable(changeOrder)) {
    throw new HttpError(
      409,
      'change_order_closed',
      `${changeOrder.number} was already ${changeOrder.status}. Make a new change order.`,
    );
  }
};

export const findSignedFileId = async ({ db, company }, id) => {
  const { signedFileId } = await db.queryRow(
    sql`SELECT signed_file_id FROM change_orders WHERE company_id = ${company.id} AND id = ${id}`,
  );
  return signedFileId;
};

export const countChangeOrders = async ({ db, company }, jobId) => {
  const { count } = await db.queryRow(
    sql`SELECT count(*)::integer FROM change_orders WHERE company_id = ${company.id} AND job_id = ${jobId}`,
  );
  return count;
};

export const listChangeOrders = (context, query) => {
  const { jobId } = validateInput(filterSchema, query);
  return listRecordPageAsJson(context, changeOrderCollection, {
    query,
    sortKeys: CHANGE_ORDER_SORT_KEYS,
    conditions: [jobId && sql`t.job_id = ${jobId}`],
  });
};
