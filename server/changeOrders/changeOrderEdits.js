// Drafting, editing and withdrawing change orders.
import { object } from 'yup';
import {
  assertChangeFitsContract,
  buildEditedState,
  changeOrderSchema,
  describeChangeOrder,
  MAX_CHANGE_ORDER_COUNT,
  priceChangeOrder,
} from '../../domain/changeOrders.js';
import { instantField, versionField } from '../../domain/fields.js';
import { clampToPast } from '../../domain/time.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { createRecordOnce } from '../access/records.js';
import { allocateDocumentNumber } from '../database/documentNumbers.js';
import { insertRows, updateRow } from '../database/rows.js';
import { assertVersion } from '../http/errors.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { lockLeadAndJob } from '../jobs/jobQueries.js';
import { filterPhotoIds } from '../photos/photoStore.js';
import changeOrderCollection from './changeOrderCollection.js';
import {
  assertEditable,
  countChangeOrders,
  getChangeOrder,
  lockChangeOrder,
} from './changeOrderQueries.js';

const draftTimeSchema = object({ at: instantField('Time') });
const versionSchema = object({ version: versionField() });

/** Resolves to the validated and priced columns for `input`. */
export const parseContent = async (context, job, input) => {
  const content = validateInput(changeOrderSchema, input);
  const price = priceChangeOrder(content.lineItems, job.scope.taxPct);
  assertChangeFitsContract(job, price);
  const photoIds = await filterPhotoIds(context, content.photoIds, job);
  return { ...content, ...price, photoIds };
};

export const recordChangeOrderActivity = (
  context,
  changeOrder,
  event,
  options,
) =>
  recordJobActivity(context, changeOrder.jobId, {
    kind: `change_order_${event}`,
    summary: `${describeChangeOrder(changeOrder)} ${event}: ${changeOrder.title}`,
    ...options,
  });

export const createChangeOrder = (context, jobId, input) =>
  createRecordOnce(context, changeOrderCollection, input, async id => {
    const { db, company, user, now } = context;
    const job = await lockLeadAndJob(context, jobId);
    if ((await countChangeOrders(context, job.id)) >= MAX_CHANGE_ORDER_COUNT) {
      throw new InputError({
        title: `A job can have up to ${MAX_CHANGE_ORDER_COUNT} change orders.`,
      });
    }
    await insertRows(db, 'change_orders', [
      {
        ...(await parseContent(context, job, input)),
        id,
        companyId: company.id,
        jobId: job.id,
        number: await allocateDocumentNumber(context, 'CO'),
        createdById: user.id,
        createdAt: now,
      },
    ]);
    const changeOrder = await getChangeOrder(context, id);
    await recordChangeOrderActivity(context, changeOrder, 'drafted', {
      at: clampToPast(validateInput(draftTimeSchema, input).at, now),
    });
    return changeOrder;
  });

export const updateChangeOrder = async (context, id, input) => {
  const { job, changeOrder } = await lockChangeOrder(context, id);
  const { version } = validateInput(versionSchema, input);
  assertEditable(changeOrder);
  assertVersion(changeOrder, version);
  await updateRow(context, 'change_orders', id, {
    ...(await parseContent(context, job, { ...changeOrder, ...input })),
    ...buildEditedState(version),
  });
  return getChangeOrder(context, id);
};

export const withdrawChangeOrder = async (context, id) => {
  const { changeOrder } = await lockChangeOrder(context, id);
  if (changeOrder.status !== 'withdrawn') {
    assertEditable(changeOrder);
    await updateRow(context, 'change_orders', id, {
      status: 'withdrawn',
      closedAt: context.now,
    });
    await recordChangeOrderActivity(context, changeOrder, 'withdrawn');
  }
  return getChangeOrder(context, id);
};
