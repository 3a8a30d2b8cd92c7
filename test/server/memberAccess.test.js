// Walks every registered API route as members who may see none, or only a part, of one project.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import uniq from 'lodash-es/uniq.js';
import { createMember, createOwner } from '../support/accounts.js';
import { collectApiRoutes } from '../support/apiRoutes.js';
import { buildTimeRange } from '../support/appointments.js';
import { readCompanyRows } from '../support/companyRows.js';
import {
  createMarkedProject,
  MARKED_CONTACT,
  MARKERS,
} from '../support/markedProject.js';
import { uploadPhoto } from '../support/photos.js';
import { SIMPLE_ROOF } from '../support/quotes.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

// The table that holds a path's `:id`, where it is not named after the path's first segment.
const TABLE_BY_SEGMENT = {
  forwarded: 'photos',
  threads: 'leads',
  'material-lists': 'jobs',
};
const COMPANY_WIDE_PATH = /^\/(users|quote-terms|account)\b/;
const PRIVATE_TEXTS = [...Object.values(MARKERS), MARKED_CONTACT.phone];

const allRoutes = collectApiRoutes();
const server = await startTestServer();
after(() => server.close());
const memberRoutes = allRoutes.filter(route => !route.access);

const owner = await createOwner(server);
const assignee = await createMember(server, owner);
const crewMember = await createMember(server, owner);
const colleague = await createMember(server, owner);
const formerAssignee = await createMember(server, owner);
const colleagueConnection = await connectSocket(server.url, colleague.token);

const job = await createMarkedProject(owner, {
  assigneeId: formerAssignee.user.id,
  crewIds: [formerAssignee.user.id, crewMember.user.id, assignee.user.id],
});
await server.worker.runTask('notifyDueFollowUps');
await server.worker.runQueuedTasks();
await owner.api.patch(`/leads/${job.leadId}`, { assigneeId: assignee.user.id });
await owner.api.patch(`/jobs/${job.id}`, { crewIds: [crewMember.user.id] });

const rowsByTable = await readCompanyRows(server, owner.company.id);
const references = {
  leadId: job.leadId,
  customerId: job.customerId,
  jobId: job.id,
  quoteId: job.quoteId,
};
const nestedParams = {
  entryId: (await owner.api.get(`/jobs/${job.id}/invoices`)).items[0].id,
  signatureId: (await owner.api.get(`/quotes/${job.quoteId}`)).signatures[0].id,
  installId: rowsByTable.appointments.find(row => row.installId).installId,
  size: 'full',
};
// Valid for most routes, so that a request reaches the access check and not just validation.
const requestBody = {
  ...SIMPLE_ROOF,
  ...buildTimeRange('20:00', '21:00'),
  assigneeId: colleague.user.id,
  name: 'Changed',
  phone: '5125550100',
  body: 'Changed',
  title: 'Changed',
  type: 'repair',
  amount: '1',
  version: 1,
  dueAt: job.createdAt,
};

const listRecordUrls = path => {
  const segment = path.split('/')[1];
  const table = TABLE_BY_SEGMENT[segment] ?? segment.replaceAll('-', '_');
  assert.ok(rowsByTable[table]?.length, `createMarkedProject has no ${table}`);
  return rowsByTable[table].map(({ id }) =>
    path.replace(/:(\w+)/g, (match, name) => nestedParams[name] ?? id),
  );
};

const listQueryUrls = path =>
  [
    '',
    'status=all',
    'owed=invoiced',
    `q=${MARKERS.schedule}`,
    `q=${MARKED_CONTACT.phone}`,
    `phone=${MARKED_CONTACT.phone}`,
    `email=${MARKED_CONTACT.email}`,
    ...Object.entries(references).map(entry => entry.join('=')),
  ].map(query => `${path}?${query}`);

const isProjectRecordPath = path =>
  path.includes(':id') && !COMPANY_WIDE_PATH.test(path);

// Drops the name and address that an appointment shows to everyone.
const omitScheduleFields = (key, value) =>
  value?.startAt ? { ...value, contactName: null, address: null } : value;

/** Resolves to `{ [text]: paths }` for each of PRIVATE_TEXTS that a GET route shows to the account. */
const findReadableTexts = async ({ api }) => {
  const pathsByText = {};
  for (const { path } of memberRoutes.filter(route => route.method === 'GET')) {
    const urls = isProjectRecordPath(path)
      ? listRecordUrls(path)
      : listQueryUrls(path);
    const responses = await Promise.all(
      urls.map(url => api.request('GET', url)),
    );
    const json = JSON.stringify(
      responses
        .map(response => response.body)
        .filter(body => !Buffer.isBuffer(body)),
      omitScheduleFields,
    );
    for (const text of PRIVATE_TEXTS.filter(marker => json.includes(marker))) {
      (pathsByText[text] ??= []).push(path);
    }
  }
  return pathsByText;
};

