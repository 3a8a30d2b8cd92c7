import { QueryObserver } from '@tanstack/react-query';
import range from 'lodash-es/range.js';
import { HOUR_MS } from '../../domain/time';
import { addOpenRecords } from '../../src/services/sync/openRecords';
import { createId } from '../../src/utils/createId';
import { createLead } from '../support/leads';
import { advanceTime, setUpTestSession } from './support/testSession';

const app = setUpTestSession();

const receiveLead = async overrides => {
  const lead = await createLead(app.owner, overrides);
  await app.receiveChanges();
  return lead;
};

test('a record that was never opened is readable after an offline restart 72 hours later', async () => {
  const lead = await receiveLead();
  app.setFaults({ isUnreachable: true });
  jest.setSystemTime(Date.now() + 72 * HOUR_MS);
  await app.restart();
  expect(app.listRecords('leads')).toEqual([lead]);
});

test('a reconnect fetches what was missed', async () => {
  const lead = await createLead(app.owner);
  app.socket.emit('connect');
  await advanceTime(0);
  expect(app.listRecords('leads')).toEqual([lead]);
});

test('no stored value approaches Android’s 2 MB limit', async () => {
  const idsInOneShard = range(100).map(() => `${createId().slice(0, -1)}0`);
  await Promise.all(
    idsInOneShard.map(id => receiveLead({ id, notes: '屋'.repeat(10000) })),
  );
  const byteLengths = [...app.device.storage.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteLengths)).toBeLessThan(1000000);
});

test('changes received while storage was full are persisted once there is room', async () => {
  app.device.storage.isFull = true;
  await receiveLead();
  app.device.storage.isFull = false;
  await receiveLead();
  app.setFaults({ isUnreachable: true });
  await app.restart();
  expect(app.listRecords('leads')).toHaveLength(2);
});

test('a stored value that shrinks leaves none of its old text behind', async () => {
  const { storage } = app.getAccount();
  await storage.writeValues({ notes: `${'.'.repeat(300000)}Gate code` });
  await storage.writeValues({ notes: '' });
  expect(app.readStoredText()).not.toContain('Gate code');
});

test('a feed response that takes a minute arrives on the second attempt', async () => {
  const lead = await createLead(app.owner);
  app.setFaults({ delayMs: 60000 });
  await app.receiveChanges();
  await advanceTime(90000);
  expect(app.listRecords('leads')).toEqual([lead]);
});

test('a feed reset keeps the record that a screen is showing, and no other', async () => {
  const [openLead] = [await receiveLead(), await receiveLead()];
  const observer = new QueryObserver(app.getAccount().queryClient, {
    queryKey: ['record', 'leads', openLead.id],
    enabled: false,
  });
  observer.subscribe(() => {});
  const { changed } = await addOpenRecords(app.getAccount(), {
    changed: { leads: [] },
  });
  expect(changed.leads).toEqual([openLead]);
});

describe('a lead with a saved timeline', () => {
  let lead;
  const revokeLead = () =>
    app.getAccount().workingSet.applyFeedResponse({
      changed: {},
      removed: { leads: [lead.id] },
      cursor: '9',
    });

  beforeEach(async () => {
    lead = await receiveLead();
    await app
      .getAccount()
      .workingSet.saveTimeline(`leads/${lead.id}`, [{ summary: 'Called' }]);
  });

  test('leaves no trace in storage when access is revoked', async () => {
    await revokeLead();
    expect(app.readStoredText()).not.toContain(lead.id);
  });

  test('is not restored by a page that was in flight when access was revoked', async () => {
    await revokeLead();
    await app.getAccount().workingSet.addRecords('leads', [lead]);
    expect(app.listRecords('leads')).toEqual([]);
  });
});
