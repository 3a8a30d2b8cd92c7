// Holds a previous crew member's payment or signed change order on the job, and carries out the staff's decision.
import { object } from 'yup';
import {
  changeOrderSchema,
  pickChangeOrderContent,
  priceChangeOrder,
} from '../../domain/changeOrders.js';
import { findEntry, removeEntry } from '../../domain/entryLists.js';
import { idField } from '../../domain/fields.js';
import {
  describeHeldEntry,
  MAX_HELD_ENTRY_COUNT,
} from '../../domain/heldEntries.js';
import { isRefund } from '../../domain/jobLedger.js';
import { paymentSchema } from '../../domain/payments.js';
import { signatureSchema } from '../../domain/signatures.js';
import { clampToPast, toLocalDate } from '../../domain/time.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { getEntry } from '../access/entries.js';
import { lockRecord } from '../access/records.js';
import { whereJobOnceVisible } from '../access/visibility.js';
import { recordPayment } from '../billing/payments.js';
import { signInPerson } from '../changeOrders/changeOrderAnswers.js';
import { updateRow } from '../database/rows.js';
import { createOwnerOnlyError } from '../http/errors.js';
import jobCollection from '../jobs/jobCollection.js';
import { notifyStaffAndOwners, recordJobActivity } from '../jobs/jobEvents.js';
import { getJob, lockJob, lockLeadAndJob } from '../jobs/jobQueries.js';
import { notifySender } from './forwardingNotifications.js';

const targetSchema = object({
  id: idField('Id', { required: true }),
  jobId: idField('Job', { required: true }),
});

const onceVisibleJobs = { ...jobCollection, whereVisible: whereJobOnceVisible };

/** `buildFields(job)` returns the entry's `payment` or `changeOrder`. No error may reveal anything of `job`. */
const holdEntry = async (context, input, buildFields) => {
  const { id, jobId } = validateInput(targetSchema, input);
  const job = await lockRecord(context, onceVisibleJobs, jobId);
  const { heldEntries, payments } = job;
  if (findEntry([...heldEntries, ...payments], id)) {
    return;
  }
  if (heldEntries.length >= MAX_HELD_ENTRY_COUNT) {
    throw new InputError({
      jobId: `Up to ${MAX_HELD_ENTRY_COUNT} payments and change orders can wait on one job.`,
    });
  }
  const entry = { id, senderId: context.user.id, ...buildFields(job) };
  await updateRow(context, 'jobs', job.id, {
    heldEntries: [...heldEntries, entry],
  });
  const description = describeHeldEntry(entry);
  await recordJobActivity(context, job.id, {
    kind: 'entry_held',
    summary: `To confirm: ${description}`,
  });
  await notifyStaffAndOwners(context, job, {
    kind: 'write_forwarded',
    title: `To confirm: ${description}`,
  });
  await notifySender(context, {
    title: `Passed on: ${description}`,
    body: 'You’re no longer on that job, so the owner has been asked to confirm it.',
    path: '/jobs',
  });
};

export const holdPayment = (context, input) =>
  holdEntry(context, input, () => {
    const payment = validateInput(paymentSchema, input);
    if (isRefund(payment)) {
      throw createOwnerOnlyError();
    }
    payment.paymentDate ??= toLocalDate(context.now, context.company.timeZone);
    return { payment };
  });

export const holdSignedChangeOrder = (context, input) =>
  holdEntry(context, input, job => {
    const content = validateInput(changeOrderSchema, input.content);
    const signature = validateInput(signatureSchema, input);
    signature.signedAt = clampToPast(signature.signedAt, context.now);
    const price = priceChangeOrder(content.lineItems, job.scope.taxPct);
    return { changeOrder: { ...content, ...price, signature } };
  });

/** `job` must be locked. Resolves to the removed entry. */
const takeHeldEntry = async (context, job, entryId) => {
  const entry = getEntry(job.heldEntries, entryId);
  await updateRow(context, 'jobs', job.id, {
    heldEntries: removeEntry(job.heldEntries, entryId),
  });
  return entry;
};

export const confirmHeldEntry = async (context, jobId, entryId) => {
  const job = await lockLeadAndJob(context, jobId);
  const { id, senderId, payment, changeOrder } = await takeHeldEntry(
    context,
    job,
    entryId,
  );
  if (payment) {
    await recordPayment(context, job.id, { ...payment, id }, senderId);
  } else {
    await signInPerson(context, id, {
      ...changeOrder.signature,
      jobId: job.id,
      content: pickChangeOrderContent(changeOrder),
    });
  }
  return getJob(context, job.id);
};

export const dismissHeldEntry = async (context, jobId, entryId) => {
  const job = await lockJob(context, jobId);
  const entry = await takeHeldEntry(context, job, entryId);
  await recordJobActivity(context, job.id, {
    kind: 'entry_dismissed',
    summary: `Set aside: ${describeHeldEntry(entry)}`,
  });
  return getJob(context, job.id);
};
