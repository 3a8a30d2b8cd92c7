import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import range from 'lodash-es/range.js';
import {
  buildPreview,
  composeHandOffText,
  getDeliveryLabel,
  messageSchema,
  orderThreadMessages,
} from '../../domain/messages.js';
import { formatThreadTime } from '../../domain/messageTimes.js';
import { getFirstName, getInitials } from '../../domain/names.js';
import {
  DEFAULT_QUICK_REPLIES,
  fillQuickReply,
  messageSettingsSchema,
} from '../../domain/quickReplies.js';
import { InputError, validateInput } from '../../domain/validation.js';

const SEED = { seed: 4 };
const anyText = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });

const assertAcceptsOrExplains = (schema, input) => {
  try {
    validateInput(schema, input);
  } catch (error) {
    assert.ok(error instanceof InputError, error.stack);
  }
};

describe('messageSchema', () => {
  const validate = input => validateInput(messageSchema, input);
  const createIds = count => range(count).map(() => randomUUID());

  it('accepts 2,000 characters and refuses 2,001', () => {
    assert.equal(validate({ body: 'a'.repeat(2000) }).body.length, 2000);
    assert.throws(() => validate({ body: 'a'.repeat(2001) }), /up to 2,000/);
  });

  it('accepts 5 photos with no text and refuses 6', () => {
    assert.equal(validate({ photoIds: createIds(5) }).photoIds.length, 5);
    assert.throws(() => validate({ photoIds: createIds(6) }), /up to 5 photos/);
  });

  it('refuses a blank message', () => {
    assert.throws(() => validate({ body: ' \n' }), /Type a message/);
  });

  it('refuses an unclear Team-only flag instead of sending to the customer', () => {
    assert.throws(() => validate({ body: 'a', internal: 'team' }), /yes or no/);
  });

  it('throws only input errors, whatever JSON it is given', () => {
    const json = fc.jsonValue();
    fc.assert(
      fc.property(fc.record({ body: json, photoIds: json }), input =>
        assertAcceptsOrExplains(messageSchema, input),
      ),
      SEED,
    );
  });
});

describe('buildPreview', () => {
  it('does not depend on the content of a Team-only note', () => {
    fc.assert(
      fc.property(anyText, body => {
        const note = { internal: true, body, photoIds: [] };
        assert.equal(buildPreview(note), 'Team-only note');
      }),
      SEED,
    );
  });

  it('is one well-formed line of at most 140 characters', () => {
    fc.assert(
      fc.property(anyText, body => {
        const preview = buildPreview({ body: `a\r\n${body}`, photoIds: [] });
        assert.match(preview, /^.{1,140}$/);
        assert.ok(preview.isWellFormed());
      }),
      SEED,
    );
  });
});

describe('orderThreadMessages', () => {
  const toMessages = sequences =>
    sequences.map(sequence => ({ id: `m${sequence}`, sequence }));
  const listSequences = sequences =>
    orderThreadMessages(toMessages(sequences)).map(({ sequence }) => sequence);

  it('orders any shuffle with duplicates, and puts a queued message last', () => {
    const sequences = [...range(1, 21), ...range(10, 21), null];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(sequences, { minLength: sequences.length }),
        shuffled =>
          assert.deepEqual(listSequences(shuffled), [...range(1, 21), null]),
      ),
      SEED,
    );
  });

  it('leaves out messages before a gap', () => {
    assert.deepEqual(listSequences([2, 40, 41]), [40, 41]);
  });
});

describe('getDeliveryLabel', () => {
  const sent = { sender: 'user', deliveryState: 'sent', isMailed: true };
  for (const [changes, expected] of [
    [{}, 'Sent'],
    [{ isMailed: false }, 'Sent to their page only'],
    [{ deliveryState: 'pending' }, 'Pending'],
    [{ deliveryState: 'pending', syncState: 'failed' }, 'Failed'],
    [{ deliveryState: 'failed' }, 'Failed'],
    [{ internal: true }, null],
  ]) {
    it(`is ${expected} for ${JSON.stringify(changes)}`, () => {
      assert.equal(getDeliveryLabel({ ...sent, ...changes }), expected);
    });
  }
});

describe('formatThreadTime', () => {
  for (const [instant, expected] of [
    ['2027-03-15T05:00:00Z', '12:00 AM'],
    ['2027-03-15T04:59:00Z', 'Yesterday'],
    ['2027-03-14T05:59:00Z', 'Mar 13'],
    ['2027-01-01T05:00:00Z', 'Dec 31, 2026'],
  ]) {
    it(`shows ${instant} as ${expected} in Chicago`, () => {
      assert.equal(
        formatThreadTime(instant, '2027-03-15T05:30:00Z', 'America/Chicago'),
        expected,
      );
    });
  }
});

describe('getInitials', () => {
  for (const [name, expected] of [
    ['Dr. Theo Brandt III', 'TB'],
    ['Walter Ames, Jr.', 'WA'],
    ['ines', 'I'],
    ['JR', 'J'],
  ]) {
    it(`gives ${expected} for ${name}`, () => {
      assert.equal(getInitials(name), expected);
    });
  }
});

describe('getFirstName', () => {
  it('capitalizes a name typed in lower case', () => {
    assert.equal(getFirstName('ines carvalho'), 'Ines');
  });

  it('takes the first word', () => {
    assert.equal(getFirstName('Theo Brandt'), 'Theo');
  });

  it('keeps a name that does not start with a first name', () => {
    const names = [
      'Mr. Ames',
      'Dr Nair',
      'Brandt, Theo',
      'The Vegas',
      'J Ames',
    ];
    assert.deepEqual(names.map(getFirstName), names);
  });
});

describe('quick replies', () => {
  const validate = quickReplies =>
    validateInput(messageSettingsSchema, { quickReplies }).quickReplies;

  it('inserts any value as plain text', () => {
    fc.assert(
      fc.property(fc.oneof(anyText, fc.constantFrom('$&', '{me}')), name =>
        assert.equal(
          fillQuickReply('Hi { Name }, {me}', { name, me: 'Dana' }),
          `Hi ${name}, Dana`,
        ),
      ),
      SEED,
    );
  });

  it('accepts the defaults', () => {
    assert.deepEqual(validate(DEFAULT_QUICK_REPLIES), DEFAULT_QUICK_REPLIES);
  });

  it('names a placeholder that cannot be filled in', () => {
    assert.throws(
      () => validate([{ title: 'Hi', body: 'Hi {nmae}' }]),
      /\{nmae\} can’t be filled in/,
    );
  });

  it('refuses two replies with one name', () => {
    const reply = { title: 'Hi', body: 'Hi' };
    assert.throws(() => validate([reply, reply]), /already has that name/);
  });

  it('throws only input errors, whatever JSON it is given', () => {
    fc.assert(
      fc.property(fc.jsonValue(), quickReplies =>
        assertAcceptsOrExplains(messageSettingsSchema, { quickReplies }),
      ),
      SEED,
    );
  });
});

describe('hand-off text', () => {
  const companyName = 'Reyes Roofing';

  it('starts with the company and ends with the link', () => {
    const url = 'https://crm.example.com/c/token';
    assert.equal(
      composeHandOffText({ companyName, message: 'On our way.', url }),
      `Reyes Roofing: On our way.\n${url}`,
    );
  });

  it('does not repeat a company that the message names', () => {
    const message = 'This is Dana from Reyes Roofing.';
    assert.equal(composeHandOffText({ companyName, message }), message);
  });
});
