import { createMember } from '../support/accounts.js';
import {
  buildTimeRange,
  createAppointment,
  getRelativeDate,
} from '../support/appointments.js';
import { createJob } from '../support/quotes.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const listAppointments = async account =>
  (await account.api.get('/appointments')).items;

test('acceptance check 7: saving an older version asks for a reload and keeps the typing', async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const member = await createMember(server, owner);
  const { id } = await createAppointment(member);
  const editorPath = `/appointments/form?appointmentId=${id}`;
  const memberPage = await openDevice();
  await Promise.all([
    signIn(page, owner, editorPath),
    signIn(memberPage, member, editorPath),
  ]);

  await getField(memberPage, 'Notes').fill('Bring the tall ladder');
  await getField(page, 'Start').fill('14:00');
  await getButton(page, 'Save appointment').click();
  await expect(page.getByRole('dialog')).toContainText('has moved to');
  await getButton(memberPage, 'Save appointment').click();
  await expect(
    getVisibleText(memberPage, 'Changed by someone else — reload'),
  ).toBeVisible();
  await expect(getField(memberPage, 'Notes')).toHaveValue(
    'Bring the tall ladder',
  );

  await getButton(memberPage, 'Reload and keep my edits').click();
  await getButton(memberPage, 'Save appointment').click();
  await expect
    .poll(() => listAppointments(owner))
    .toMatchObject([
      { notes: 'Bring the tall ladder', ...buildTimeRange('14:00', '15:00') },
    ]);
});

test('a lead, its visit, an edit and a status made offline all arrive', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner, '/leads/form');
  await context.setOffline(true);
  await getField(page, 'Name').fill('Ines Carvalho');
  await getButton(page, 'Save lead').click();
  await getButton(page, 'Add appointment').click();
  await getButton(page, 'Save appointment').click();
  await page
    .getByRole('button', { name: /Inspection.*Waiting to send/ })
    .click();
  await getButton(page, 'Edit appointment').click();
  await getField(page, 'Notes').fill('Side gate');
  await getButton(page, 'Save appointment').click();
  await getButton(page, 'On my way').click();
  await getButton(page, 'I’m on site').click();
  await expect(getVisibleText(page, 'Marked on site')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getRadio(page, 'En route')).toBeChecked();

  await context.setOffline(false);
  await expect(getVisibleText(page, /waiting to send/i)).toHaveCount(0);
  expect(await listAppointments(owner)).toMatchObject([
    { contactName: 'Ines Carvalho', notes: 'Side gate', status: 'en_route' },
  ]);
});

test('an install booked and delayed offline arrives on its new dates', async ({
  page,
  context,
  owner,
}) => {
  const job = await createJob(owner);
  await signIn(page, owner, `/jobs/${job.id}`);
  await context.setOffline(true);
  await getButton(page, 'Book install').first().click();
  await getField(page, 'First day').fill(getRelativeDate(1));
  await getRadio(page, 'Every day').click();
  await page.getByRole('switch', { name: 'Dana Reyes' }).click();
  await getButton(page, 'Book the crew').click();
  await getButton(page, 'Not now').click();
  await getButton(page, 'Rain delay').click();
  await getField(page, 'Back to work').fill(getRelativeDate(4));
  await getRadio(page, 'Every day').click();
  await getButton(page, 'Move the days').click();
  await getButton(page, 'Not now').click();

  await context.setOffline(false);
  await expect
    .poll(() => listAppointments(owner))
    .toMatchObject(
      [4, 5].map(dayOffset =>
        buildTimeRange('07:00', '17:00', getRelativeDate(dayOffset)),
      ),
    );
});

test('a wide week beyond the working set loads into a row per person', async ({
  page,
  server,
  owner,
}) => {
  const weekCount = 6;
  const member = await createMember(server, owner);
  await createAppointment(
    member,
    buildTimeRange('10:00', '11:00', getRelativeDate(7 * weekCount)),
  );
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, owner, '/schedule');
  await getRadio(page, 'Team').click();
  await getRadio(page, 'Week').click();
  await getButton(page, 'Next week').click({ clickCount: weekCount });
  await expect(page.getByRole('group', { name: 'Luis Ortega' })).toContainText(
    'Theo Brandt',
  );
});

test('moving a visit offers a message, which mails the customer the new time', async ({
  page,
  server,
  owner,
}) => {
  const { id, email } = await createAppointment(owner);
  await signIn(page, owner, `/appointments/form?appointmentId=${id}`);
  await getField(page, 'Start').fill('14:00');
  await getButton(page, 'Save appointment').click();

  await getButton(page, 'Send message').click();

  expect((await server.waitForMail(email)).text).toMatch(
    /Your roof inspection has moved to .* at 2:00 PM/,
  );
});

test('a caller who is not a lead yet is added without leaving the booking', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/appointments/form');
  await getField(page, 'Notes').fill('Side gate');
  await getButton(page, 'Customer or lead: Choose').click();
  await getButton(page, 'Add a new lead').click();
  await getField(page, 'Name').fill('Ines Carvalho');
  await getButton(page, 'Save lead').click();

  await getButton(page, 'Save appointment').click();

  await expect
    .poll(() => listAppointments(owner))
    .toMatchObject([{ contactName: 'Ines Carvalho', notes: 'Side gate' }]);
});
