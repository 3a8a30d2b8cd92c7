// One suite for the real server and its in-memory stand-in, so that they cannot drift apart.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import axios from 'axios';
import pick from 'lodash-es/pick.js';
import { generateEmail, TEST_PASSWORD } from '../support/accounts.js';
import { buildTimeRange, createAppointment } from '../support/appointments.js';
import { EMERGENCY_REQUEST } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import {
  createAxiosApi,
  signUpWithAxios,
} from '../support/memoryServer/axiosAccounts.js';
import { createMemoryServer } from '../support/memoryServer/memoryServer.js';
import { listMessages, sendMessage } from '../support/messages.js';
import {
  acceptQuote,
  createJob,
  createQuote,
  sendQuote,
} from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const realServer = await startTestServer();
after(realServer.close);

const AXIOS_CONFIGS = {
  'real server': { baseURL: `${realServer.url}/api/v1`, proxy: false },
  'in-memory server': { adapter: createMemoryServer().httpAdapter },
};

const assertFields = (record, expectedFields) =>
  assert.deepEqual(pick(record, Object.keys(expectedFields)), expectedFields);

const assertRefused = (request, expectedStatus, expectedBody) =>
  assert.rejects(request, ({ response }) => {
    assert.equal(response.status, expectedStatus);
    assertFields(response.data, expectedBody);
    return true;
  });

