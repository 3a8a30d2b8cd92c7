// The customer's answer to a change order: a signature, in person or by link, or a decline.
import isEqual from 'lodash-es/isEqual.js';
import { object } from 'yup';
import {
  assertChangeFitsContract,
  describeChangeOrder,
  getCustomerStatus,
} from '../../domain/changeOrders.js';
import { idField } from '../../domain/fields.js';
import { formatMoney } from '../../domain/numbers.js';
import { declineReasonField } from '../../domain/quoteAcceptance.js';
import {
  SIGNATURE_CONSENT_TEXT,
  signatureSchema,
} from '../../domain/signatures.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { queueTask } from '../background/queue.js';
import { reconcileJob } from '../billing/reconcileJob.js';
import { updateRow } from '../database/rows.js';
import { createNotFoundError, HttpError } from '../http/errors.js';
import { notifyStaffAndOwners } from '../jobs/jobEvents.js';
import {
  createChangeOrder,
  parseContent,
  recordChangeOrderActivity,
} from './changeOrderEdits.js';
import {
  assertEditable,
  getChangeOrder,
  lockChangeOrder,
} from './changeOrderQueries.js';

const draftTargetSchema = object({ jobId: idField('Job') });
const declineSchema = object({ reason: declineReasonField });

const publishAnswer = async (context, job, changeOrder, details) => {
  const { id, status, closedAt } = changeOrder;
  await recordChangeOrderActivity(context, changeOrder, status, {
    details,
    at: closedAt,
  });
  await notifyStaffAndOwners(context, job, {
    title: `${describeChangeOrder(changeOrder)} ${status}`,
    path: `/change-orders/${id}`,
  });
};

const saveSignature = async (context, job, id, signature) => {
  await updateRow(context, 'change_orders', id, {
    status: 'signed',
    signature: { ...signature, consentText: SIGNATURE_CONSENT_TEXT },
    closedAt: signature.signedAt,
    declineReason: null,
  });
  const changeOrder = await getChangeOrder(context, id);
  await publishAnswer(context, job, changeOrder, [
    { label: 'Signed by', value: signature.signerName },
    { label: 'Amount', value: formatMoney(changeOrder.total) },
  ]);
  await reconcileJob(context, job.id);
  await queueTask(context, 'deliverSignedChangeOrder', { id });
  return changeOrder;
};

/**
 * `input.content` is what the device showed the signer. It replaces edits made since, and a
 * signature given before a withdrawal still counts, so a late sync loses nothing that was agreed.
 * A draft that never arrived is created on `input.jobId`.
 */
export const signInPerson = async (context, id, input) => {
  if (input.jobId) {
    const { jobId } = validateInput(draftTargetSchema, input);
    const draft = await createChangeOrder(context, jobId, {
      ...input.content,
      id,
      at: input.signedAt,
    });
    if (draft.jobId !== jobId) {
      throw createNotFoundError();
    }
  }
  const { job, changeOrder } = await lockChangeOrder(context, id);
  const signature = validateInput(signatureSchema, input);
  signature.signedAt = clampToPast(signature.signedAt, context.now);
  const content = input.content ?? changeOrder;
  const { status, lineItems, closedAt } = changeOrder;
  if (status === 'signed' && isEqual(content.lineItems, lineItems)) {
    return changeOrder;
  }
  const precedesWithdrawal =
    status === 'withdrawn' && signature.signedAt < closedAt;
  if (!precedesWithdrawal) {
    assertEditable(changeOrder);
  }
  const columns = await parseContent(context, job, content);
  await updateRow(context, 'change_orders', id, columns);
  return saveSignature(context, job, id, signature);
};

/** Runs `saveAnswer` only for the version that the customer's page showed. A repeated answer does nothing. */
const answerByLink = async (context, id, { version, status }, saveAnswer) => {
  const { job, changeOrder } = await lockChangeOrder(context, id);
  const isShownVersion = String(changeOrder.version) === version;
  if (isShownVersion && changeOrder.status === status) {
    return;
  }
  if (!isShownVersion || getCustomerStatus(job, changeOrder) !== 'sent') {
    throw new HttpError(
      409,
      'change_order_changed',
      'This change order was updated after you opened it, so your answer wasn’t saved. Please look it over again.',
    );
  }
  await saveAnswer(job, changeOrder);
};

export const signByLink = (context, id, input) =>
  answerByLink(
    context,
    id,
    { version: input.version, status: 'signed' },
    (job, changeOrder) => {
      assertChangeFitsContract(job, changeOrder);
      return saveSignature(context, job, id, {
        ...validateInput(signatureSchema, input),
        signedAt: context.now,
      });
    },
  );

export const declineByLink = (context, id, input) =>
  answerByLink(
    context,
    id,
    { version: input.version, status: 'declined' },
    async job => {
      const { reason } = validateInput(declineSchema, input);
      await updateRow(context, 'change_orders', id, {
        status: 'declined',
        closedAt: context.now,
        declineReason: reason,
      });
      await publishAnswer(
        context,
        job,
        await getChangeOrder(context, id),
        reason ? [{ label: 'Reason', value: reason }] : [],
      );
    },
  );
