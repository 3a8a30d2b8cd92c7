import {
  buildSearchIndex,
  searchDevice,
} from '../../src/services/searchService';

const job = {
  id: 'job',
  leadId: 'lead',
  customerName: 'Priya Nair',
  invoices: [{ number: 'INV-0042' }],
};
const searchIndex = buildSearchIndex({
  jobs: { job },
  insuranceClaims: { lead: { id: 'lead', claimNumber: 'LO-48213' } },
});

test('the device finds a job by an invoice’s number', () => {
  expect(searchDevice(searchIndex, 'inv 42').results.jobs).toEqual([job]);
});

test('the device finds a claim by its number, under its job’s customer', () => {
  expect(
    searchDevice(searchIndex, 'lo48213').results.insuranceClaims,
  ).toMatchObject([{ id: 'lead', customerName: 'Priya Nair' }]);
});
