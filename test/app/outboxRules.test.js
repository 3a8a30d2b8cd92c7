import fc from 'fast-check';
import {
  findNextEntry,
  listEntriesToDiscard,
} from '../../src/services/outbox/outboxRules';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const buildEntry = (fields, index) => ({
  id: index,
  state: 'pending',
  error: null,
  dependencyIds: [],
  impliedIds: [],
  orderKey: null,
  isBulk: false,
  ...fields,
});

const recordId = fc.constantFrom(...'abcdef');
const pendingEntries = fc
  .array(
    fc.record({
      recordId,
      dependencyIds: fc.array(recordId, { maxLength: 2 }),
      impliedIds: fc.array(recordId, { maxLength: 1 }),
      isBulk: fc.boolean(),
      isHandOver: fc.constantFrom(false, false, false, true),
    }),
  )
  .map(entries => entries.map(buildEntry));

/** Returns the entries in the order in which they are sent when one lane always finishes first. */
const drainEntries = (entries, isBulkFaster) => {
  const nextEntry =
    findNextEntry(entries, { isBulk: isBulkFaster }) ??
    findNextEntry(entries, { isBulk: !isBulkFaster });
  const remainingEntries = entries.filter(entry => entry !== nextEntry);
  return nextEntry
    ? [nextEntry, ...drainEntries(remainingEntries, isBulkFaster)]
    : [];
};

test('the two lanes never deadlock', () => {
  fc.assert(
    fc.property(pendingEntries, fc.boolean(), (entries, isBulkFaster) => {
      expect(drainEntries(entries, isBulkFaster)).toHaveLength(entries.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no entry overtakes an earlier write to a record that it needs', () => {
  fc.assert(
    fc.property(pendingEntries, fc.boolean(), (entries, isBulkFaster) => {
      const sentEntries = drainEntries(entries, isBulkFaster);
      const overtakenIds = sentEntries.flatMap((entry, index) =>
        sentEntries
          .slice(index)
          .filter(other => other.id < entry.id)
          .flatMap(other => [other.recordId, ...other.impliedIds])
          .filter(id => [entry.recordId, ...entry.dependencyIds].includes(id)),
      );
      expect(overtakenIds).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('discarding a sale discards the writes to the customer that it would have created', () => {
  const entries = [
    { recordId: 'quote', impliedIds: ['customer'] },
    { recordId: 'customer' },
  ].map(buildEntry);
  expect(listEntriesToDiscard(entries, entries[0])).toEqual(entries);
});

test('a message’s photo is uploaded before earlier site photos', () => {
  const entries = [
    { recordId: 'sitePhoto', isBulk: true },
    { recordId: 'messagePhoto', isBulk: true },
    { recordId: 'message', dependencyIds: ['messagePhoto'] },
  ].map(buildEntry);
  expect(findNextEntry(entries, { isBulk: true }).recordId).toBe(
    'messagePhoto',
  );
});

test('a refusal for lack of access does not hold up a write that can be forwarded', () => {
  const entries = [
    { recordId: 'lead', state: 'failed', error: { status: 404 } },
    { recordId: 'quote', dependencyIds: ['lead'] },
    { recordId: 'note', dependencyIds: ['lead'], isForwardable: true },
  ].map(buildEntry);
  expect(findNextEntry(entries, { isBulk: false }).recordId).toBe('note');
});
