// Outbox write types for customers.
import pick from 'lodash-es/pick.js';
import {
  buildSortName,
  pickSharedCorrections,
} from '../../../domain/customers';
import { editLeadLocally } from './leadWrites';

const getCustomerPath = ({ id }) => `/customers/${id}`;

const insertCustomerLocally = (draft, fields, at) =>
  draft.insert('customers', {
    notes: '',
    ...fields,
    sortName: buildSortName(fields),
    createdAt: at,
  });

/** Mirrors the server's ensureLeadCustomer, and returns the id of the lead's customer. */
export const ensureLeadCustomerLocally = (draft, leadId, newCustomerId, at) => {
  const lead = draft.get('leads', leadId);
  if (lead && !lead.customerId) {
    const contact = pick(lead, [
      'name',
      'phone',
      'email',
      'address',
      'lat',
      'lng',
    ]);
    insertCustomerLocally(draft, { ...contact, id: newCustomerId }, at);
    draft.update('leads', leadId, { customerId: newCustomerId });
  }
  return lead?.customerId ?? newCustomerId;
};

export const customerWrites = {
  'customer.create': {
    isCreate: true,
    describe: ({ name }) => `New customer: ${name}`,
    getLinkPath: getCustomerPath,
    buildRequest: customer => ({
      method: 'POST',
      url: '/customers',
      data: customer,
    }),
    applyLocally: (draft, fields, { at }) =>
      insertCustomerLocally(draft, fields, at),
  },

  'customer.createFromLead': {
    isCreate: true,
    describe: ({ leadId }, records) =>
      `Make ${records.leads?.[leadId]?.name ?? 'a lead'} a customer`,
    getLinkPath: ({ leadId }) => `/leads/${leadId}`,
    listDependencyIds: ({ leadId }) => [leadId],
    buildRequest: ({ id, leadId }) => ({
      method: 'POST',
      url: `/leads/${leadId}/convert`,
      data: { customerId: id },
    }),
    applyLocally: (draft, { id, leadId }, { at }) =>
      ensureLeadCustomerLocally(draft, leadId, id, at),
  },

  'customer.update': {
    describe: ({ id }, records) =>
      `Changes to ${records.customers?.[id]?.name ?? 'a customer'}`,
    getLinkPath: getCustomerPath,
    buildRequest: ({ id, changes }) => ({
      method: 'PATCH',
      url: `/customers/${id}`,
      data: changes,
    }),
    applyLocally: (draft, { id, changes }, { at }) => {
      const customer = draft.get('customers', id);
      if (!customer) {
        return;
      }
      draft.update('customers', id, {
        ...changes,
        sortName: buildSortName({ ...customer, ...changes }),
      });
      draft
        .list('leads')
        .filter(lead => lead.customerId === id)
        .forEach(lead =>
          editLeadLocally(
            draft,
            lead.id,
            pickSharedCorrections(customer, changes, lead),
            at,
          ),
        );
    },
  },

  'customer.call': {
    describe: ({ name }) => `Call to ${name}`,
    getLinkPath: getCustomerPath,
    buildRequest: ({ id, at }) => ({
      method: 'POST',
      url: `/customers/${id}/calls`,
      data: { at },
    }),
    applyLocally: (draft, { id }) => draft.update('customers', id, {}),
  },
};
