// Sends the requests that must take effect once to both servers at the same time.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import times from 'lodash-es/times.js';
import { createApiClient } from '../dev/server/apiClient.js';
import {
  createOwner,
  generateEmail,
  TEST_PASSWORD,
} from '../test/support/accounts.js';
import { EMERGENCY_REQUEST } from '../test/support/intake.js';
import { getJob, recordPayment } from '../test/support/jobs.js';
import { createLead, listAllLeads } from '../test/support/leads.js';
import {
  createJob,
  createSentQuote,
  SIMPLE_ROOF,
} from '../test/support/quotes.js';
import { assertGaplessNumbers } from './assertGaplessNumbers.js';

const REQUEST_COUNT = 6;

const runInParallel = callback => Promise.all(times(REQUEST_COUNT, callback));

export const defineRaceTests = ({ servers }, { roundCount }) => {
  const getServerUrl = index => servers[index % servers.length].url;

  /** `runRace(owner, post)` gets a new company in each round. `post(index, …)` picks a server by `index`. */
  const defineRace = (title, runRace) =>
    test(title, async () => {
      for (let round = 0; round < roundCount; round += 1) {
        const owner = await createOwner(servers[0]);
        await runRace(owner, (index, ...request) =>
          createApiClient(getServerUrl(index), owner.token).request(
            'POST',
            ...request,
          ),
        );
      }
    });

  defineRace(
    'repeats of a website request make one lead',
    async (owner, post) => {
      const { intakeKey } = await owner.api.post('/company/intake-key');
      await runInParallel(index =>
        post(index, `/intake?key=${intakeKey}`, EMERGENCY_REQUEST),
      );
      assert.equal((await listAllLeads(owner)).length, 1);
    },
  );

  defineRace('quotes get gapless numbers', async (owner, post) => {
    const leads = await runInParallel(() => createLead(owner));
    const responses = await runInParallel(index =>
      post(index, '/quotes', { ...SIMPLE_ROOF, leadId: leads[index].id }),
    );
    assertGaplessNumbers(responses.map(({ body }) => body));
  });

  defineRace('invoices stay within the contract', async (owner, post) => {
    const job = await createJob(owner);
    const responses = await runInParallel(index =>
      post(index, `/jobs/${job.id}/invoices`, {
        kind: 'progress',
        amount: '4,000',
      }),
    );
    assert.deepEqual(countBy(responses, 'status'), {
      201: 2,
      400: REQUEST_COUNT - 2,
    });
  });

  defineRace(
    'acceptance by staff and by link makes one job',
    async (owner, post) => {
      const { id, pageUrl, revision, total } = await createSentQuote(owner);
      const signByLink = index =>
        fetch(`${getServerUrl(index)}${new URL(pageUrl).pathname}/signature`, {
          method: 'POST',
          body: new URLSearchParams({
            revision,
            total,
            signerName: 'Theo Brandt',
            consent: 'on',
          }),
        });
      const responses = await runInParallel(index =>
        index < REQUEST_COUNT / 2
          ? signByLink(index)
          : post(index, `/quotes/${id}/accept`),
      );
      assert.ok(responses.every(({ status }) => status < 500));
      assert.equal((await owner.api.get('/jobs')).items.length, 1);
      assert.equal((await owner.api.get('/customers')).items.length, 1);
    },
  );

  defineRace('an invite admits one person', async (owner, post) => {
    const { url } = await owner.api.post('/invites', {
      email: generateEmail(),
    });
    const responses = await runInParallel(index =>
      post(index, '/auth/sign-up', {
        inviteToken: url.split('/').at(-1),
        name: 'Priya Nair',
        password: TEST_PASSWORD,
      }),
    );
    assert.deepEqual(countBy(responses, 'status'), {
      201: 1,
      404: REQUEST_COUNT - 1,
    });
  });

  const definePaymentRace = (title, { fields, headers, expectedPaidTotal }) =>
    defineRace(title, async (owner, post) => {
      const job = await createJob(owner);
      await recordPayment(owner, job, '150');
      const payment = { amount: '100.01', method: 'check', ...fields };
      await runInParallel(index =>
        post(index, `/jobs/${job.id}/payments`, payment, headers),
      );
      assert.equal((await getJob(owner, job)).paidTotal, expectedPaidTotal);
    });

  definePaymentRace('separate payments all count', {
    expectedPaidTotal: '750.06',
  });
  definePaymentRace('payments with one id count once', {
    fields: { id: randomUUID() },
    expectedPaidTotal: '250.01',
  });
  definePaymentRace('payments with one Idempotency-Key count once', {
    headers: { 'idempotency-key': randomUUID() },
    expectedPaidTotal: '250.01',
  });
  definePaymentRace('refunds stay within what was paid', {
    fields: { kind: 'refund' },
    expectedPaidTotal: '49.99',
  });
};
