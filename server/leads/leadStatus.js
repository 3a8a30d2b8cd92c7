// Status commands that a person gives, and marking a lead read.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { instantField } from '../../domain/fields.js';
import {
  buildStatusChanges,
  LEAD_STATUS_LABELS,
  leadStatusSchema,
} from '../../domain/leads.js';
import { clampToPast } from '../../domain/time.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { lockRecord } from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import { lockRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import leadCollection from './leadCollection.js';
import { saveLeadChanges } from './leadQueries.js';

const readSchema = object({ requestedAt: instantField('Request time') });

const assertTransition = async ({ db, company }, lead, status) => {
  if (lead.status === 'won' && status !== 'lost') {
    throw new InputError({
      status:
        'This lead is won and has a job. If the sale fell through, mark it lost.',
    });
  }
  if (status === 'won' && lead.statusBeforeLost !== 'won') {
    const acceptedQuote = await db.queryRow(sql`
      SELECT id FROM quotes WHERE company_id = ${company.id} AND lead_id = ${lead.id} AND status = 'accepted' LIMIT 1`);
    if (!acceptedQuote) {
      throw new InputError({
        status: 'To win this lead, mark one of its quotes accepted.',
      });
    }
  }
};

export const createSupersededError = event =>
  new HttpError(409, 'superseded', `${event} after you made this change.`);

const assertNotSuperseded = async (context, lead, { status, at }) => {
  const { statusDecidedAt } = await lockRow(context, 'leads', lead.id);
  if (statusDecidedAt && at < statusDecidedAt) {
    throw createSupersededError(
      `This lead was moved to ${LEAD_STATUS_LABELS[lead.status]}`,
    );
  }
  if (status === 'lost' && lead.repeatedAt && at < lead.repeatedAt) {
    throw createSupersededError(`${lead.name} sent a new request`);
  }
};

const describeCommand = (lead, { status, lostReason }) => {
  if (status === 'lost') {
    return {
      summary: 'Marked lost',
      details: [{ label: 'Reason', value: lostReason }],
    };
  }
  const verb = lead.status === 'lost' ? 'Reopened as' : 'Moved to';
  return { summary: `${verb} ${LEAD_STATUS_LABELS[status]}` };
};

export const setLeadStatus = async (context, leadId, input) => {
  const lead = await lockRecord(context, leadCollection, leadId);
  const command = validateInput(leadStatusSchema, input);
  const changes = buildStatusChanges(lead, command);
  if (
    changes.status === lead.status &&
    changes.lostReason === lead.lostReason
  ) {
    return lead;
  }
  if (command.at) {
    await assertNotSuperseded(context, lead, command);
  }
  await assertTransition(context, lead, command.status);
  const at = clampToPast(command.at, context.now);
  await recordActivity(context, {
    entityType: 'lead',
    entityId: lead.id,
    kind: 'status_changed',
    at,
    ...describeCommand(lead, command),
  });
  return saveLeadChanges(context, lead, { ...changes, statusDecidedAt: at });
};

/** `input.requestedAt` identifies the request that the user saw. A later repeat keeps the lead unread. */
export const markLeadRead = async (context, leadId, input) => {
  const lead = await lockRecord(context, leadCollection, leadId);
  const { requestedAt } = validateInput(readSchema, input);
  const hasUnseenRepeat =
    requestedAt && lead.repeatedAt && lead.repeatedAt > requestedAt;
  return lead.readAt || hasUnseenRepeat
    ? lead
    : saveLeadChanges(context, lead, { readAt: context.now });
};
