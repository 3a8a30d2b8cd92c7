import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { DAY_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import { saveClaim } from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const readChanges = (account, previousFeed) =>
  account.api.get(`/changes?cursor=${previousFeed?.cursor ?? ''}`);
const listLeadIds = feed => feed.changed.leads?.map(lead => lead.id) ?? [];

test('a feed without a cursor returns the working set', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner);
  const feed = await readChanges(owner);
  assert.equal(feed.reset, true);
  assert.deepEqual(feed.changed.leads, [lead]);
});

test('the working set holds an open lead’s claim beside the 1,000 latest', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner);
  await saveClaim(owner, lead.id);
  await server.db.execute(sql`
    WITH lost_leads AS (
      INSERT INTO leads (company_id, name, source, score, score_reasons, status, read_at, search_text, created_at, updated_at)
      SELECT ${owner.company.id}, 'Lost', 'manual', 0, '{}', 'lost', now(), '', now(), now() FROM generate_series(1, 1100)
      RETURNING company_id, id)
    INSERT INTO insurance_claims (company_id, id, carrier, updated_at)
    SELECT company_id, id, 'Lone Oak Mutual', now() + interval '1 hour' FROM lost_leads`);
  const { insuranceClaims } = (await readChanges(owner)).changed;
  assert.equal(insuranceClaims.length, 1001);
  assert.ok(insuranceClaims.some(claim => claim.id === lead.id));
});

test('a feed with a current cursor returns no records', async () => {
  const owner = await createOwner(server);
  await createLead(owner);
  const { cursor, ...feed } = await readChanges(
    owner,
    await readChanges(owner),
  );
  assert.deepEqual(feed, { reset: false, changed: {}, removed: {} });
});

test('a transaction that commits after a later one is still delivered', async () => {
  const owner = await createOwner(server);
  const slowLead = await createLead(owner);
  const feedDuringTransaction = await server.db.runTransaction(async db => {
    await db.execute(
      sql`UPDATE leads SET name = 'Slow' WHERE id = ${slowLead.id}`,
    );
    await createLead(owner);
    return readChanges(owner);
  });
  assert.deepEqual(
    listLeadIds(await readChanges(owner, feedDuringTransaction)),
    [slowLead.id],
  );
});

test('a reassigned lead is removed for its previous assignee', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const lead = await createLead(owner, { assigneeId: member.user.id });
  const firstFeed = await readChanges(member);
  await owner.api.patch(`/leads/${lead.id}`, { assigneeId: owner.user.id });
  assert.deepEqual((await readChanges(member, firstFeed)).removed.leads, [
    lead.id,
  ]);
});

test('a member’s feed never mentions a colleague’s lead', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const colleague = await createMember(server, owner);
  const firstFeed = await readChanges(member);
  const lead = await createLead(owner, { assigneeId: colleague.user.id });
  await owner.api.patch(`/leads/${lead.id}`, { assigneeId: owner.user.id });
  assert.equal(
    JSON.stringify(await readChanges(member, firstFeed)).includes(lead.id),
    false,
  );
});

test('a role change restarts the feed', async () => {
  const member = await createMember(server, await createOwner(server));
  const firstFeed = await readChanges(member);
  await server.db.execute(
    sql`UPDATE users SET role = 'owner' WHERE id = ${member.user.id}`,
  );
  assert.equal((await readChanges(member, firstFeed)).reset, true);
});

test('a cursor older than the change log restarts the feed', async testContext => {
  testContext.after(server.clock.reset);
  const owner = await createOwner(server);
  const firstFeed = await readChanges(owner);
  server.clock.advance(8 * DAY_MS);
  assert.equal((await readChanges(owner, firstFeed)).reset, true);
});

test('a malformed cursor restarts the feed', async () => {
  const owner = await createOwner(server);
  assert.equal((await readChanges(owner, { cursor: 'malformed' })).reset, true);
});
