import assert from 'node:assert/strict';
import { test } from 'node:test';
import { array, mixed, object } from 'yup';
import { validateInput } from '../../domain/validation.js';

const schema = object({ items: array(object({ name: mixed() })) });

test('a key that every object inherits is refused, also in a list item', () => {
  for (const key of Object.getOwnPropertyNames(Object.prototype)) {
    assert.throws(() => validateInput(schema, { items: [{ [key]: 1 }] }), {
      fields: { items: `A field can’t be named ${key}.` },
    });
  }
});

test('a list of 1,000 items is accepted', () => {
  const items = Array(1000).fill({});
  assert.equal(validateInput(schema, { items }).items.length, 1000);
});

test('a longer list gets one error, not one for each item', () => {
  assert.throws(() => validateInput(schema, { items: Array(1001).fill('') }), {
    fields: { items: 'That list is too long.' },
  });
});

test('deep nesting is refused', () => {
  const items = JSON.parse('['.repeat(20000) + ']'.repeat(20000));
  assert.throws(() => validateInput(schema, { items }), /16 levels/);
});
