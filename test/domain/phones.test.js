import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { formatPhone, normalizePhone } from '../../domain/phones.js';

test('a plainly written US number reads as the phone library reads it', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(\+?1[ .-]?)?\(?[2-9]\d\d\)?[ .-]?\d{3}[ .-]?\d{4}$/),
      text => {
        assert.equal(
          normalizePhone(text),
          parsePhoneNumberFromString(text, 'US').number,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('a US number is shown in its national format', () => {
  assert.equal(formatPhone('+15125550142'), '(512) 555-0142');
});

test('a foreign number is shown with its country code', () => {
  assert.equal(formatPhone('+4532123456'), '+45 32 12 34 56');
});
