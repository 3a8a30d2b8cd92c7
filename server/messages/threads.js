// Finds, creates and lists threads.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { booleanField, isUuid, textField } from '../../domain/fields.js';
import {
  buildEmptyThread,
  getThreadId,
  THREAD_SORT_KEYS,
} from '../../domain/messages.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson, whereSearchMatches } from '../access/paging.js';
import { findRecord, selectRecords } from '../access/records.js';
import { insertRow, lockRow } from '../database/rows.js';
import { createNotFoundError } from '../http/errors.js';
import { whereThreadVisible } from './threadAccess.js';
import threadCollection, { THREAD_CONTACT_FIELDS } from './threadCollection.js';

const threadContacts = {
  table: 'thread_contacts',
  fields: THREAD_CONTACT_FIELDS,
  whereVisible: whereThreadVisible,
};

const threadFilterSchema = object({
  q: textField('Search', { maxLength: 200 }),
  unread: booleanField('Unread'),
});

/** A customer's id resolves to their newest lead, so a converted lead keeps its one thread. */
const getContact = async (context, id) => {
  const [contact] = isUuid(id)
    ? await selectRecords(context, threadContacts, {
        where: sql`t.id = ${id} OR t.customer_id = ${id}`,
        orderBy: sql`t.lead_id = ${id} DESC NULLS LAST, t.created_at DESC`,
        limit: 1,
      })
    : [];
  if (!contact) {
    throw createNotFoundError();
  }
  return contact;
};

/** `id` is a lead's or a customer's. Checks access, and resolves even when nothing has been posted yet. */
export const getThread = async (context, id) => {
  const thread = await findRecord(context, threadCollection, id);
  if (thread) {
    return thread;
  }
  const contact = await getContact(context, id);
  return (
    (await findRecord(context, threadCollection, getThreadId(contact))) ??
    buildEmptyThread(contact)
  );
};

/** Locks the contact and then its thread, which is created if needed. The caller has checked access. */
export const lockThread = async (context, { leadId = null, customerId }) => {
  const id = getThreadId({ leadId, customerId });
  const contact = await lockRow(context, leadId ? 'leads' : 'customers', id);
  const thread =
    (await lockRow(context, 'threads', id)) ??
    (await insertRow(context.db, 'threads', {
      companyId: context.company.id,
      id,
      leadId,
      customerId: leadId ? contact.customerId : id,
      name: contact.name,
      phone: contact.phone,
      email: contact.email,
      address: contact.address,
      searchText: contact.searchText,
    }));
  // Clients choose ids, so a lead can have the id of an unrelated customer.
  if (thread.leadId !== leadId) {
    throw createNotFoundError();
  }
  return thread;
};

/** Makes the change feed send the threads again, after a change to their computed fields. */
export const touchThreads = ({ db, company }, threadIds) =>
  db.execute(
    sql`UPDATE threads SET preview = preview WHERE company_id = ${company.id} AND id = ANY(${threadIds})`,
  );

export const listThreads = (context, query) => {
  const { q, unread } = validateInput(threadFilterSchema, query);
  return listRecordPageAsJson(context, threadCollection, {
    query,
    sortKeys: THREAD_SORT_KEYS,
    conditions: [
      sql`t.last_message_at IS NOT NULL`,
      q && whereSearchMatches(q),
      unread &&
        sql`t.id IN (SELECT thread_id FROM unread_messages
          WHERE company_id = ${context.company.id} AND user_id = ${context.user.id})`,
    ],
  });
};
