// Visibility rules for records in memory. server/access/visibility.js enforces them in SQL.
export const ROLES = ['owner', 'member'];

export const isOwner = user => user.role === 'owner';

export const canSeeLead = (user, lead) =>
  isOwner(user) || !lead.assigneeId || lead.assigneeId === user.id;

export const canSeeJob = (user, job) =>
  isOwner(user) || job.soldById === user.id || job.crewIds.includes(user.id);
