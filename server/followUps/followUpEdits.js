// Creating, rescheduling, completing and reopening follow-ups.
import {
  CALL_OUTCOME_LABELS,
  followUpCompletionSchema,
  followUpParentSchema,
  followUpSchema,
} from '../../domain/followUps.js';
import { clampToPast } from '../../domain/time.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import {
  createRecordOnce,
  findRecord,
  getRecord,
  lockRecord,
} from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import { insertRow, updateRow } from '../database/rows.js';
import jobCollection from '../jobs/jobCollection.js';
import leadCollection from '../leads/leadCollection.js';
import quoteCollection from '../quotes/quoteCollection.js';
import { getActiveUser } from '../team/userQueries.js';
import followUpCollection from './followUpCollection.js';

const resolveParentIds = async (context, input) => {
  const { leadId, quoteId, jobId } = validateInput(followUpParentSchema, input);
  if (jobId) {
    const job = await getRecord(context, jobCollection, jobId);
    return { jobId, leadId: job.leadId };
  }
  const quote = quoteId && (await getRecord(context, quoteCollection, quoteId));
  // Locked, so that a concurrent reassignment moves this follow-up too.
  const lead = await lockRecord(
    context,
    leadCollection,
    quote?.leadId ?? leadId,
  );
  return { quoteId, leadId: lead.id };
};

const assertAssigneeCanSee = async (context, id, assigneeId) => {
  const user = await getActiveUser(context, assigneeId, 'assigneeId');
  if (!(await findRecord({ ...context, user }, followUpCollection, id))) {
    throw new InputError({
      assigneeId: `${user.name} can’t see this lead or job. Assign it to them first.`,
    });
  }
};

const recordOnParent = (context, { jobId, leadId, note }, entry) =>
  recordActivity(context, {
    ...entry,
    entityType: jobId ? 'job' : 'lead',
    entityId: jobId ?? leadId,
    details: note ? [{ label: 'About', value: note }] : [],
  });

export const createFollowUp = (context, input) =>
  createRecordOnce(context, followUpCollection, input, async id => {
    const fields = validateInput(followUpSchema, {
      assigneeId: context.user.id,
      ...input,
    });
    await insertRow(context.db, 'follow_ups', {
      ...fields,
      ...(await resolveParentIds(context, input)),
      id,
      companyId: context.company.id,
      // The author needs no reminder of something that is due as they write it.
      isNotified:
        fields.assigneeId === context.user.id && fields.dueAt <= context.now,
      createdAt: context.now,
    });
    await assertAssigneeCanSee(context, id, fields.assigneeId);
    return getRecord(context, followUpCollection, id);
  });

export const updateFollowUp = async (context, id, input) => {
  const followUp = await lockRecord(context, followUpCollection, id);
  const changes = validatePatch(followUpSchema, followUp, input);
  if (changes.assigneeId) {
    await assertAssigneeCanSee(context, id, changes.assigneeId);
  }
  await updateRow(context, 'follow_ups', id, {
    ...changes,
    ...((changes.dueAt || changes.assigneeId) && { isNotified: false }),
  });
  return { ...followUp, ...changes };
};

export const completeFollowUp = async (context, id, input) => {
  const followUp = await lockRecord(context, followUpCollection, id);
  const { outcome, at } = validateInput(followUpCompletionSchema, input);
  if (followUp.completedAt) {
    return followUp;
  }
  const changes = { outcome, completedAt: clampToPast(at, context.now) };
  await updateRow(context, 'follow_ups', id, changes);
  await recordOnParent(context, followUp, {
    kind: 'follow_up_completed',
    summary: CALL_OUTCOME_LABELS[outcome] ?? 'Follow-up done',
    at: changes.completedAt,
  });
  return { ...followUp, ...changes };
};

export const reopenFollowUp = async (context, id) => {
  const followUp = await lockRecord(context, followUpCollection, id);
  const changes = { outcome: null, completedAt: null };
  if (followUp.completedAt) {
    await updateRow(context, 'follow_ups', id, changes);
    await recordOnParent(context, followUp, {
      kind: 'follow_up_reopened',
      summary: 'Follow-up reopened',
    });
  }
  return { ...followUp, ...changes };
};
