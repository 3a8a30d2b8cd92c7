import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { object } from 'yup';
import {
  booleanField,
  dateField,
  decimalField,
  emailField,
  instantField,
  integerField,
  moneyField,
  phoneField,
  textField,
} from '../../domain/fields.js';
import { formatMoney } from '../../domain/numbers.js';
import { InputError, validateInput } from '../../domain/validation.js';

const schema = object({
  money: moneyField('Price', { min: -1e6 }),
  rate: decimalField('Tax', { max: 30, decimalPlaces: 3 }),
  integer: integerField('Footprint', { max: 50000 }),
  boolean: booleanField('Storm damage'),
  phone: phoneField('Phone'),
  email: emailField('E-mail'),
  date: dateField('Date'),
  instant: instantField('Start'),
  text: textField('Name', { maxLength: 5 }),
});

const parseField = (name, input) =>
  validateInput(schema, { [name]: input })[name];

const ACCEPTED_INPUTS = [
  ['money', '$400', '400.00'],
  ['money', '1,200.5', '1200.50'],
  ['money', '  ', null],
  ['rate', ' 8.25 % ', '8.250'],
  ['integer', '1,200', 1200],
  ['boolean', 'on', true],
  ['boolean', 'No', false],
  ['phone', '512.555.0142', '+15125550142'],
  ['phone', 5125550142, '+15125550142'],
  ['email', ' Ines@Example.COM ', 'ines@example.com'],
  ['instant', '2027-03-15T09:00:00-05:00', '2027-03-15T14:00:00.000Z'],
];

for (const [name, input, expected] of ACCEPTED_INPUTS) {
  test(`${name} reads "${input}" as ${expected}`, () => {
    assert.equal(parseField(name, input), expected);
  });
}

const REFUSED_INPUTS = [
  ['money', '412,50', /unclear/],
  ['money', '1e3', /plain number/],
  ['money', '0x10', /plain number/],
  ['money', '10%', /plain number/],
  ['money', '1.005', /up to 2 decimals/],
  ['rate', '$8', /plain number/],
  ['integer', '12.5', /whole number/],
  ['phone', '555-0142', /area code/],
  ['email', 'ines@example', /e-mail/],
  ['date', '2027-02-30', /real date/],
  ['instant', '2027-03-15T09:00:00', /time zone/],
  ['text', 'a\0b', /can’t be saved/],
  ['text', 'abcdef', /up to 5 characters/],
];

for (const [name, input, expectedMessage] of REFUSED_INPUTS) {
  test(`${name} refuses ${JSON.stringify(input)}`, () => {
    assert.throws(() => parseField(name, input), expectedMessage);
  });
}

test('formatted money parses back to the same amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 999999999 }), cents => {
      const amount = new Big(cents).div(100).toFixed(2);
      assert.equal(parseField('money', formatMoney(amount)), amount);
    }),
    { seed: 1 },
  );
});

test('any JSON value is either refused with an InputError or normalized idempotently', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(schema.fields)),
      fc.jsonValue(),
      (name, input) => {
        let value;
        try {
          value = parseField(name, input);
        } catch (error) {
          return error instanceof InputError;
        }
        return parseField(name, value) === value;
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
