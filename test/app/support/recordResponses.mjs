// Jest's global setup. Records the real server's responses for a company with one record of each kind.
import { mkdir, writeFile } from 'node:fs/promises';
import { REPORT_TITLES } from '../../../domain/reports.js';
import { bookInstall, getRelativeDate } from '../../support/appointments.js';
import { createBusyCompany } from '../../support/busyCompany.js';
import { readContactFixture, uploadImport } from '../../support/imports.js';
import { createChangeOrder, getJob } from '../../support/jobs.js';
import { createSentQuote } from '../../support/quotes.js';
import { generateEmail } from '../../support/registration.js';
import { startTestServer } from '../../support/testServer.js';

const PERIOD_QUERY = `from=${getRelativeDate(-1)}&to=${getRelativeDate(1)}`;

const createLinkParams = async ({ owner, member, job, appointment, photo }) => {
  const { leadId, customerId, invoices, payments } = await getJob(owner, job);
  const invite = await owner.api.post('/invites', { email: generateEmail() });
  return {
    appointmentId: appointment.id,
    changeOrderId: (await createChangeOrder(owner, job)).id,
    customerId,
    entryId: payments[0].id,
    importId: (await uploadImport(owner, readContactFixture('jobber.csv'))).id,
    installId: (await bookInstall(owner, job.id)).id,
    inviteToken: invite.url.split('/').at(-1),
    invoiceId: invoices[0].id,
    jobId: job.id,
    leadId,
    photoId: photo.id,
    quoteId: (await createSentQuote(owner)).id,
    reportName: 'sold',
    threadId: leadId,
    userId: member.user.id,
  };
};

const listApiPaths = params => [
  '/changes',
  '/account/sessions',
  '/account/two-step',
  '/appointments',
  `/appointments/${params.appointmentId}/activity`,
  `/auth/invites/${params.inviteToken}`,
  '/calendar-feed',
  '/change-orders',
  '/contact-matches?phone=5125550142',
  '/customers',
  `/customers/${params.customerId}/activity`,
  '/export/summary',
  '/follow-ups',
  '/imports',
  `/insurance-claims?leadId=${params.leadId}`,
  '/jobs',
  `/jobs/${params.jobId}/activity`,
  '/leads',
  `/leads/${params.leadId}`,
  `/leads/${params.leadId}/activity`,
  `/material-lists/${params.jobId}`,
  '/notifications',
  `/photos?leadId=${params.leadId}`,
  '/quotes',
  '/receivables',
  ...Object.keys(REPORT_TITLES).map(name => `/reports/${name}?${PERIOD_QUERY}`),
  `/reports/${params.reportName}/records?${PERIOD_QUERY}`,
  '/threads',
  `/threads/${params.threadId}/messages`,
  `/users/${params.userId}/open-work`,
];

const recordCompany = async server => {
  const company = await createBusyCompany(server);
  const linkParams = await createLinkParams(company);
  const { api, ...session } = company.owner;
  const responsesByPath = {};
  for (const path of listApiPaths(linkParams)) {
    responsesByPath[path.split('?')[0]] = await api.get(path);
  }
  return { session, linkParams, responsesByPath };
};

export default async () => {
  const server = await startTestServer();
  try {
    await mkdir('build', { recursive: true });
    await writeFile(
      'build/recordedResponses.json',
      JSON.stringify(await recordCompany(server)),
    );
  } finally {
    await server.close();
  }
};
