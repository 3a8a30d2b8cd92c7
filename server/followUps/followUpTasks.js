// Notifies each assignee once when a follow-up falls due.
import differenceBy from 'lodash-es/differenceBy.js';
import groupBy from 'lodash-es/groupBy.js';
import sql from 'sql-template-tag';
import { getFollowUpParentPath } from '../../domain/followUps.js';
import { selectRecords } from '../access/records.js';
import { scopeToCompany } from '../context.js';
import { runInTransaction } from '../database/database.js';
import { notifyUsers } from '../notifications/notify.js';
import { listOwnerIds } from '../team/userQueries.js';
import followUpCollection from './followUpCollection.js';

const BATCH_SIZE = 200;

const claimDueFollowUps = ({ db, now }) =>
  db.queryRows(sql`
    WITH due AS (
      SELECT company_id, id FROM follow_ups
      WHERE completed_at IS NULL AND NOT is_notified AND due_at <= ${now}
      ORDER BY due_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED)
    UPDATE follow_ups t SET is_notified = true FROM due, users
    WHERE (t.company_id, t.id) = (due.company_id, due.id) AND users.id = t.assignee_id
    RETURNING t.company_id, t.id, t.assignee_id, users.role`);

// An owner sees every follow-up, and is notified by the next batch.
const reassignToOwner = async (context, claims) => {
  const [ownerId] = await listOwnerIds(context);
  // A company that awaits its purge has no active owner.
  if (!ownerId) {
    return;
  }
  await context.db.execute(sql`
    UPDATE follow_ups SET assignee_id = ${ownerId}, is_notified = false
    WHERE company_id = ${context.company.id} AND id = ANY(${claims.map(claim => claim.id)})`);
};

const notifyAssignee = async (context, claims) => {
  const { companyId, assigneeId, role } = claims[0];
  const companyContext = await scopeToCompany(context, companyId);
  // Read as the assignee, who may have lost access since the follow-up was set.
  const followUps = await selectRecords(
    { ...companyContext, user: { id: assigneeId, role } },
    followUpCollection,
    { where: sql`t.id = ANY(${claims.map(claim => claim.id)})` },
  );
  for (const followUp of followUps) {
    await notifyUsers(companyContext, {
      userIds: [assigneeId],
      kind: 'follow_up_due',
      title: `Follow up with ${followUp.contactName}`,
      body: followUp.note || 'This follow-up is due now.',
      path: getFollowUpParentPath(followUp),
    });
  }
  const hiddenClaims = differenceBy(claims, followUps, 'id');
  if (hiddenClaims.length > 0) {
    await reassignToOwner(companyContext, hiddenClaims);
  }
};

const notifyBatch = async context => {
  const claims = await claimDueFollowUps(context);
  for (const assigneeClaims of Object.values(groupBy(claims, 'assigneeId'))) {
    await notifyAssignee(context, assigneeClaims);
  }
  return claims.length;
};

const notifyDueFollowUps = async context => {
  let claimCount;
  do {
    claimCount = await runInTransaction(context, notifyBatch);
  } while (claimCount > 0);
};

export default {
  notifyDueFollowUps: { cron: '* * * * *', run: notifyDueFollowUps },
};
