// Builds the customer or lead row of an imported contact.
import { randomUUID } from 'node:crypto';
import { buildSearchText } from '../../domain/search.js';
import { clampToPast } from '../../domain/time.js';
import { deriveLeadColumns } from '../leads/leadQueries.js';

const buildContactColumns = ({ company, now }, contact) => {
  const { name, phone, email, address, notes, lat, lng } = contact;
  const hasPin = lat !== null && lng !== null;
  return {
    companyId: company.id,
    id: randomUUID(),
    name,
    phone,
    email,
    address,
    notes,
    lat: hasPin ? lat : null,
    lng: hasPin ? lng : null,
    createdAt: clampToPast(contact.createdAt, now),
  };
};

const buildCustomerRow = (context, contact) => ({
  searchText: buildSearchText(contact),
  ...buildContactColumns(context, contact),
});

const buildLeadRow = (context, contact, { leadStatus, assigneeId }) => {
  const lead = {
    source: contact.source,
    issue: contact.issue ?? '',
    status: leadStatus,
    lostReason: leadStatus === 'lost' ? 'Imported as lost' : null,
    assigneeId,
    readAt: context.now,
    ...buildContactColumns(context, contact),
  };
  return Object.assign(lead, deriveLeadColumns(lead, context.now));
};

const ROW_BUILDERS = { customers: buildCustomerRow, leads: buildLeadRow };

export const buildImportedRecord = (context, contact, contactImport) =>
  ROW_BUILDERS[contactImport.kind](context, contact, contactImport);
