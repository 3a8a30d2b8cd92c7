// Walks every registered API route, so a route added later is covered without editing this file.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import snakeCase from 'lodash-es/snakeCase.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { createMember, createOwner } from '../support/accounts.js';
import { collectApiRoutes } from '../support/apiRoutes.js';
import { buildTimeRange, getRelativeDate } from '../support/appointments.js';
import { readCompanyRows } from '../support/companyRows.js';
import { signInToDemo } from '../support/demo.js';
import { uploadImport } from '../support/imports.js';
import { SIMPLE_ROOF } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const routes = collectApiRoutes();
const server = await startTestServer();
after(server.close);

const demoOwner = await signInToDemo(server);
await uploadImport(demoOwner, 'Name,Phone\nAnn Lee,5125550101');
const protectedRoutes = routes.filter(route => route.access !== 'public');

const readDemoRows = () => readCompanyRows(server, demoOwner.company.id);

const fillParams = (path, id) =>
  path.replace(':size', 'full').replace(':name', 'sold').replace(/:\w+/g, id);

const listUnexpectedStatuses = async (api, checkedRoutes, expectedStatus) => {
  const unexpectedStatuses = [];
  for (const { method, path } of checkedRoutes) {
    const { status } = await api.request(
      method,
      fillParams(path, demoOwner.user.id),
    );
    if (status !== expectedStatus) {
      unexpectedStatuses.push(`${method} ${path}: ${status}`);
    }
  }
  return unexpectedStatuses;
};

test('only the expected routes are public', () => {
  assert.deepEqual(
    routes
      .filter(route => route.access === 'public')
      .map(route => route.path)
      .sort(),
    [
      '/auth/end-session',
      '/auth/invites/:token',
      '/auth/password-reset',
      '/auth/password-reset/confirm',
      '/auth/sign-in',
      '/auth/sign-up',
      '/health',
      '/intake',
    ],
  );
});

test('every other route answers a signed-out caller with 401', async () => {
  assert.deepEqual(
    await listUnexpectedStatuses(
      createApiClient(server.url),
      protectedRoutes,
      401,
    ),
    [],
  );
});

test('every owner-only route answers a member with 403', async () => {
  const { api } = await createMember(server, demoOwner);
  assert.deepEqual(
    await listUnexpectedStatuses(
      api,
      routes.filter(route => route.access === 'owner'),
      403,
    ),
    [],
  );
});

test('no route lets another company read or change a record', async () => {
  const rowsBefore = await readDemoRows();
  const outsider = await createOwner(server);
  const job = rowsBefore.jobs.find(({ status }) => status === 'in_progress');
  const references = {
    leadId: job.leadId,
    customerId: job.customerId,
    jobId: job.id,
  };
  const query = new URLSearchParams({
    q: 'priya',
    email: 'priya.nair@example.com',
    from: '2000-01-01',
    to: getRelativeDate(1),
  });
  // Valid for most routes, so that a request reaches the access check and not just validation.
  const body = {
    ...SIMPLE_ROOF,
    ...buildTimeRange('10:00', '11:00'),
    ...references,
    leadIds: [job.leadId],
    ids: rowsBefore.notifications.map(({ id }) => id),
    assigneeId: outsider.user.id,
    name: 'Changed',
    notes: 'Changed',
    body: 'Changed',
    reason: 'Changed',
    type: 'repair',
    amount: '1',
    method: 'cash',
    version: 1,
    dueAt: job.createdAt,
  };

  const leaks = [];
  for (const { method, path } of protectedRoutes.filter(
    route => route.path !== '/auth/sign-out',
  )) {
    const namesRecord = /:(?!name)/.test(path);
    const tableRowId =
      rowsBefore[snakeCase(path.split('/:')[0].split('/').at(-1))]?.[0]?.id;
    const urls = namesRecord
      ? [...new Set([tableRowId ?? job.id, job.id, job.leadId])].map(id =>
          fillParams(path, id),
        )
      : ['', query, ...Object.entries(references).map(entry => entry.join('='))]
          .slice(0, method === 'GET' ? undefined : 1)
          .map(search => `${fillParams(path)}?${search}`);
    for (const url of urls) {
      const response = await outsider.api.request(
        method,
        url,
        method === 'GET' ? undefined : body,
      );
      const responseText = Buffer.isBuffer(response.body)
        ? String(response.body)
        : JSON.stringify(response.body);
      const isEmptyResult = response.status >= 400 || responseText === '{}';
      if (
        response.status >= 500 ||
        /Priya|Juniper|Lone Oak|Ann Lee/.test(responseText) ||
        responseText.includes(demoOwner.company.id) ||
        (namesRecord && !isEmptyResult)
      ) {
        leaks.push(
          `${method} ${path}: ${response.status} ${responseText.slice(0, 100)}`,
        );
      }
    }
  }
  assert.deepEqual(leaks, []);
  assert.deepEqual(await readDemoRows(), rowsBefore);
});
