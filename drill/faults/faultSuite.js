// Injects the faults under the workload, and then checks what must have survived them.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import countBy from 'lodash-es/countBy.js';
import sumBy from 'lodash-es/sumBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import sql from 'sql-template-tag';
import { createRandom } from '../../bench/support/random.js';
import { MINUTE_MS } from '../../domain/time.js';
import { queueTask } from '../../server/background/queue.js';
import { createCustomer } from '../../test/support/leads.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { assertGaplessNumbers } from '../assertGaplessNumbers.js';
import { cutConnections, killServer } from './faults.js';
import { startWorkload } from './workload.js';

const RECOVERY_TIMEOUT_MS = 3 * MINUTE_MS;

const listSortedIds = records => records.map(({ id }) => id).sort();

/** Without `waitsForCron`, the suite queues the periodic tasks itself instead of waiting for the next minute. */
export const defineFaultTests = (cluster, settings) => {
  const { seed, roundCount, outageMs, pauseMs, waitsForCron } = settings;
  const { db, servers } = cluster;
  let workload;

  const waitForRecovery = getValue => waitUntil(getValue, RECOVERY_TIMEOUT_MS);
  const waitForNoRows = query =>
    waitForRecovery(async () => (await db.execute(query)) === 0);
  const triggerPeriodicTask = name => waitsForCron || queueTask({ db }, name);
  // SMTP cannot confirm and record in one step, so a mail may repeat under its Message-ID.
  const listDistinctMails = () => uniqBy(cluster.mails, 'messageId');
  const selectOwnRows = query =>
    db.queryRows(
      sql`SELECT * FROM (${query}) t WHERE company_id = ${workload.owner.company.id}`,
    );

  before(async () => {
    workload = await startWorkload(cluster, createRandom(seed));
    for (let round = 0; round < roundCount; round += 1) {
      for (const injectFault of [
        () => killServer(cluster, servers[round % servers.length]),
        () => cutConnections(cluster.databaseProxy, outageMs),
        () => cutConnections(cluster.mailProxy, outageMs),
      ]) {
        await sleep(pauseMs);
        await injectFault();
      }
    }
    await workload.stopWriting();
  });
  after(async () => {
    await workload.stopWriting();
    await Promise.all(workload.appClients.map(client => client.stop()));
  });

  test('the faults interrupt requests, with no status but 503', context => {
    const statusCounts = countBy(workload.failures, 'status');
    context.diagnostic(`${workload.failures.length} requests were interrupted`);
    assert.deepEqual(Object.keys(statusCounts), ['503', 'null']);
  });

  test('no write is refused when it is repeated', () => {
    assert.deepEqual(workload.refusals, []);
  });

  test('each app empties its outbox by itself', async () => {
    const listEntries = () =>
      workload.appClients.flatMap(
        ({ outbox }) => outbox.store.getState().entries,
      );
    const findFailure = () =>
      listEntries().find(({ state }) => state === 'failed');
    await waitForRecovery(() => listEntries().length === 0 || findFailure());
    assert.equal(findFailure(), undefined);
  });

  for (const [name, query] of Object.entries({
    leads: sql`SELECT * FROM leads`,
    quotes: sql`SELECT * FROM quotes`,
    invoices: sql`SELECT * FROM invoices`,
    payments: sql`SELECT * FROM payments`,
    appointments: sql`SELECT * FROM appointments`,
    messages: sql`SELECT * FROM messages WHERE attachment IS NULL`,
  })) {
    test(`acknowledged ${name} exist once`, async context => {
      const expectedIds = listSortedIds(workload.acknowledged[name]);
      context.diagnostic(`${expectedIds.length} ${name}`);
      assert.notEqual(expectedIds.length, 0);
      assert.deepEqual(listSortedIds(await selectOwnRows(query)), expectedIds);
    });
  }

  test('every accepted quote has its job', async () => {
    assert.deepEqual(
      listSortedIds(await selectOwnRows(sql`SELECT * FROM jobs`)),
      listSortedIds(workload.acknowledged.quotes),
    );
  });

  test('quote and invoice numbers have no gap or repeat', () => {
    assertGaplessNumbers(workload.acknowledged.quotes);
    assertGaplessNumbers(workload.acknowledged.invoices);
  });

  test('every message and quote is mailed once', async context => {
    await waitForNoRows(sql`SELECT FROM outgoing_mails LIMIT 1`);
    const mails = listDistinctMails();
    context.diagnostic(
      `${mails.length} mails, and ${cluster.mails.length - mails.length} repeats of a Message-ID`,
    );
    const { messages, quotes } = workload.acknowledged;
    const mailGroups = [
      ...messages.map(({ body }) =>
        mails.filter(({ text }) => text.includes(body)),
      ),
      ...quotes.map(({ email, number }) =>
        mails.filter(
          ({ to, subject }) => to.text === email && subject.includes(number),
        ),
      ),
    ];
    assert.deepEqual(countBy(mailGroups, 'length'), { 1: mailGroups.length });
  });

  test('every message is shown as sent', async () => {
    await waitForNoRows(
      sql`SELECT FROM messages WHERE delivery_state = 'pending' LIMIT 1`,
    );
    assert.deepEqual(
      await selectOwnRows(
        sql`SELECT * FROM messages WHERE delivery_state <> 'sent'`,
      ),
      [],
    );
  });

  test('every reminder is mailed once', async () => {
    const { acknowledged, member } = workload;
    await triggerPeriodicTask('sendAppointmentReminders');
    await waitForNoRows(sql`
      SELECT id FROM appointments WHERE assignee_id = ${member.user.id}
      EXCEPT SELECT appointment_id FROM notifications`);
    // A notification is mailed once it has been unseen for two minutes.
    await Promise.all(
      servers.map(server => server.advanceClock(2 * MINUTE_MS)),
    );
    await triggerPeriodicTask('mailUnseenNotifications');
    await waitForNoRows(sql`
      SELECT FROM notifications WHERE is_mail_pending UNION ALL SELECT FROM outgoing_mails`);
    const mailedCount = sumBy(
      listDistinctMails().filter(({ to }) => to.text === member.user.email),
      ({ subject }) => 1 + Number(/and (\d+) more$/.exec(subject)?.[1] ?? 0),
    );
    assert.equal(mailedCount, acknowledged.appointments.length);
  });

  // waitUntil gives up before the app's 60-second idle sync, so only a socket event passes this.
  test('each app receives a change from either server at once', async () => {
    for (let index = 0; index < servers.length; index += 1) {
      const { id } = await createCustomer(workload.owner);
      await waitUntil(() =>
        workload.appClients.every(
          ({ recordStore }) => recordStore.getState().customers[id],
        ),
      );
    }
  });

  test('each app has every appointment that was booked meanwhile', () => {
    for (const { recordStore } of workload.appClients) {
      assert.deepEqual(
        Object.keys(recordStore.getState().appointments).sort(),
        listSortedIds(workload.acknowledged.appointments),
      );
    }
  });

  test('no transactions deadlock', async () => {
    const { deadlockCount } = await db.queryRow(sql`
      SELECT deadlocks::int AS deadlock_count FROM pg_stat_database WHERE datname = current_database()`);
    assert.equal(deadlockCount, 0);
  });
};
