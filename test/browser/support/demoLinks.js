// Builds a link to every registered screen and every server-rendered page, for the demo company.
import { readdirSync, readFileSync } from 'node:fs';
import { getRelativeDate } from '../../support/appointments.js';
import { readContactFixture, uploadImport } from '../../support/imports.js';
import { getEstimateFormUrl } from '../../support/intake.js';
import { createChangeOrder } from '../../support/jobs.js';
import { createCustomerLink } from '../../support/messages.js';
import { generateEmail } from '../../support/registration.js';

const SCREENS_DIRECTORY = 'src/navigation/screens';
const SIGNED_OUT_REGISTRY = `${SCREENS_DIRECTORY}/signedOutScreens.js`;
const SIGNED_IN_REGISTRIES = [
  'src/navigation/tabs.js',
  ...readdirSync(SCREENS_DIRECTORY).map(name => `${SCREENS_DIRECTORY}/${name}`),
].filter(filename => filename !== SIGNED_OUT_REGISTRY);

// The registries import React Native, so Node cannot load them.
const readPathPatterns = filename =>
  [...readFileSync(filename, 'utf8').matchAll(/\bpath: '(.*?)'/g)].map(
    ([, pattern]) => `/${pattern}`,
  );

const fillPathPattern = (pattern, params) =>
  pattern.replace(/:(\w+)/g, (match, name) => {
    if (!params[name]) {
      throw new Error(`No demo value for parameter ${name} of ${pattern}`);
    }
    return params[name];
  });

const findDemoRecords = async owner => {
  const getFirstItem = async path => (await owner.api.get(path)).items[0];
  const job = await getFirstItem('/jobs?status=in_progress');
  return {
    job,
    install: await getFirstItem(`/appointments?jobId=${job.id}`),
    changeOrder: await getFirstItem(`/change-orders?jobId=${job.id}`),
    photo: await getFirstItem(`/photos?leadId=${job.leadId}`),
    sentQuote: await getFirstItem('/quotes?status=sent'),
    draftQuote: await getFirstItem('/quotes?status=draft'),
  };
};

const listPageUrls = async (server, owner, { job, sentQuote }) => {
  const customerUrl = await createCustomerLink(owner, job.leadId);
  const changeOrder = await createChangeOrder(owner, job);
  return [
    `${server.url}/privacy`,
    `${server.url}/delete-account`,
    await getEstimateFormUrl(server, owner),
    customerUrl,
    `${customerUrl}/photos`,
    `${customerUrl}/invoices/${job.invoices[0].id}`,
    (await owner.api.post(`/change-orders/${changeOrder.id}/send`)).url,
    (await owner.api.post(`/quotes/${sentQuote.id}/links`)).url,
    `${customerUrl}/quotes/${job.quoteId}`,
  ];
};

/** Resolves to `{ signedInPaths, signedOutPaths, pageUrls }`. */
export const createDemoLinks = async (server, owner) => {
  const records = await findDemoRecords(owner);
  const { job, install } = records;
  const invite = await owner.api.post('/invites', { email: generateEmail() });
  const contactImport = await uploadImport(
    owner,
    readContactFixture('jobber.csv'),
  );
  const reportQuery = new URLSearchParams({
    figureKey: 'website',
    label: 'Website',
    from: getRelativeDate(-90),
    to: getRelativeDate(0),
  });
  const params = {
    appointmentId: install.id,
    changeOrderId: records.changeOrder.id,
    customerId: job.customerId,
    entryId: job.payments[0].id,
    importId: contactImport.id,
    installId: install.installId,
    inviteToken: invite.url.split('/').at(-1),
    invoiceId: job.invoices[0].id,
    jobId: job.id,
    leadId: job.leadId,
    photoId: records.photo.id,
    quoteId: records.sentQuote.id,
    reportName: `sources?${reportQuery}`,
    threadId: job.leadId,
    userId: install.assigneeId,
  };
  const listPaths = filename =>
    readPathPatterns(filename).map(pattern => fillPathPattern(pattern, params));

  return {
    signedInPaths: [
      ...SIGNED_IN_REGISTRIES.flatMap(listPaths),
      `/quotes/${records.draftQuote.id}`,
      `/quotes/${job.quoteId}`,
    ],
    signedOutPaths: listPaths(SIGNED_OUT_REGISTRY),
    pageUrls: await listPageUrls(server, owner, records),
  };
};