/** Resolves to the requests to `routes` that were not answered with `expectedStatus`. */
const listUnexpectedStatuses = async ({ api }, routes, expectedStatus) => {
  assert.ok(routes.length > 0);
  const unexpectedStatuses = [];
  for (const { method, path } of routes) {
    for (const url of listRecordUrls(path)) {
      const body = method === 'GET' ? undefined : requestBody;
      const { status } = await api.request(method, url, body);
      if (status !== expectedStatus) {
        unexpectedStatuses.push(`${method} ${path}: ${status}`);
      }
    }
  }
  return unexpectedStatuses;
};

const listRecordRoutes = pathPattern =>
  memberRoutes.filter(
    ({ path }) => isProjectRecordPath(path) && pathPattern.test(path),
  );

const SHARED_TEXTS = [
  MARKERS.schedule,
  MARKERS.leadOrJob,
  MARKED_CONTACT.phone,
];

for (const { description, account, expectedTexts, hiddenPath } of [
  {
    description: 'a colleague',
    account: colleague,
    expectedTexts: [],
    hiddenPath: /^\/(?!appointments)/,
  },
  {
    description: 'a former assignee and crew member',
    account: formerAssignee,
    expectedTexts: [],
    // A signature that they took offline is still stored.
    hiddenPath: /^\/(?!appointments|quotes\/:id\/signatures$)/,
  },
  {
    description: 'the lead’s assignee',
    account: assignee,
    expectedTexts: [...SHARED_TEXTS, MARKERS.lead],
    hiddenPath: /^\/(jobs|change-orders|material-lists)/,
  },
  {
    description: 'a crew member',
    account: crewMember,
    expectedTexts: [...SHARED_TEXTS, MARKERS.job],
    // The crew's calls to the customer are logged on the lead.
    hiddenPath: /^\/(quotes|leads(?!.*calls))/,
  },
]) {
  test(`${description} reads only their own part, in lists, search, the feed and notifications`, async () => {
    const pathsByText = await findReadableTexts(account);
    assert.deepEqual(
      new Set(Object.keys(pathsByText)),
      new Set(expectedTexts),
      JSON.stringify(pathsByText),
    );
  });

  test(`${description} gets 404 from every route of a record that is not theirs`, async () => {
    assert.deepEqual(
      await listUnexpectedStatuses(account, listRecordRoutes(hiddenPath), 404),
      [],
    );
  });
}

test('a colleague gets 403 from every write to an appointment', async () => {
  const routes = listRecordRoutes(/^\/appointments/).filter(
    route => route.method !== 'GET',
  );
  assert.deepEqual(await listUnexpectedStatuses(colleague, routes, 403), []);
});

test('a colleague’s counts leave the project out', async () => {
  const otherOwner = await createOwner(server);
  for (const path of ['/leads/count?status=all', '/receivables']) {
    assert.deepEqual(
      await colleague.api.get(path),
      await otherOwner.api.get(path),
    );
  }
});

test('a colleague cannot add a photo to the project', async () => {
  await assert.rejects(uploadPhoto(colleague, { leadId: job.leadId }), /404/);
});

test('a colleague’s socket names no lead, quote, job or message', async () => {
  const { collectionNames } = colleagueConnection;
  // Events arrive in commit order, so this one is the last.
  await owner.api.patch('/account', { name: 'Dana R.' });
  await waitUntil(() => collectionNames.at(-1) === 'users');
  // Every member is told to drop a customer that gets a lead, which ends its being unassigned.
  assert.deepEqual(uniq(collectionNames).sort(), [
    'appointments',
    'customers',
    'users',
  ]);
});

test('a colleague who names the project’s ids in request bodies', async testContext => {
  const projectIds = Object.values(references);
  const bodies = [
    { ids: projectIds, leadIds: projectIds },
    ...projectIds.map(id => ({ id })),
    ...Object.entries(references).map(([key, id]) => ({ [key]: id })),
  ];
  const routes = memberRoutes.filter(
    ({ method, path }) =>
      method === 'POST' && !/:|^\/(auth|account|deletion)/.test(path),
  );
  const { cursor } = await owner.api.get('/changes');
  for (const { path } of routes) {
    for (const body of bodies) {
      await colleague.api.request('POST', path, { ...requestBody, ...body });
    }
  }

  await testContext.test('saves only new contacts of their own', async () => {
    const { changed } = await owner.api.get(`/changes?cursor=${cursor}`);
    const otherRecords = Object.values(changed)
      .flat()
      .filter(
        record =>
          record.name !== requestBody.name || record.email || record.customerId,
      );
    assert.deepEqual(otherRecords, []);
  });

  await testContext.test('still reads nothing of the project', async () => {
    assert.deepEqual(await findReadableTexts(colleague), {});
  });
});
