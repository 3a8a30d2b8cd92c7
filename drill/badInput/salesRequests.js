// Valid requests for leads, visits, quotes and messages. validRequests.js describes an entry.
import { buildTimeRange } from '../../test/support/appointments.js';
import { EMERGENCY_REQUEST } from '../../test/support/intake.js';
import { PROPOSAL, SIMPLE_ROOF } from '../../test/support/quotes.js';
import { buildBlankFields } from './buildBlankFields.js';
import { SIGNATURE } from './records.js';

const CONTACT = {
  name: 'Ann Lee',
  phone: '(512) 555-0101',
  ...buildBlankFields('email', 'address', 'notes'),
};
const LEAD = {
  ...EMERGENCY_REQUEST,
  ...buildBlankFields('source', 'roofType', 'footprintSqft', 'notes'),
};
const SECTION = {
  name: 'Main',
  measure: 'footprint',
  areaSqft: '2000',
  pitchRise: 6,
};
const SELECTION = {
  tier: 'good',
  optionalIndexes: [0],
  ...buildBlankFields('customerId', 'expectsOpenLead'),
};
const TIMED_COMMAND = { fields: { at: null } };

export const buildSalesRequests = ({
  owner,
  ids,
  openLead,
  quote,
  intakeKey,
  jpeg,
}) => {
  const leadId = ids.leads;
  const assigneeId = owner.user.id;
  const { version, validUntil } = quote;
  const quoteFields = {
    ...SIMPLE_ROOF,
    ...PROPOSAL,
    validUntil,
    ...buildBlankFields('kind', 'discount', 'depositPct', 'notes'),
  };
  const visit = {
    ...buildTimeRange('18:00', '19:00'),
    type: 'repair',
    assigneeId,
    notes: null,
    confirmOverlap: true,
  };
  const followUp = { assigneeId, dueAt: visit.endAt, note: null };
  return {
    'POST /intake': {
      search: `key=${intakeKey}`,
      fields: EMERGENCY_REQUEST,
      isLenient: true,
    },
    'POST /leads': {
      fields: { ...LEAD, id: null, assigneeId, customerId: null },
    },
    'PATCH /leads/:id': { fields: { ...LEAD, assigneeId } },
    'POST /leads/:id/status': {
      params: [openLead.id],
      fields: { status: 'lost', lostReason: 'price', at: null },
    },
    'POST /leads/:id/read': { fields: { requestedAt: null } },
    'POST /leads/:id/calls': TIMED_COMMAND,
    'POST /leads/:id/convert': {
      params: [openLead.id],
      fields: { customerId: null },
    },
    'POST /leads/assign': { fields: { leadIds: [leadId], assigneeId } },
    'POST /customers': { fields: { ...CONTACT, id: null } },
    'PATCH /customers/:id': { fields: CONTACT },
    'POST /customers/:id/calls': TIMED_COMMAND,
    'POST /appointments': {
      fields: {
        ...visit,
        leadId,
        ...buildBlankFields('id', 'customerId', 'jobId'),
      },
    },
    'PATCH /appointments/:id': { fields: { ...visit, version: 1 } },
    'POST /appointments/:id/status': {
      fields: { status: 'on_site', at: null },
    },
    'POST /appointments/:id/pin': { fields: { lat: 30, lng: -97 } },
    'POST /follow-ups': {
      fields: {
        ...followUp,
        leadId,
        ...buildBlankFields('id', 'quoteId', 'jobId'),
      },
    },
    'PATCH /follow-ups/:id': { fields: followUp },
    'POST /follow-ups/:id/complete': { fields: { outcome: null, at: null } },
    'POST /quotes': { fields: { ...quoteFields, id: null, leadId } },
    'PATCH /quotes/:id': {
      fields: { ...PROPOSAL, version, kind: 'sections', sections: [SECTION] },
    },
    'POST /quotes/:id/send': { fields: { version } },
    'POST /quotes/:id/accept': {
      fields: { ...SELECTION, total: null, at: null },
    },
    'POST /quotes/:id/decline': { fields: { reason: null, at: null } },
    'POST /quotes/:id/signatures': {
      fields: {
        ...SIGNATURE,
        ...SELECTION,
        id: null,
        content: {
          ...quoteFields,
          customerName: 'Theo Brandt',
          photos: [{ id: ids.photos, width: 640, caption: null }],
        },
      },
    },
    'POST /threads/:id/messages': {
      fields: {
        id: null,
        body: 'Hello',
        photoIds: [ids.photos],
        internal: false,
      },
    },
    'POST /threads/:id/read': { fields: { sequence: 1 } },
    'POST /photos': {
      fields: {
        leadId,
        ...buildBlankFields('id', 'purpose', 'stage', 'caption', 'takenAt'),
      },
      file: jpeg,
    },
    'PATCH /photos/:id': {
      fields: {
        annotations: [{ kind: 'arrow', x1: 0.1, y1: 0.1, x2: 0.5, y2: 0.5 }],
        ...buildBlankFields('caption', 'stage', 'isShared'),
      },
    },
  };
};
