// The fixture is a device's storage as format 1 wrote it. Never regenerate it: migrate what it holds.
import storedValues from '../fixtures/deviceStorageV1.json';
import { advanceTime, setUpTestSession } from './support/testSession';

const app = setUpTestSession();

const EXPECTED_RECORDS = [
  ['leads', { name: 'Hal Dunmore', notes: 'Soft decking' }],
  ['appointments', { notes: 'Long ladder', status: 'on_site' }],
  ['quotes', { total: '9000.00' }],
  ['messages', { body: 'On my way 🏠' }],
];

const loadFixtureForOwner = ({ user, company }) => {
  const storedAccount = JSON.parse(storedValues.activeAccount);
  return JSON.parse(
    JSON.stringify(storedValues)
      .replaceAll(storedAccount.user.id, user.id)
      .replaceAll(storedAccount.company.id, company.id),
  );
};

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-11T15:00:00Z'));
  app.device.storage.values.clear();
  await app.device.storage.setMany(loadFixtureForOwner(app.owner));
  app.setFaults({ isUnreachable: true });
  await app.restart();
});

test.each([
  ['leads', { name: 'Theo Brandt' }],
  ['leads', { name: 'June Okafor', syncState: 'failed' }],
  ...EXPECTED_RECORDS,
])('format 1 opens offline with %s %j', (collectionName, fields) => {
  expect(app.listRecords(collectionName)).toContainEqual(
    expect.objectContaining(fields),
  );
});

test.each(EXPECTED_RECORDS)(
  'a format 1 outbox delivers %s %j',
  async (collectionName, fields) => {
    app.setFaults({ isUnreachable: false });
    await advanceTime();
    const { changed } = await app.owner.api.get('/changes');
    expect(changed[collectionName]).toMatchObject([fields]);
  },
);

test('format 1 opens with its message draft', () => {
  expect(
    Object.values(app.getAccount().messageDrafts.store.getState()),
  ).toMatchObject([{ body: 'One more thing' }]);
});

test('signing out of a format 1 account ends its token', async () => {
  app.setFaults({ isUnreachable: false });
  await app.session.signOut();
  await advanceTime(0);
  await expect(app.owner.api.get('/leads')).rejects.toThrow(/sign in again/);
});
