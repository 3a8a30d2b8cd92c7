// Outbox write types for leads.
import filter from 'lodash-es/filter.js';
import { scoreLead } from '../../../domain/leadScore';
import {
  advanceLeadStatus,
  buildNewLead,
  buildStatusChanges,
  LEAD_STATUS_LABELS,
} from '../../../domain/leads';
import { formatCount } from '../../utils/formatCount';

const getLeadName = (records, leadId) =>
  records.leads?.[leadId]?.name ?? 'a lead';

const getLeadPath = ({ id }) => `/leads/${id}`;

/** A sale wins its lead, so a lead's status commands and quote writes share one order. */
export const getLeadOrderKey = leadId => `lead:${leadId}`;

const buildCommandRequest =
  command =>
  ({ id, ...data }) => ({
    method: 'POST',
    url: `/leads/${id}/${command}`,
    data,
  });

const updateLeadLocally = (draft, leadId, changes, at) =>
  draft.update('leads', leadId, lead => ({
    ...changes,
    ...scoreLead({ ...lead, ...changes }, at),
  }));

/** Quotes carry their lead's name and address, and one signed offline must show the corrected ones. */
export const editLeadLocally = (draft, leadId, changes, at) => {
  updateLeadLocally(draft, leadId, changes, at);
  if ('name' in changes || 'address' in changes) {
    for (const quote of filter(draft.list('quotes'), { leadId })) {
      draft.update('quotes', quote.id, {
        customerName: changes.name ?? quote.customerName,
        address: changes.address ?? quote.address,
      });
    }
  }
};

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
    getLinkPath: getLeadPath,
    listDependencyIds: ({ customerId }) => [customerId],
    buildRequest: lead => ({ method: 'POST', url: '/leads', data: lead }),
    applyLocally: (draft, fields, { at }) =>
      draft.insert('leads', buildNewLead({ ...fields, readAt: at }, at)),
  },

  'lead.update': {
    describe: ({ id }, records) => `Changes to ${getLeadName(records, id)}`,
    getLinkPath: getLeadPath,
    listDependencyIds: ({ changes }) => [changes.customerId],
    isHandOver: ({ changes }) => 'assigneeId' in changes,
    buildRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/leads/${id}`,
      data: changes,
    }),
    applyLocally: (draft, { id, changes }, { at }) =>
      editLeadLocally(draft, id, changes, at),
  },

  'lead.setStatus': {
    describe: ({ id, status }, records) =>
      `Move ${getLeadName(records, id)} to ${LEAD_STATUS_LABELS[status]}`,
    getLinkPath: getLeadPath,
    getOrderKey: ({ id }) => getLeadOrderKey(id),
    buildRequest: buildCommandRequest('status'),
    applyLocally: (draft, command, { at }) => {
      const lead = draft.get('leads', command.id);
      if (lead) {
        updateLeadLocally(
          draft,
          lead.id,
          buildStatusChanges(lead, command),
          at,
        );
      }
    },
  },

  'lead.markRead': {
    isSilent: true,
    buildRequest: buildCommandRequest('read'),
    applyLocally: (draft, { id, requestedAt }, { at }) =>
      draft.update('leads', id, lead =>
        lead.repeatedAt > requestedAt ? {} : { readAt: at },
      ),
  },

  'lead.call': {
    describe: ({ id, name }, records) =>
      `Call to ${name ?? getLeadName(records, id)}`,
    getLinkPath: getLeadPath,
    buildRequest: buildCommandRequest('calls'),
    applyLocally: (draft, { id }, { at }) =>
      advanceLeadLocally(draft, id, 'contacted', at),
  },

  'lead.assignMany': {
    describe: ({ leadIds, assigneeId }, records) =>
      `Assign ${formatCount(leadIds.length, 'lead')} to ${records.users[assigneeId]?.name ?? 'nobody'}`,
    getLinkPath: () => '/leads',
    listDependencyIds: ({ leadIds }) => leadIds,
    isHandOver: () => true,
    buildRequest: ({ leadIds, assigneeId }) => ({
      method: 'POST',
      url: '/leads/assign',
      data: { leadIds, assigneeId },
    }),
    applyLocally: (draft, { leadIds, assigneeId }) =>
      leadIds.forEach(leadId => draft.update('leads', leadId, { assigneeId })),
  },
};
