// In-memory routes for leads and customers.
import orderBy from 'lodash-es/orderBy.js';
import { buildSortName, customerSchema } from '../../../domain/customers.js';
import { scoreLead } from '../../../domain/leadScore.js';
import {
  advanceLeadStatus,
  buildNewLead,
  buildStatusChanges,
  createLeadPredicate,
  LEAD_SORT_KEYS,
  leadSchema,
  leadStatusSchema,
} from '../../../domain/leads.js';
import { validateInput, validatePatch } from '../../../domain/validation.js';

export const saveLead = ({ store, now }, lead) =>
  store.save('leads', { ...lead, ...scoreLead(lead, now), updatedAt: now });

export const insertLead = (context, fields) =>
  saveLead(
    context,
    buildNewLead({ readAt: context.now, ...fields }, context.now),
  );

export const advanceLead = (context, leadId, targetStatus) => {
  const lead = context.store.find('leads', leadId);
  if (lead) {
    saveLead(context, {
      ...lead,
      status: advanceLeadStatus(lead.status, targetStatus),
    });
  }
};

export const saveCustomer = ({ store }, customer) =>
  store.save('customers', { ...customer, sortName: buildSortName(customer) });

export const leadRoutes = {
  'GET /leads': ({ store, user, query }) =>
    orderBy(
      store.list(user, 'leads').filter(createLeadPredicate(query)),
      LEAD_SORT_KEYS,
    ).reverse(),
  'POST /leads': context =>
    insertLead(context, {
      ...validateInput(leadSchema, context.body),
      id: context.body.id,
    }),
  'PATCH /leads/:id': (context, lead) =>
    saveLead(context, {
      ...lead,
      ...validatePatch(leadSchema, lead, context.body),
    }),
  'POST /leads/:id/status': (context, lead) =>
    saveLead(context, {
      ...lead,
      ...buildStatusChanges(
        lead,
        validateInput(leadStatusSchema, context.body),
      ),
    }),
  'POST /leads/:id/read': (context, lead) =>
    saveLead(context, { ...lead, readAt: context.now }),
  'POST /customers': context =>
    saveCustomer(context, {
      ...validateInput(customerSchema, context.body),
      id: context.body.id,
    }),
  'PATCH /customers/:id': (context, customer) =>
    saveCustomer(context, {
      ...customer,
      ...validatePatch(customerSchema, customer, context.body),
    }),
};
