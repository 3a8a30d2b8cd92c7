// A job's timeline entries and notifications.
import { recordActivity } from '../activity/activity.js';
import { notifyUsers } from '../notifications/notify.js';

export const recordJobActivity = (context, jobId, entry) =>
  recordActivity(context, { ...entry, entityType: 'job', entityId: jobId });

export const listJobUserIds = job => [...job.crewIds, job.soldById];

export const notifyOfJob = (
  context,
  job,
  { title, userIds = listJobUserIds(job), path = `/jobs/${job.id}` },
) =>
  notifyUsers(context, {
    userIds,
    kind: 'job_changed',
    title,
    body: [job.customerName, job.address].filter(Boolean).join(' · '),
    path,
  });
