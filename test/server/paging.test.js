import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import chunk from 'lodash-es/chunk.js';
import orderBy from 'lodash-es/orderBy.js';
import { LEAD_SORT_KEYS } from '../../domain/leads.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const owner = await createOwner(server);
const member = await createMember(server, owner);
const leads = await Promise.all(
  ['soon', 'planning', 'emergency', 'soon'].map(urgency =>
    createLead(owner, { urgency }),
  ),
);
const sortedLeads = orderBy(leads, LEAD_SORT_KEYS).reverse();

const listPages = async (account, limit, q = '') => {
  const pages = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await account.api.get(
      `/leads?limit=${limit}&q=${q}&cursor=${cursor}`,
    );
    pages.push(page.items);
    cursor = page.nextCursor;
  }
  return pages;
};

// An owner's list is a prepared statement, and a member's is not.
for (const [role, account] of Object.entries({ owner, member })) {
  for (const limit of [1, 3, 4, 5]) {
    test(`the ${role}’s pages of ${limit} hold every lead in order, and none is empty`, async () => {
      assert.deepEqual(
        await listPages(account, limit),
        chunk(sortedLeads, limit),
      );
    });
  }

  test(`the ${role}’s search pages hold every match in order`, async () => {
    assert.deepEqual(await listPages(account, 3, 'br'), chunk(sortedLeads, 3));
  });
}

test('a list with no record has no next page', async () => {
  assert.deepEqual(await owner.api.get('/leads?status=won'), {
    items: [],
    nextCursor: null,
  });
});
