// Reading, locking and listing quotes.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { parseQuoteNumber } from '../../domain/documentNumbers.js';
import { enumField, idField, textField } from '../../domain/fields.js';
import {
  OPEN_QUOTE_STATUSES,
  QUOTE_SORT_KEYS,
  QUOTE_STATUS_LABELS,
  resolveQuoteStatus,
} from '../../domain/quotes.js';
import { toLocalDate } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPage, whereSearchMatches } from '../access/paging.js';
import { getRecord, lockRecord } from '../access/records.js';
import { recordActivity } from '../activity/activity.js';
import { lockRow, updateRow } from '../database/rows.js';
import quoteCollection from './quoteCollection.js';

const quoteFilterSchema = object({
  q: textField('Search', { maxLength: 200 }),
  status: enumField('Status', Object.keys(QUOTE_STATUS_LABELS)),
  leadId: idField('Lead'),
});

export const getCompanyDate = ({ company, now }, instant = now) =>
  toLocalDate(instant, company.timeZone);

const applyExpiry = (quote, date) => ({
  ...quote,
  status: resolveQuoteStatus(quote, date),
});

export const getQuote = async (context, quoteId) =>
  applyExpiry(
    await getRecord(context, quoteCollection, quoteId),
    getCompanyDate(context),
  );

/** Locks the lead first, which serializes every write to that lead's quotes. */
export const lockQuote = async (context, quoteId) => {
  const { leadId } = await getRecord(context, quoteCollection, quoteId);
  await lockRow(context, 'leads', leadId);
  return applyExpiry(
    await lockRecord(context, quoteCollection, quoteId),
    getCompanyDate(context),
  );
};

/** `quote` must be locked. Resolves to the updated quote. */
export const saveQuoteChanges = async (context, quote, changes) => {
  await updateRow(context, 'quotes', quote.id, changes);
  return getQuote(context, quote.id);
};

export const isLeadWon = async (context, quote) =>
  (await lockRow(context, 'leads', quote.leadId)).status === 'won';

/** A quote's activity appears on its lead's timeline. */
export const recordQuoteActivity = (context, quote, activity) =>
  recordActivity(context, {
    entityType: 'lead',
    entityId: quote.leadId,
    ...activity,
  });

const whereStatusOnDate = (status, date) => {
  if (status === 'expired') {
    return sql`t.status IN ('draft', 'sent', 'expired') AND (t.status = 'expired' OR t.valid_until < ${date})`;
  }
  return OPEN_QUOTE_STATUSES.includes(status)
    ? sql`t.status = ${status} AND t.valid_until >= ${date}`
    : sql`t.status = ${status}`;
};

const whereQuoteMatches = query =>
  sql`(${whereSearchMatches(query)}) OR t.number = ${parseQuoteNumber(query)}`;

export const listQuotes = async (context, query) => {
  const { q, status, leadId } = validateInput(quoteFilterSchema, query);
  const date = getCompanyDate(context);
  const page = await listRecordPage(context, quoteCollection, {
    query,
    sortKeys: QUOTE_SORT_KEYS,
    conditions: [
      status && whereStatusOnDate(status, date),
      leadId && sql`t.lead_id = ${leadId}`,
      q && whereQuoteMatches(q),
    ],
  });
  return { ...page, items: page.items.map(quote => applyExpiry(quote, date)) };
};
