// Outbox write types for leads.
import { scoreLead } from '../../../domain/leadScore';
import { advanceLeadStatus } from '../../../domain/leads';

const updateLeadLocally = (draft, leadId, changes, at) =>
  draft.update('leads', leadId, lead => ({
    ...changes,
    ...scoreLead({ ...lead, ...changes }, at),
  }));

/** Mirrors the server's automatic status transition, for other subjects' write types. */
export const advanceLeadLocally = (draft, leadId, targetStatus, at) => {
  const lead = draft.get('leads', leadId);
  if (lead && advanceLeadStatus(lead.status, targetStatus) !== lead.status) {
    updateLeadLocally(draft, leadId, { status: targetStatus }, at);
  }
};

export const leadWrites = {
  'lead.create': {
    isCreate: true,
    describe: ({ name }) => `New lead: ${name}`,
    getLinkPath: ({ id }) => `/leads/${id}`,
    listDependencyIds: ({ customerId }) => [customerId],
    buildRequest: lead => ({ method: 'POST', url: '/leads', data: lead }),
    applyLocally: (draft, fields, { at }) => {
      const lead = {
        ...fields,
        status: 'new',
        readAt: at,
        createdAt: at,
        updatedAt: at,
      };
      draft.insert('leads', { ...lead, ...scoreLead(lead, at) });
    },
  },

  'lead.update': {
    describe: ({ id }, records) =>
      `Changes to ${records.leads?.[id]?.name ?? 'a lead'}`,
    getLinkPath: ({ id }) => `/leads/${id}`,
    listDependencyIds: ({ changes }) => [changes.customerId],
    buildRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/leads/${id}`,
      data: changes,
    }),
    applyLocally: (draft, { id, changes }, { at }) =>
      updateLeadLocally(draft, id, changes, at),
  },
};