for (const [serverName, axiosConfig] of Object.entries(AXIOS_CONFIGS)) {
  describe(serverName, () => {
    const publicApi = createAxiosApi(axiosConfig);
    const signUp = () => signUpWithAxios(axiosConfig);
    const getLeadStatus = async (owner, leadId) =>
      (await owner.api.get(`/leads/${leadId}`)).status;

    test('sign-up returns an owner and a company with default prices', async () => {
      const { user, company } = await signUp();
      assertFields(
        { ...user, ...company },
        {
          role: 'owner',
          notifyLeadMinutes: 60,
          pricePerSquareDefault: '400.00',
          taxPct: '0.000',
        },
      );
    });

    test('wrong credentials are refused', () =>
      assertRefused(
        publicApi.post('/auth/sign-in', {
          email: generateEmail(),
          password: TEST_PASSWORD,
        }),
        401,
        { code: 'wrong_credentials' },
      ));

    test('a token stops working after sign-out', async () => {
      const { api } = await signUp();
      await api.post('/auth/sign-out');
      await assertRefused(api.get('/leads'), 401, { code: 'signed_out' });
    });

    test('a token reports a closed account after a deletion request', async () => {
      const { api } = await signUp();
      await api.post('/deletion-request', { password: TEST_PASSWORD });
      await assertRefused(api.get('/leads'), 401, { code: 'account_closed' });
    });

    test('a repeated website request yields one scored lead', async () => {
      const { api } = await signUp();
      const headers = {
        'x-intake-key': (await api.post('/company/intake-key')).intakeKey,
      };
      await publicApi.post('/intake', EMERGENCY_REQUEST, headers);
      await publicApi.post('/intake', EMERGENCY_REQUEST, headers);
      const { items } = await api.get('/leads');
      assert.deepEqual(
        items.map(lead => [lead.score, lead.source, lead.readAt]),
        [[75, 'website', null]],
      );
    });

    test('creating a record answers 201', async () => {
      const { token } = await signUp();
      const response = await axios.post(
        '/customers',
        { name: 'Hal' },
        { ...axiosConfig, headers: { authorization: `Bearer ${token}` } },
      );
      assert.equal(response.status, 201);
    });

    test('invalid input names its field', async () =>
      assertRefused(createLead(await signUp(), { name: '' }), 400, {
        code: 'invalid',
        fields: { name: 'Name is required.' },
      }));

    test('another company’s record is not found', async () => {
      const lead = await createLead(await signUp());
      await assertRefused((await signUp()).api.get(`/leads/${lead.id}`), 404, {
        code: 'not_found',
      });
    });

    test('a replayed Idempotency-Key returns the first result', async () => {
      const { api } = await signUp();
      const headers = { 'idempotency-key': randomUUID() };
      assert.deepEqual(
        await api.post('/leads', { name: 'Hal' }, headers),
        await api.post('/leads', { name: 'Hal' }, headers),
      );
    });

    test('a replayed id returns the first record', async () => {
      const owner = await signUp();
      const lead = await createLead(owner, { id: randomUUID() });
      assert.deepEqual(
        await createLead(owner, { id: lead.id, name: 'Other' }),
        lead,
      );
    });

    test('the change feed returns only what changed since its cursor', async () => {
      const owner = await signUp();
      const lead = await createLead(owner);
      const { cursor } = await owner.api.get('/changes');
      const editedLead = await owner.api.patch(`/leads/${lead.id}`, {
        urgency: 'soon',
      });
      assertFields(await owner.api.get('/changes', { cursor }), {
        reset: false,
        changed: { leads: [editedLead] },
        removed: {},
      });
    });

    test('an overlap is refused until it is confirmed', async () => {
      const owner = await signUp();
      await createAppointment(owner);
      const overlappingTimes = buildTimeRange('10:30', '11:30');
      await assertRefused(createAppointment(owner, overlappingTimes), 409, {
        code: 'overlap',
      });
      assertFields(
        await createAppointment(owner, {
          ...overlappingTimes,
          confirmOverlap: true,
        }),
        { version: 1, contactName: 'Theo Brandt' },
      );
    });

    test('an edit of an older version is refused', async () => {
      const owner = await signUp();
      const path = `/appointments/${(await createAppointment(owner)).id}`;
      await owner.api.patch(path, { version: 1, notes: 'First' });
      await assertRefused(
        owner.api.patch(path, { version: 1, notes: 'Second' }),
        409,
        { code: 'stale_version', currentVersion: 2 },
      );
    });

    test('a status command leaves the version unchanged', async () => {
      const owner = await signUp();
      const { id } = await createAppointment(owner);
      assertFields(
        await owner.api.post(`/appointments/${id}/status`, {
          status: 'en_route',
        }),
        { status: 'en_route', version: 1 },
      );
    });

    test('a quote is numbered and priced', async () =>
      assertFields(await createQuote(await signUp()), {
        number: 'Q-0001',
        status: 'draft',
        squares: '24.6',
        total: '9840.00',
        version: 1,
      }));

    test('sending a quote makes its lead quoted', async () => {
      const owner = await signUp();
      const quote = await createQuote(owner);
      await sendQuote(owner, quote);
      assert.equal(await getLeadStatus(owner, quote.leadId), 'quoted');
    });

    test('a declined quote has that status', async () => {
      const owner = await signUp();
      const quote = await sendQuote(owner, await createQuote(owner));
      assertFields(await owner.api.post(`/quotes/${quote.id}/decline`), {
        status: 'declined',
      });
    });

    test('accepting a quote twice creates one pending job', async () => {
      const owner = await signUp();
      const quote = await createQuote(owner);
      await acceptQuote(owner, quote);
      await acceptQuote(owner, quote);
      const { items } = await owner.api.get('/jobs');
      assert.deepEqual(
        items.map(job => [job.status, job.balance]),
        [['pending', '9840.00']],
      );
    });

    test('a job’s status can be changed', async () => {
      const owner = await signUp();
      const { id } = await createJob(owner);
      assertFields(
        await owner.api.post(`/jobs/${id}/status`, { status: 'on_hold' }),
        { status: 'on_hold' },
      );
    });

    test('a thread lists its messages newest first', async () => {
      const owner = await signUp();
      const lead = await createLead(owner);
      await sendMessage(owner, lead.id, { body: 'First' });
      await sendMessage(owner, lead.id, { body: 'Second' });
      assert.deepEqual(
        (await listMessages(owner, lead.id)).map(message => message.body),
        ['Second', 'First'],
      );
    });

    test('a Team-only note does not make a lead contacted', async () => {
      const owner = await signUp();
      const lead = await createLead(owner);
      await sendMessage(owner, lead.id, { internal: true });
      assert.equal(await getLeadStatus(owner, lead.id), 'new');
    });
  });
}
