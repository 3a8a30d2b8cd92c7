import range from 'lodash-es/range.js';
import { BOUNCING_DOMAIN } from '../../dev/server/mailCatcher.js';
import { generateEmail } from '../support/accounts.js';
import { createAppointment } from '../support/appointments.js';
import { getEstimateFormUrl } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import { listMessages, sendMessage } from '../support/messages.js';
import { createPhotoFile } from '../support/photos.js';
import { createQuote, sendQuote } from '../support/quotes.js';
import { extractLink } from '../support/testServer.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  signIn,
  test,
} from './support/fixtures.js';
import { getNotificationBanner } from './support/notifications.js';
import { choosePhotos } from './support/photos.js';

const typeAndSend = async (page, text) => {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send message').click();
  await expect(getField(page, 'Message')).toBeEmpty();
};

const attachPhoto = async page => {
  await getButton(page, 'Add photos').click();
  await choosePhotos(getButton(page, 'Choose from library'));
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
};

const openNewThread = async (page, owner, leadOverrides) => {
  const lead = await createLead(owner, leadOverrides);
  await signIn(page, owner, `/threads/${lead.id}`);
  return lead;
};

test('a request, a reply by mail and the customer’s photo make the round trip', async ({
  page,
  owner,
  server,
  openDevice,
}) => {
  const email = generateEmail();
  const homeowner = await openDevice({ javaScriptEnabled: false });
  await homeowner.goto(await getEstimateFormUrl(server, owner));
  await homeowner.getByRole('textbox', { name: 'Name' }).fill('Ines Carvalho');
  await homeowner.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(homeowner, 'Send request').click();

  await signIn(page, owner, '/leads');
  await page.getByRole('button', { name: /Ines Carvalho.*No address/ }).click();
  await getButton(page, 'Message').click();
  await typeAndSend(page, 'Can you send a photo of the ceiling?');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await homeowner.goto(extractLink(await server.waitForMail(email, /message/)));
  await expect(homeowner.getByText('Can you send a photo')).toBeVisible();
  await getField(homeowner, 'Your message').fill('Here it is');
  await homeowner.getByLabel('Photos').setInputFiles(await createPhotoFile());
  await getButton(homeowner, 'Send message').click();
  await expect(homeowner.getByRole('status')).toContainText('Sent.');

  await expect(getNotificationBanner(page)).toContainText('Message from Ines');
  await getButton(page, 'Dismiss notification').click();
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: /Here it is 1 unread/ }).click();
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
});

test('acceptance check 8: a message is pending in airplane mode and sent after reconnecting', async ({
  page,
  context,
  owner,
}) => {
  await openNewThread(page, owner);
  await context.setOffline(true);
  await typeAndSend(page, 'Yes, the crew is free on the 14th.');
  await expect(getVisibleText(page, /· Pending$/)).toBeVisible();
  await context.setOffline(false);
  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
});

test('a photo message to a lead made offline survives a reload and is sent once', async ({
  page,
  owner,
  server,
}) => {
  const email = generateEmail();
  await signIn(page, owner, '/leads/form');
  // Only the API is cut off, because a phone starts from its own copy of the app.
  await page.route('**/api/**', route => route.abort());
  await getField(page, 'Name').fill('Walter Ames');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Save lead').click();
  await getButton(page, 'Message').click();
  await attachPhoto(page);
  await typeAndSend(page, 'This is the cracked boot.');

  await page.reload();
  await expect(getVisibleText(page, /· Pending$/)).toBeVisible();
  await page.unroute('**/api/**');
  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();

  const [thread] = (await owner.api.get('/threads')).items;
  expect(await listMessages(owner, thread.id)).toMatchObject([
    { body: 'This is the cracked boot.', photoIds: [expect.any(String)] },
  ]);
  expect(server.listMailTo(email)).toHaveLength(1);
});

test('a Team-only draft is still Team only after a restart', async ({
  page,
  owner,
}) => {
  await openNewThread(page, owner);
  await page.getByRole('radio', { name: 'Team only' }).click();
  await getField(page, 'Note for your team').fill('Soft decking');
  await attachPhoto(page);
  await page.reload();
  await expect(getField(page, 'Note for your team')).toHaveValue(
    'Soft decking',
  );
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
});

