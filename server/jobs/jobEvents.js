// A job's timeline entries and notifications.
import { recordActivity } from '../activity/activity.js';
import { notifyUsers } from '../notifications/notify.js';
import { listOwnerIds } from '../team/userQueries.js';

export const recordJobActivity = (context, jobId, entry) =>
  recordActivity(context, { ...entry, entityType: 'job', entityId: jobId });

const listJobUserIds = job => [...job.crewIds, job.soldById];

export const notifyOfJob = (
  context,
  job,
  {
    title,
    kind = 'job_changed',
    userIds = listJobUserIds(job),
    path = `/jobs/${job.id}`,
  },
) =>
  notifyUsers(context, {
    userIds,
    kind,
    title,
    body: [job.customerName, job.address].filter(Boolean).join(' · '),
    path,
  });

/** For events that change the contract total. */
export const notifyStaffAndOwners = async (context, job, notification) =>
  notifyOfJob(context, job, {
    ...notification,
    userIds: [...listJobUserIds(job), ...(await listOwnerIds(context))],
  });
