import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatCode,
  mailedCodeSchema,
  passwordChangeSchema,
  identitySchema,
} from '../../domain/accounts.js';
import { isLastOwner } from '../../domain/team.js';
import { validateInput } from '../../domain/validation.js';

const OPTIONS = { seed: 11 };

test('a code is read the same however it is grouped', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{8}$/),
      fc.integer({ min: 1, max: 8 }),
      fc.constantFrom(' ', '-', '\u00a0'),
      (code, groupLength, separator) => {
        const typedCode = ` ${formatCode(code, groupLength, separator)}\n`;
        assert.deepEqual(validateInput(mailedCodeSchema, { code: typedCode }), {
          code,
        });
      },
    ),
    OPTIONS,
  );
});

test('a password is taken exactly as typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const password = ` ${text} `;
      assert.equal(
        validateInput(identitySchema, { password }).password,
        password,
      );
    }),
    OPTIONS,
  );
});

test('a new password needs 8 characters', () => {
  assert.throws(
    () =>
      validateInput(passwordChangeSchema, {
        password: 'x',
        newPassword: 'shingle',
      }),
    /at least 8/,
  );
});

test('a deactivated owner does not count as another owner', () => {
  const owner = { id: 'a', role: 'owner', active: true };
  assert.equal(
    isLastOwner(owner, [owner, { id: 'b', role: 'owner', active: false }]),
    true,
  );
  assert.equal(
    isLastOwner(owner, [owner, { id: 'b', role: 'owner', active: true }]),
    false,
  );
});
