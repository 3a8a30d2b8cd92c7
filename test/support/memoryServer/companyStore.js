// One company's records in memory, with the log that backs its change feed.
import { randomUUID } from 'node:crypto';
import uniqBy from 'lodash-es/uniqBy.js';
import { canSeeJob, canSeeLead } from '../../../domain/access.js';
import { createNotFoundError } from '../../../server/http/errors.js';

export const createCompanyStore = companyId => {
  const collections = {};
  const changeLog = [];

  const find = (name, id) => collections[name]?.[id];

  const isVisible = (user, name, record) => {
    if (name === 'jobs') {
      return canSeeJob(user, record);
    }
    const leadIds = {
      leads: record.id,
      threads: record.id,
      messages: record.threadId,
      quotes: record.leadId,
    };
    const lead = find('leads', leadIds[name]);
    return !lead || canSeeLead(user, lead);
  };

  const save = (name, fields) => {
    const id = fields.id ?? randomUUID();
    collections[name] ??= {};
    collections[name][id] = {
      companyId,
      createdAt: new Date().toISOString(),
      ...find(name, id),
      ...fields,
      id,
    };
    changeLog.push({ name, id });
    return collections[name][id];
  };

  return {
    find,
    save,
    list: (user, name) =>
      Object.values(collections[name] ?? {}).filter(record =>
        isVisible(user, name, record),
      ),

    get: (user, name, id) => {
      const record = find(name, id);
      if (!record || !isVisible(user, name, record)) {
        throw createNotFoundError();
      }
      return record;
    },

    readChanges: (user, cursor) => {
      const feed = {
        reset: !cursor,
        changed: {},
        removed: {},
        cursor: String(changeLog.length),
      };
      for (const { name, id } of uniqBy(
        changeLog.slice(Number(cursor ?? 0)),
        change => change.name + change.id,
      )) {
        if (isVisible(user, name, find(name, id))) {
          (feed.changed[name] ??= []).push(find(name, id));
        } else {
          (feed.removed[name] ??= []).push(id);
        }
      }
      return feed;
    },
  };
};
