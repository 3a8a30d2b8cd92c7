// Sends a change order to the customer for signing, and its signed copy afterwards.
import {
  assertChangeFitsContract,
  describeChangeOrder,
} from '../../domain/changeOrders.js';
import { runInTransaction } from '../database/database.js';
import { updateRow } from '../database/rows.js';
import { saveFile } from '../files/fileStore.js';
import { assertNotCancelled, getJob } from '../jobs/jobQueries.js';
import { postOutboundMessage } from '../messages/outboundMessages.js';
import { recordChangeOrderActivity } from './changeOrderEdits.js';
import { renderChangeOrderPdf } from './changeOrderPdf.js';
import {
  assertEditable,
  findSignedFileId,
  getChangeOrder,
  lockChangeOrder,
} from './changeOrderQueries.js';

const buildChangeOrderMessage = ({ company }, job, changeOrder) => {
  const label = describeChangeOrder(changeOrder);
  return {
    leadId: job.leadId,
    subject: `${label} from ${company.name}`,
    attachment: {
      kind: 'changeOrder',
      id: changeOrder.id,
      jobId: job.id,
      label,
      amount: changeOrder.total,
      pagePath: `/change-orders/${changeOrder.id}`,
    },
  };
};

/** Resolves to `{ message, url, isMailed }`. */
export const sendChangeOrder = async (context, id) => {
  const { job, changeOrder } = await lockChangeOrder(context, id);
  assertEditable(changeOrder);
  assertNotCancelled(job);
  assertChangeFitsContract(job, changeOrder);
  await updateRow(context, 'change_orders', id, {
    status: 'sent',
    sentAt: context.now,
    closedAt: null,
    declineReason: null,
  });
  await recordChangeOrderActivity(context, changeOrder, 'sent');
  return postOutboundMessage(context, {
    ...buildChangeOrderMessage(context, job, changeOrder),
    body: `Please review and sign this change to your job: ${changeOrder.title}`,
  });
};

/** Stores the signed PDF and sends it, once. Rendering is slow, so it precedes the transaction. */
export const deliverSignedChangeOrder = async (taskContext, { id }) => {
  if (taskContext.company.deletionRequestedAt) {
    return;
  }
  const changeOrder = await getChangeOrder(taskContext, id);
  const content = await renderChangeOrderPdf(
    taskContext,
    await getJob(taskContext, changeOrder.jobId),
    changeOrder,
  );
  await runInTransaction(taskContext, async context => {
    const { job } = await lockChangeOrder(context, id);
    if (await findSignedFileId(context, id)) {
      return;
    }
    const fileId = await saveFile(context, {
      contentType: 'application/pdf',
      content,
    });
    await updateRow(context, 'change_orders', id, { signedFileId: fileId });
    await postOutboundMessage(context, {
      ...buildChangeOrderMessage(context, job, changeOrder),
      subject: `Your signed copy of ${changeOrder.number} from ${context.company.name}`,
      body: `Thank you. Here is your signed copy of change order ${changeOrder.number}.`,
      mailAttachments: [{ filename: `${changeOrder.number}.pdf`, fileId }],
    });
  });
};
