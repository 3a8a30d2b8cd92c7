// Builds a link to every registered screen.
import { readdirSync, readFileSync } from 'node:fs';
import { getRelativeDate } from './appointments.js';
import { readContactFixture, uploadImport } from './imports.js';
import { generateEmail } from './registration.js';

const SCREENS_DIRECTORY = 'src/navigation/screens';
const SIGNED_OUT_REGISTRY = `${SCREENS_DIRECTORY}/signedOutScreens.js`;
const SIGNED_IN_REGISTRIES = [
  'src/navigation/tabs.js',
  ...readdirSync(SCREENS_DIRECTORY).map(name => `${SCREENS_DIRECTORY}/${name}`),
].filter(filename => filename !== SIGNED_OUT_REGISTRY);

// Node cannot load the registries, which are written for a bundler.
const readPathPatterns = filename =>
  [...readFileSync(filename, 'utf8').matchAll(/\bpath: '(.*?)'/g)].map(
    ([, pattern]) => `/${pattern}`,
  );

const fillPathPattern = (pattern, params) =>
  pattern.replace(/:(\w+)/g, (match, name) => {
    if (!params[name]) {
      throw new Error(`No value for parameter ${name} of ${pattern}`);
    }
    return params[name];
  });

const listPaths = (filename, params) =>
  readPathPatterns(filename).map(pattern => fillPathPattern(pattern, params));

export const getFirstItem = async (account, path) =>
  (await account.api.get(path)).items[0];

/**
 * Resolves to `{ signedInPaths, signedOutPaths }`.
 * `job` needs an install, a change order, an invoice, a payment and a photo.
 */
export const createScreenPaths = async (owner, job) => {
  const getFirstId = async path => (await getFirstItem(owner, path)).id;
  const install = await getFirstItem(owner, `/appointments?jobId=${job.id}`);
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
    changeOrderId: await getFirstId(`/change-orders?jobId=${job.id}`),
    customerId: job.customerId,
    entryId: job.payments[0].id,
    importId: contactImport.id,
    installId: install.installId,
    inviteToken: invite.url.split('/').at(-1),
    invoiceId: job.invoices[0].id,
    jobId: job.id,
    leadId: job.leadId,
    photoId: await getFirstId(`/photos?leadId=${job.leadId}`),
    quoteId: await getFirstId('/quotes?status=sent'),
    reportName: `sources?${reportQuery}`,
    threadId: job.leadId,
    userId: install.assigneeId,
  };
  return {
    signedInPaths: [
      ...SIGNED_IN_REGISTRIES.flatMap(filename => listPaths(filename, params)),
      `/quotes/${await getFirstId('/quotes?status=draft')}`,
      `/quotes/${job.quoteId}`,
    ],
    signedOutPaths: listPaths(SIGNED_OUT_REGISTRY, params),
  };
};
