// Editing a job's crew and notes.
import difference from 'lodash-es/difference.js';
import sql from 'sql-template-tag';
import {
  crewBaselineSchema,
  jobSchema,
  mergeCrewIds,
} from '../../domain/jobs.js';
import { validateInput, validatePatch } from '../../domain/validation.js';
import { selectRecords } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import userCollection from '../team/userCollection.js';
import { getActiveUser } from '../team/userQueries.js';
import { notifyOfJob, recordJobActivity } from './jobEvents.js';
import { changeJobStatus } from './jobProgress.js';
import { lockLeadAndJob, reloadJob } from './jobQueries.js';

const saveCrew = async (context, job, crewIds) => {
  // Two merged edits can exceed the size limit that each one kept to.
  validateInput(jobSchema, { crewIds });
  const addedIds = difference(crewIds, job.crewIds);
  for (const userId of addedIds) {
    await getActiveUser(context, userId, 'crewIds');
  }
  await updateRow(context, 'jobs', job.id, { crewIds, updatedAt: context.now });
  const crew = await selectRecords(context, userCollection, {
    where: sql`t.id = ANY(${crewIds})`,
    orderBy: sql`t.name`,
  });
  await recordJobActivity(context, job.id, {
    kind: 'crew_changed',
    summary:
      crew.length > 0
        ? `Crew: ${crew.map(user => user.name).join(', ')}`
        : 'Crew removed',
  });
  await notifyOfJob(context, job, {
    title: 'You’re on the crew',
    userIds: addedIds,
  });
};

const saveNotes = async (context, job, notes) => {
  await updateRow(context, 'jobs', job.id, { notes, updatedAt: context.now });
  await recordJobActivity(context, job.id, {
    kind: 'edited',
    summary: 'Crew notes edited',
    // Keeps a colleague's text when an offline edit replaces it.
    details: job.notes ? [{ label: 'Before', value: job.notes }] : [],
  });
};

export const updateJob = async (context, jobId, input) => {
  const job = await lockLeadAndJob(context, jobId);
  const { crewIds, notes } = validatePatch(jobSchema, job, input);
  // First, because a member who leaves the crew loses access to the job.
  if (input.status !== undefined && input.status !== job.status) {
    await changeJobStatus(context, job.id, input);
  }
  if (crewIds !== undefined) {
    const { previousCrewIds } = validateInput(crewBaselineSchema, {
      previousCrewIds: input.previousCrewIds ?? job.crewIds,
    });
    await saveCrew(
      context,
      job,
      mergeCrewIds(job, { crewIds, previousCrewIds }),
    );
  }
  if (notes !== undefined) {
    await saveNotes(context, job, notes);
  }
  return reloadJob(context, job.id);
};
