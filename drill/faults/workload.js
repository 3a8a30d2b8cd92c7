// A steady mix of writes, and the ids of those that were acknowledged.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import times from 'lodash-es/times.js';
import { leadSchema } from '../../domain/leads.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { systemClock } from '../../server/clock.js';
import {
  createMember,
  createOwner,
  generateEmail,
} from '../../test/support/accounts.js';
import { createAppointment } from '../../test/support/appointments.js';
import { issueInvoice, recordPayment } from '../../test/support/jobs.js';
import { createLead } from '../../test/support/leads.js';
import { sendMessage } from '../../test/support/messages.js';
import {
  acceptQuote,
  createQuote,
  sendQuote,
} from '../../test/support/quotes.js';
import { startAppClient } from './appClient.js';
import { sendContendedWrites } from './contendedWrites.js';
import { createRetryingClient } from './retryingClient.js';

const SELLER_COUNT = 3;
const WRITER_PAUSE_MS = 200;

const sellRoof = async (owner, acknowledged) => {
  const lead = await createLead(owner);
  acknowledged.leads.push(lead);
  const quote = await createQuote(owner, { leadId: lead.id });
  await sendQuote(owner, quote);
  await acceptQuote(owner, quote);
  acknowledged.quotes.push({ ...quote, email: lead.email });
  const job = { id: quote.id };
  acknowledged.invoices.push(await issueInvoice(owner, job, '2,000'));
  acknowledged.payments.push(await recordPayment(owner, job, '1,000.01'));
  acknowledged.messages.push(
    await sendMessage(owner, lead.id, { body: randomUUID() }),
  );
};

/** The visit starts within the default reminder time, so its reminder is due at once. */
const bookVisit = async (member, acknowledged) => {
  const lead = await createLead(member);
  acknowledged.leads.push(lead);
  acknowledged.appointments.push(
    await createAppointment(member, {
      leadId: lead.id,
      startAt: addMilliseconds(lead.createdAt, 45 * MINUTE_MS),
      endAt: addMilliseconds(lead.createdAt, 75 * MINUTE_MS),
      confirmOverlap: true,
    }),
  );
};

/** The app acknowledges a write as soon as its outbox has stored it. */
const submitFieldWork = async ({ outbox }, acknowledged) => {
  const lead = {
    ...validateInput(leadSchema, { name: 'Ann Lee', email: generateEmail() }),
    id: randomUUID(),
  };
  await outbox.submit('lead.create', lead);
  acknowledged.leads.push(lead);
  const message = {
    id: randomUUID(),
    threadId: lead.id,
    body: randomUUID(),
    photoIds: [],
    internal: false,
  };
  await outbox.submit('message.send', message);
  acknowledged.messages.push(message);
};

export const startWorkload = async ({ servers, db }, random) => {
  const failures = [];
  const addRetries = account => ({
    ...account,
    api: createRetryingClient(servers, account.token, failures),
  });
  const createTeam = async () => {
    const server = { url: servers[0].url, db, clock: systemClock };
    const owner = await createOwner(server);
    return [owner, await createMember(server, owner)].map(addRetries);
  };
  // Contended writes have no fixed result, so they get a company of their own.
  const [[owner, member], [contendedOwner, contendedMember]] =
    await Promise.all(times(2, createTeam));
  const appClients = await Promise.all(
    servers.map(server => startAppClient(server, owner)),
  );

  const acknowledged = {
    leads: [],
    quotes: [],
    invoices: [],
    payments: [],
    messages: [],
    appointments: [],
  };
  const refusals = [];
  let isStopped = false;
  const repeatWrites = async sendWrites => {
    while (!isStopped) {
      await sendWrites().catch(error => refusals.push(error.message));
      await sleep(random.nextInteger(0, 2 * WRITER_PAUSE_MS));
    }
  };
  const writers = [
    ...times(SELLER_COUNT, () => () => sellRoof(owner, acknowledged)),
    ...appClients.map(client => () => submitFieldWork(client, acknowledged)),
    () => bookVisit(member, acknowledged),
    () => sendContendedWrites(contendedOwner, contendedMember.user.id, random),
  ].map(repeatWrites);

  return {
    owner,
    member,
    appClients,
    acknowledged,
    failures,
    refusals,
    /** Resolves once the writes in progress are acknowledged. The app clients keep running. */
    stopWriting: () => {
      isStopped = true;
      return Promise.all(writers);
    },
  };
};
