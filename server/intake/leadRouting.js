// Who gets a new website lead: the round-robin's next person, else the default assignee, else nobody.
import sql from 'sql-template-tag';
import { array, object } from 'yup';
import { idField } from '../../domain/fields.js';
import { validatePatch } from '../../domain/validation.js';
import { getRecord } from '../access/records.js';
import { acquireLock, updateRow } from '../database/rows.js';
import { findActiveUser, getActiveUser } from '../team/userQueries.js';
import websiteSettingsCollection from './websiteSettingsCollection.js';

const MAX_ROUND_ROBIN_SIZE = 200;
const LIST_MESSAGE = 'Send the people who take turns as a list.';

const leadRoutingSchema = object({
  defaultAssigneeId: idField('Default assignee'),
  roundRobinUserIds: array(idField('Person', { required: true }))
    .typeError(LIST_MESSAGE)
    .required(LIST_MESSAGE)
    .max(
      MAX_ROUND_ROBIN_SIZE,
      `Up to ${MAX_ROUND_ROBIN_SIZE} people can take turns.`,
    ),
});

const lockRoundRobin = ({ db, company }) =>
  acquireLock(db, `round-robin:${company.id}`);

/** People who stay in the round-robin keep their turn. */
const saveRoundRobin = async (context, userIds) => {
  const { db, company } = context;
  await db.execute(
    sql`DELETE FROM round_robin_members WHERE company_id = ${company.id} AND user_id <> ALL(${userIds})`,
  );
  for (const userId of userIds) {
    await getActiveUser(context, userId, 'roundRobinUserIds');
    await db.execute(sql`
      INSERT INTO round_robin_members (company_id, user_id) VALUES (${company.id}, ${userId}) ON CONFLICT DO NOTHING`);
  }
};

export const getWebsiteSettings = context =>
  getRecord(context, websiteSettingsCollection, context.company.id);

export const updateLeadRouting = async (context, input) => {
  await lockRoundRobin(context);
  const settings = await getWebsiteSettings(context);
  const changes = validatePatch(leadRoutingSchema, settings, input);
  if (changes.defaultAssigneeId) {
    await getActiveUser(
      context,
      changes.defaultAssigneeId,
      'defaultAssigneeId',
    );
  }
  if (changes.roundRobinUserIds) {
    await saveRoundRobin(context, changes.roundRobinUserIds);
  }
  // Written even when unchanged, so that the change feed sends the settings again.
  const { defaultAssigneeId } = { ...settings, ...changes };
  await updateRow(context, 'companies', context.company.id, {
    defaultAssigneeId,
  });
  return getWebsiteSettings(context);
};

const takeNextTurn = async context => {
  const { db, company } = context;
  await lockRoundRobin(context);
  const member = await db.queryRow(sql`
    UPDATE round_robin_members SET turn = DEFAULT
    WHERE company_id = ${company.id} AND user_id = (
      SELECT user_id FROM round_robin_members member JOIN users ON users.id = member.user_id
      WHERE member.company_id = ${company.id} AND users.active ORDER BY turn LIMIT 1)
    RETURNING user_id`);
  return member?.userId ?? null;
};

/** Resolves to a user id or null. Deactivated people are skipped. */
export const chooseAssigneeId = async context => {
  const { roundRobinUserIds, defaultAssigneeId } =
    await getWebsiteSettings(context);
  const userId =
    roundRobinUserIds.length > 0
      ? await takeNextTurn(context)
      : defaultAssigneeId;
  const assignee = userId && (await findActiveUser(context, userId));
  return assignee?.id ?? null;
};
