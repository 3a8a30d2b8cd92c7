// SQL for leads. Writes to scored or searched fields go through here, so the derived columns stay current.
import pick from 'lodash-es/pick.js';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { object } from 'yup';
import { isOwner } from '../../domain/access.js';
import {
  booleanField,
  enumField,
  idField,
  textField,
} from '../../domain/fields.js';
import { hasAgePenalty, scoreLead } from '../../domain/leadScore.js';
import {
  buildNewLead,
  LEAD_SORT_KEYS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUSES,
  resolveStatusFilter,
  UNASSIGNED,
} from '../../domain/leads.js';
import { buildSearchText } from '../../domain/search.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson, whereSearchMatches } from '../access/paging.js';
import { queueRows, updateRow } from '../database/rows.js';
import leadCollection from './leadCollection.js';

// A longer query seldom matches enough leads for PostgreSQL to find them in list order.
const MAX_COMMON_QUERY_LENGTH = 3;

const leadFilterSchema = object({
  q: textField('Search', { maxLength: 200 }),
  status: enumField('Status', [...LEAD_STATUSES, 'open', 'all']),
  source: enumField('Source', Object.keys(LEAD_SOURCE_LABELS)),
  assigneeId: textField('Assignee', { maxLength: 36 }),
  customerId: idField('Customer'),
  unread: booleanField('Unread'),
});

export const deriveLeadColumns = (lead, now) => ({
  hasAgePenalty: hasAgePenalty(lead, now),
  searchText: buildSearchText(lead),
  updatedAt: now,
  ...scoreLead(lead, now),
});

/** Resolves to the new lead. */
export const insertLead = async ({ db, company, now }, fields) => {
  const lead = buildNewLead({ companyId: company.id, ...fields }, now);
  await queueRows(db, 'leads', [
    { searchText: buildSearchText(lead), ...lead },
  ]);
  return lead;
};

/** `lead` must be locked. Resolves to the updated lead. */
export const saveLeadChanges = async (context, lead, changes) => {
  const columns = {
    ...changes,
    ...deriveLeadColumns({ ...lead, ...changes }, context.now),
  };
  await updateRow(context, 'leads', lead.id, columns);
  return pick({ ...lead, ...columns }, leadCollection.fields);
};

// A one-item IN list is an equality, which lets the status index supply the order. `= ANY` is not.
// Only literals let a prepared plan use the partial index of open leads.
const whereStatusIn = statuses =>
  statuses.length < LEAD_STATUSES.length &&
  raw(`t.status IN (${statuses.map(pg.escapeLiteral).join()})`);

export const listLeads = (context, query) => {
  const { q, status, source, assigneeId, customerId, unread } = validateInput(
    leadFilterSchema,
    query,
  );
  const filters = [
    q && whereSearchMatches(q),
    source && sql`t.source = ${source}`,
    assigneeId &&
      (assigneeId === UNASSIGNED
        ? sql`t.assignee_id IS NULL`
        : sql`t.assignee_id = ${assigneeId}`),
    customerId && sql`t.customer_id = ${customerId}`,
    unread && sql`t.read_at IS NULL`,
  ].filter(Boolean);
  return listRecordPageAsJson(context, leadCollection, {
    query,
    sortKeys: LEAD_SORT_KEYS,
    conditions: [whereStatusIn(resolveStatusFilter({ status, q })), ...filters],
    // With no row to skip, reading one index in order is the best plan for every company.
    isPrepared: isOwner(context.user) && filters.length === 0,
    // Skips colleagues' leads, and those that a search misses, in the index, without reading their rows.
    selectsIdsFirst:
      (q?.length <= MAX_COMMON_QUERY_LENGTH || !isOwner(context.user)) &&
      !(assigneeId || customerId || unread),
  });
};