test('a refused e-mail shows as failed, and Retry sends it to the corrected address', async ({
  page,
  owner,
}) => {
  const lead = await openNewThread(page, owner, {
    email: `theo@${BOUNCING_DOMAIN}`,
  });
  await typeAndSend(page, 'See you at nine.');
  await expect(getVisibleText(page, /· Failed$/)).toBeVisible();
  await owner.api.patch(`/leads/${lead.id}`, { email: generateEmail() });
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
});

test('an edited quick reply is filled in with the name and the arrival time', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner);
  await signIn(page, owner, '/settings/quick-replies');
  await page.getByRole('button', { name: /^On my way/ }).click();
  await getField(page, 'Message').fill('{name}, see you at {time}.');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add quick reply')).toBeVisible();

  await page.goto(`/threads/${lead.id}`);
  await getButton(page, 'Quick replies').click();
  await page.getByRole('button', { name: /^On my way/ }).click();
  await page.getByRole('button', { name: /^In 20 minutes/ }).click();
  await expect(getField(page, 'Message')).toHaveValue(
    /^Theo, see you at \d+:\d[05] [AP]M\.$/,
  );
});

test('setting off for a phone-only lead offers a text that names the company and links to their page', async ({
  page,
  owner,
  server,
}) => {
  const lead = await createLead(owner, { email: null });
  const { id } = await createAppointment(owner, { leadId: lead.id });
  const openedUrls = [];
  await page.exposeFunction('recordUrl', url => openedUrls.push(url));
  await page.addInitScript('window.open = url => recordUrl(url)');
  await signIn(page, owner, `/appointments/${id}`);
  await getButton(page, 'On my way').click();
  await getButton(page, 'Send message').click();
  await getButton(page, 'Send as a text').click();
  await expect
    .poll(() => openedUrls.map(decodeURIComponent))
    .toEqual([
      expect.stringMatching(
        `^sms:\\+15125550142\\?body=.*Reyes Roofing.*\\n${server.url}/c/`,
      ),
    ]);
});

test('Copy on a quote card gives a link that opens the quote', async ({
  page,
  context,
  owner,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const lead = await openNewThread(page, owner);
  await sendQuote(owner, await createQuote(owner, { leadId: lead.id }));
  await page.getByRole('button', { name: /^Copy the link/ }).click();
  await expect(getVisibleText(page, 'Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page).toHaveTitle(/Q-0001/);
});

test('a long thread opens at its newest message and pages back to its first', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner, { email: null });
  for (const number of range(1, 61)) {
    await sendMessage(owner, lead.id, { body: `Update ${number}.` });
  }
  await signIn(page, owner, `/threads/${lead.id}`);
  await expect(getVisibleText(page, 'Update 60.')).toBeInViewport();
  await getVisibleText(page, 'Update 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(getVisibleText(page, 'Update 1.')).toBeInViewport({
      timeout: 200,
    });
  }).toPass();
});

test('a message that arrives in a long open thread comes into view', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner, { email: null });
  for (const number of range(1, 13)) {
    await sendMessage(owner, lead.id, { body: `Update ${number}.` });
  }
  await signIn(page, owner, `/threads/${lead.id}`);
  await expect(getVisibleText(page, 'Update 12.')).toBeInViewport();
  await sendMessage(owner, lead.id, { body: 'From the office.' });
  await expect(getVisibleText(page, 'From the office.')).toBeInViewport();
});

test('the newest message stays in view when a keyboard takes part of the screen', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner, { email: null });
  await sendMessage(owner, lead.id, { body: 'Long story. '.repeat(150) });
  await sendMessage(owner, lead.id, { body: 'Is Monday fine?' });
  await signIn(page, owner, `/threads/${lead.id}`);
  const newestMessage = getVisibleText(page, 'Is Monday fine?');
  await expect(newestMessage).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(getField(page, 'Message')).toBeInViewport();
  await expect(newestMessage).toBeInViewport();
});
