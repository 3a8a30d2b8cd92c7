// Bad values by name. Each is JSON text, because JSON.stringify cannot write some of them.
const NESTING_DEPTH = 20000;
const HUGE_LENGTH = 100000;
const { stringify } = JSON;

export const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
export const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
export const WIDE_OBJECT = stringify({ ...Array(HUGE_LENGTH / 2).fill('x') });

/** No field accepts these. */
export const INVALID_VALUES = {
  'nested array': '[[{"a":[]}]]',
  'deep array': DEEP_ARRAY,
  'huge array': stringify(Array(HUGE_LENGTH).fill('x')),
  'huge array of objects': stringify(Array(HUGE_LENGTH).fill({})),
  'long array of objects': stringify(Array(1000).fill({})),
  'long array of numbers': stringify(Array(20000).fill(-1)),
  'huge text': stringify('x@'.repeat(HUGE_LENGTH)),
  'huge digits': stringify('9'.repeat(HUGE_LENGTH)),
  'huge whitespace': stringify(`1${' '.repeat(HUGE_LENGTH)}!`),
  'NUL byte': stringify('shingle\0shingle'),
  'lone surrogate': stringify('shingle\ud800shingle'),
};

/** Some fields accept some of these. */
export const UNUSUAL_VALUES = {
  null: 'null',
  boolean: 'true',
  blank: '""',
  zero: '0',
  negative: '-1',
  fraction: '1e-7',
  'past int4': '2147483648',
  'past int8': '9223372036854775808',
  'largest float': '1e308',
  infinity: '1e999',
  'exponent text': '"1e999999999"',
  'largest amount': '"9999999.99"',
  'empty array': '[]',
  'array of null': '[null]',
  'empty object': '{}',
  'object without toString': '{"toString":1,"valueOf":1,"length":1e9}',
  'deep object': DEEP_OBJECT,
  'wide object': WIDE_OBJECT,
  'prototype key': '"constructor"',
  'unknown id': '"00000000-0000-4000-8000-000000000000"',
  'year 0': '"0000-01-01"',
  'year 9999': '"9999-12-31T23:59:59Z"',
  'last date': '"2100-12-31"',
  punctuation: stringify('\'"\\%_${x}<%=x%>\r\n;--'),
  'long word': stringify('𠮷'.repeat(100)),
  'forged cursor': stringify(
    Buffer.from('[{"a":1},["\\u0000"]]').toString('base64url'),
  ),
};
