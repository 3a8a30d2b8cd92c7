// Applies a seeded random sequence of access changes, and checks a member's device after each.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import omit from 'lodash-es/omit.js';
import pick from 'lodash-es/pick.js';
import { selectRecords } from '../../server/access/records.js';
import { createMember, createOwner } from '../support/accounts.js';
import { bookInstall, createAppointment } from '../support/appointments.js';
import { createCustomer, createLead } from '../support/leads.js';
import { createMarkedProject } from '../support/markedProject.js';
import {
  createCustomerLink,
  replyAsCustomer,
  sendMessage,
} from '../support/messages.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const STEP_COUNT = 40;

const server = await startTestServer();
after(() => server.close());

/** Returns `sync()`, which applies the next feed response and resolves to the device's records. */
const createDevice = ({ api }) => {
  let records = {};
  let cursor = '';
  return async () => {
    const feed = await api.get(`/changes?cursor=${cursor}`);
    cursor = feed.cursor;
    records = feed.reset ? {} : records;
    for (const [name, ids] of Object.entries(feed.removed)) {
      ids.forEach(id => delete records[`${name}/${id}`]);
    }
    for (const [name, changedRecords] of Object.entries(feed.changed)) {
      for (const record of changedRecords) {
        records[`${name}/${record.id}`] = record;
      }
    }
    return records;
  };
};

const readVisibleRecords = async ({ company, user }) => {
  const records = {};
  for (const collection of server.app.services.collections) {
    const context = { db: server.db, company, user };
    for (const record of await selectRecords(context, collection)) {
      records[`${collection.name}/${record.id}`] = record;
    }
  }
  return records;
};

const createCustomerWithoutLead = async owner => {
  const { id: customerId } = await createCustomer(owner);
  await createAppointment(owner, { customerId, confirmOverlap: true });
  const photo = await uploadPhoto(owner, { customerId, purpose: 'message' });
  await sendMessage(owner, customerId, { photoIds: [photo.id] });
  const pageUrl = await createCustomerLink(owner, customerId);
  await replyAsCustomer(pageUrl, { body: 'Thanks' });
  return customerId;
};

test('a member’s device holds their whole working set, and nothing that they may not see', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const memberId = member.user.id;
  const job = await createMarkedProject(owner, {
    assigneeId: memberId,
    crewIds: [memberId],
  });
  const otherCustomerId = await createCustomerWithoutLead(owner);
  const otherLead = await createLead(owner);
  const assigneeIds = [memberId, owner.user.id, null];
  const steps = [
    ...assigneeIds.flatMap(assigneeId => [
      () => owner.api.patch(`/leads/${job.leadId}`, { assigneeId }),
      () =>
        owner.api.post('/leads/assign', {
          leadIds: [otherLead.id],
          assigneeId,
        }),
    ]),
    ...[otherCustomerId, job.customerId, null].map(
      customerId => () =>
        owner.api.patch(`/leads/${otherLead.id}`, { customerId }),
    ),
    ...[[owner.user.id], []].map(
      crewIds => () => owner.api.patch(`/jobs/${job.id}`, { crewIds }),
    ),
    () =>
      bookInstall(owner, job.id, {
        crewIds: [memberId],
        dayCount: 1,
        confirmOverlap: true,
      }),
  ];

  const syncDevice = createDevice(member);
  await syncDevice();
  const sampling = { seed: 20270108, numRuns: STEP_COUNT, unbiased: true };
  for (const runStep of fc.sample(fc.constantFrom(...steps), sampling)) {
    await runStep();
    const syncNewDevice = createDevice(member);
    const heldRecords = await syncDevice();
    const heldKeys = Object.keys(heldRecords);
    assert.deepEqual(
      heldRecords,
      pick(await readVisibleRecords(member), heldKeys),
    );
    assert.deepEqual(omit(await syncNewDevice(), heldKeys), {});
  }
});
