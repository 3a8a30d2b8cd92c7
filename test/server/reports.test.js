// The expected figures are worked out from the table below, not by the code under test.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { acceptQuote, createJob, createQuote } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

server.clock.setTime('2027-01-25T00:00:00Z');
const owner = await createOwner(server);
const member = await createMember(server, owner);

const LEADS = [
  // 23:30 on January 31 in Chicago.
  {
    name: 'Ames',
    at: '2027-02-01T05:30Z',
    source: 'website',
    assignee: owner,
    callMinutes: 5,
    pricePerSquare: '400',
  },
  {
    name: 'Brandt',
    at: '2027-02-02T15:00Z',
    source: 'website',
    assignee: owner,
    callMinutes: 40,
    pricePerSquare: '399.99',
  },
  {
    name: 'Cole',
    at: '2027-02-03T15:00Z',
    source: 'referral',
    assignee: member,
    callMinutes: 300,
    pricePerSquare: '350',
  },
  {
    name: 'Dunn',
    at: '2027-02-04T15:00Z',
    source: 'website',
    assignee: member,
    callMinutes: 10,
    lostReason: 'Price',
  },
  {
    name: 'Estes',
    at: '2027-02-05T15:00Z',
    source: 'phone',
    assignee: member,
    lostReason: 'price',
  },
  { name: '=Fox', at: '2027-02-06T15:00Z', source: 'website' },
];

const jobs = [];
for (const {
  name,
  at,
  source,
  assignee,
  callMinutes,
  pricePerSquare,
  lostReason,
} of LEADS) {
  server.clock.setTime(at);
  const lead = await createLead(owner, {
    name,
    source,
    assigneeId: assignee?.user.id,
  });
  if (callMinutes) {
    server.clock.advance(callMinutes * MINUTE_MS);
    await owner.api.post(`/leads/${lead.id}/calls`);
  }
  if (pricePerSquare) {
    jobs.push(await createJob(owner, { leadId: lead.id, pricePerSquare }));
  }
  if (lostReason) {
    await owner.api.post(`/leads/${lead.id}/status`, {
      status: 'lost',
      lostReason,
    });
  }
}
for (const payment of [
  { amount: '3000', paymentDate: '2027-01-31' },
  { amount: '1000.10', paymentDate: '2027-02-02' },
  { amount: '200', paymentDate: '2027-02-03', kind: 'refund' },
]) {
  await owner.api.post(`/jobs/${jobs[0].id}/payments`, {
    method: 'check',
    ...payment,
  });
}

const PERIOD = 'from=2027-01-01&to=2027-02-28';

const EXPECTED_FIGURES = {
  sold: ['Jan 2027: 1, 9840.00', 'Feb 2027: 2, 18449.75'],
  collected: ['Jan 2027: 1, 3000.00', 'Feb 2027: 2, 800.10'],
  funnel: ['Leads: 6', 'Contacted: 4', 'Scheduled: 3', 'Quoted: 3', 'Won: 3'],
  sources: ['Website: 4, 2', 'Phone call: 1, 0', 'Referral: 1, 1'],
  'close-rate': ['Dana Reyes: 2, 2', 'Luis Ortega: 3, 1', 'Unassigned: 1, 0'],
  'response-time': [
    'Within 15 minutes: 2',
    'Within an hour: 1',
    'Within a day: 1',
    'After a day: 0',
    'Not contacted yet: 1',
  ],
  'lost-reasons': ['Price: 2'],
};

const formatFigure = ({ label, count, wonCount, amount }) =>
  `${label}: ${[count, wonCount, amount].filter(value => value !== undefined).join(', ')}`;

for (const [reportName, expectedFigures] of Object.entries(EXPECTED_FIGURES)) {
  test(`the ${reportName} report has the expected figures`, async () => {
    const { rows } = await owner.api.get(`/reports/${reportName}?${PERIOD}`);
    assert.deepEqual(rows.map(formatFigure), expectedFigures);
  });

  test(`each figure of the ${reportName} report lists the records that it counts`, async () => {
    for (const { key, count } of (
      await owner.api.get(`/reports/${reportName}?${PERIOD}`)
    ).rows) {
      assert.equal(
        (
          await owner.api.get(
            `/reports/${reportName}/records?${PERIOD}&key=${key}`,
          )
        ).items.length,
        count,
      );
    }
  });
}

test('a period ends at midnight in the company’s time zone', async () => {
  const { items } = await owner.api.get(
    '/reports/sources/records?from=2027-01-01&to=2027-01-31',
  );
  assert.deepEqual(
    items.map(item => item.name),
    ['Ames'],
  );
});

test('figures download as CSV', async () => {
  const csv = String(await owner.api.get(`/reports/sold/csv?${PERIOD}`));
  assert.equal(
    csv,
    '\ufeffGroup,Count,Amount\r\nJan 2027,1,9840.00\r\nFeb 2027,2,18449.75\r\n',
  );
});

test('a name that looks like a formula stays text in the records CSV', async () => {
  assert.match(
    String(await owner.api.get(`/reports/sources/records/csv?${PERIOD}`)),
    /2027-02-06,"'=Fox"/,
  );
});

test('months with no sales are listed up to the current month', async () => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  const { rows } = await owner.api.get(
    '/reports/sold?from=2027-02-01&to=2027-12-31',
  );
  assert.deepEqual(rows.map(formatFigure), [
    'Feb 2027: 2, 18449.75',
    'Mar 2027: 0, 0.00',
  ]);
});

test('a sale made offline counts in the month in which it was made', async () => {
  server.clock.setTime('2027-01-31T15:00Z');
  const seller = await createOwner(server);
  const quote = await createQuote(seller);
  server.clock.setTime('2027-02-01T15:00Z');
  await acceptQuote(seller, quote, { at: '2027-01-31T22:00:00Z' });
  const { rows } = await seller.api.get(
    '/reports/sold?from=2027-01-01&to=2027-01-31',
  );
  assert.deepEqual(
    rows.map(row => row.amount),
    ['9840.00'],
  );
});
