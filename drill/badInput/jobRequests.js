// Valid requests for jobs and their money. validRequests.js describes an entry.
import {
  buildTimeRange,
  getRelativeDate,
} from '../../test/support/appointments.js';
import { DECKING_ITEM } from '../../test/support/jobs.js';
import { buildBlankFields } from './buildBlankFields.js';
import { SIGNATURE } from './records.js';

const REASON = { reason: 'Entered twice' };
const ENTRY = { id: null, amount: '10' };

export const buildJobRequests = ({ ids, install, completedJob }) => {
  const crewIds = [ids.users];
  const changeOrder = {
    title: 'Decking',
    lineItems: [DECKING_ITEM],
    photoIds: [ids.photos],
    notes: null,
  };
  const [installDay] = install.appointments;
  const laterDate = getRelativeDate(20);
  return {
    'PATCH /jobs/:id': {
      fields: { status: 'in_progress', crewIds, notes: null },
    },
    'POST /jobs/:id/address': { fields: { address: '29 Limestone Ct' } },
    'POST /jobs/:id/status': { fields: { status: 'in_progress', at: null } },
    'POST /jobs/:id/cancel': { fields: { ...REASON, charge: '10' } },
    'GET /jobs/:id/certificate': { params: [completedJob.id] },
    'POST /jobs/:id/certificate/send': { params: [completedJob.id] },
    'POST /jobs/:id/installs': {
      fields: {
        date: laterDate,
        dayCount: 2,
        workWeek: 'every_day',
        startTime: '07:00',
        endTime: '17:00',
        crewIds,
        ...buildBlankFields('id', 'notes'),
      },
    },
    'POST /jobs/:id/installs/:installId/delay': {
      fields: {
        at: null,
        moves: [
          {
            id: installDay.id,
            previousStartAt: installDay.startAt,
            ...buildTimeRange('07:00', '17:00', laterDate),
          },
        ],
      },
    },
    'POST /jobs/:id/payments': {
      fields: {
        ...ENTRY,
        method: 'cash',
        ...buildBlankFields('kind', 'paymentDate', 'reference'),
      },
    },
    'POST /jobs/:id/payments/:entryId/void': { fields: REASON },
    'POST /jobs/:id/invoices': {
      fields: { ...ENTRY, kind: 'progress', dueDate: null, note: null },
    },
    'POST /jobs/:id/invoices/:entryId/void': { fields: REASON },
    'POST /jobs/:id/change-orders': { fields: { ...changeOrder, id: null } },
    'PATCH /change-orders/:id': { fields: { ...changeOrder, version: 1 } },
    'POST /change-orders/:id/sign': {
      fields: { ...SIGNATURE, content: changeOrder },
    },
    'POST /job-costs/:id/items': {
      fields: { ...ENTRY, category: null, description: null },
    },
    'PATCH /insurance-claims/:id': {
      fields: {
        carrier: 'Lone Oak',
        replacementCost: '9,000',
        ...buildBlankFields(
          'dateOfLoss',
          'adjusterPhone',
          'adjusterEmail',
          'depreciation',
          'deductible',
        ),
      },
    },
    'POST /insurance-claims/:id/supplements': {
      fields: { ...ENTRY, description: 'Drip edge', status: null },
    },
    'POST /insurance-claims/:id/checks': {
      fields: { ...ENTRY, receivedDate: getRelativeDate(-1), reference: null },
    },
    'PATCH /jobs/:id/materials': {
      fields: {
        version: 2,
        quantityOverrides: { shingles: 80 },
        extraItems: [{ description: 'Pipe boots', quantity: 2, unit: 'each' }],
        ...buildBlankFields('eaveFt', 'ridgeFt', 'shingleColor'),
      },
    },
    'POST /jobs/:id/materials/send': {
      fields: {
        supplierEmail: 'orders@example.com',
        ...buildBlankFields('deliveryDate', 'deliveryNote'),
      },
    },
  };
};
