import { createLead } from '../support/leads.js';
import { uploadPhoto } from '../support/photos.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';
import { choosePhotos, drawStroke } from './support/photos.js';

const getTile = (page, number, role = 'button') =>
  page.getByRole(role, { name: new RegExp(`^Photo ${number}\\b`) });
const listPhotos = async (owner, lead) =>
  (await owner.api.get(`/photos?leadId=${lead.id}`)).items;

const openSitePhotos = async (page, owner, captions = []) => {
  const lead = await createLead(owner);
  for (const caption of captions) {
    await uploadPhoto(owner, { leadId: lead.id, caption });
  }
  await signIn(page, owner, `/leads/${lead.id}/photos`);
  return lead;
};

test('photos taken and marked with no signal arrive on reconnect', async ({
  page,
  context,
  owner,
}) => {
  const lead = await openSitePhotos(page, owner);
  await context.setOffline(true);
  await choosePhotos(getButton(page, 'Library'), 2);
  await expect(
    getVisibleText(page, '2 photos will upload when you have signal.'),
  ).toBeVisible();

  await getTile(page, 2).click();
  await getButton(page, 'Draw and caption').click();
  await drawStroke(page.getByRole('img', { name: 'Photo to draw on' }), [
    [0.2, 0.8],
    [0.6, 0.4],
  ]);
  await getField(page, 'Caption').fill('Hail hits');
  await page.getByRole('switch', { name: 'Show to customer' }).click();
  await getButton(page, 'Save').click();
  await context.setOffline(false);

  await expect
    .poll(() => listPhotos(owner, lead))
    .toMatchObject([
      { caption: '', isShared: false },
      {
        caption: 'Hail hits',
        isShared: true,
        annotations: [
          {
            kind: 'arrow',
            x1: expect.closeTo(0.2, 1),
            y2: expect.closeTo(0.4, 1),
          },
        ],
      },
    ]);
});

test('a photo that this device uploaded shows without being downloaded', async ({
  page,
  owner,
}) => {
  await page.route(/\/photos\/.*\/(thumbnail|full)$/, route => route.abort());
  await openSitePhotos(page, owner);
  await choosePhotos(getButton(page, 'Take photo'));
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await page.reload();
  await expect(getTile(page, 1).locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('a queued photo that is deleted is never uploaded', async ({
  page,
  context,
  owner,
}) => {
  await openSitePhotos(page, owner);
  await context.setOffline(true);
  await choosePhotos(getButton(page, 'Library'));
  await getTile(page, 1).click();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();

  const firstWrite = page.waitForResponse(
    response => response.request().method() !== 'GET',
  );
  await context.setOffline(false);
  expect((await firstWrite).request().method()).toBe('DELETE');
});

test('deleting a photo in the viewer shows the next one', async ({
  page,
  owner,
}) => {
  await openSitePhotos(page, owner, ['Ridge', 'Valley', 'Chimney']);
  await getTile(page, 1).click();
  await getButton(page, 'Next photo').click();
  await expect(getVisibleText(page, 'Valley')).toBeVisible();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();
  await expect(
    page.getByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Chimney')).toBeVisible();
});

test('several photos are chosen for the customer at once', async ({
  page,
  owner,
}) => {
  const lead = await openSitePhotos(page, owner, [
    'Ridge',
    'Valley',
    'Chimney',
  ]);
  await getButton(page, 'Select').click();
  await getTile(page, 1, 'checkbox').click();
  await getTile(page, 3, 'checkbox').click();
  await getButton(page, 'Show to customer').click();
  await expect
    .poll(() => listPhotos(owner, lead))
    .toMatchObject([
      { isShared: true },
      { isShared: false },
      { isShared: true },
    ]);
});
