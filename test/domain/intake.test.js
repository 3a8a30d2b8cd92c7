import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildRepeatChanges } from '../../domain/intakeRepeats.js';
import { parseIntakeRequest } from '../../domain/intakeRequest.js';
import { contactFields, leadSchema, TEXT_LIMITS } from '../../domain/leads.js';
import { InputError, validateInput } from '../../domain/validation.js';

const SEEDED = { seed: 20270108, numRuns: 200 };
const CONTACT = {
  name: 'Ines Carvalho',
  phone: '+15125550142',
  email: 'ines@example.com',
};
const { name, phone, email } = CONTACT;

const parseWithContact = answers =>
  parseIntakeRequest({ ...CONTACT, ...answers });

const BODIES_BY_SHAPE = {
  'prefixed names': {
    'your-name': name,
    'tel-204': phone,
    'your-email': email,
    'your-message': 'Leak',
  },
  'labels as names': {
    'First Name': 'Ines',
    'Last Name': 'Carvalho',
    'PHONE NUMBER': '(512) 555-0142',
    'E-mail Address *': ' INES@example.com ',
    Comments: 'Leak',
  },
  'a numeric phone': {
    full_name: name,
    phone_number: 5125550142,
    email,
    message: 'Leak',
  },
  'questions as names': {
    'What’s your name?': name,
    'Best phone number to reach you': phone,
    'Phone or e-mail': email,
    'How can we help you?': 'Leak',
  },
  'bracketed names': {
    'form_fields[name]': name,
    'form_fields[phone]': phone,
    'form_fields[email]': email,
    'form_fields[message]': 'Leak',
  },
  'nested objects': {
    data: {
      contact: { name: { first: 'Ines', last: 'Carvalho' }, phone, email },
      message: 'Leak',
    },
  },
  'a list of labels and values': {
    fields: [
      { label: 'Name', value: name },
      { name: 'phone', values: [phone] },
      { title: 'Email', value: email },
      { key: 'message', value: 'Leak' },
    ],
  },
  'form tool tokens': {
    ...CONTACT,
    issue: 'Leak',
    _wpcf7: '12',
    'g-recaptcha-response': 'token',
  },
};

for (const [shape, body] of Object.entries(BODIES_BY_SHAPE)) {
  test(`a body with ${shape} gives the same lead`, () => {
    assert.deepEqual(parseIntakeRequest(body), {
      fields: { ...CONTACT, issue: 'Leak' },
      otherAnswers: [],
      contacts: [phone, email],
    });
  });
}

for (const [answers, expectedFields] of [
  [
    { stormDamage: 'on', insurance_claim: 'YES' },
    { stormDamage: true, insuranceClaim: true },
  ],
  [{ 'Storm damage?': ['0', '1'] }, { stormDamage: true }],
  [
    { 'Roof type': 'Shingles', urgency: 'Emergency' },
    { roofType: 'asphalt', urgency: 'emergency' },
  ],
  [{ footprint: '2,400 sq. ft.' }, { footprintSqft: 2400 }],
  [
    {
      address1: '12 Oak St',
      address2: 'Unit 4',
      City: 'Austin',
      state: 'TX',
      zip: '78701',
    },
    { address: '12 Oak St, Unit 4, Austin, TX 78701' },
  ],
  [
    { latitude: 30.2672, lng: '-97.7431' },
    { lat: 30.2672, lng: -97.7431 },
  ],
  [
    { urgency: 'Emergency!!', storm: 'Yes.' },
    { urgency: 'emergency', stormDamage: true },
  ],
  [{ urgency: 'ｓｏｏｎ' }, { urgency: 'soon' }],
  [{ lat: 0, lng: 0 }, {}],
  [
    {
      'form[name]': 'Contact us',
      company_name: 'Acme',
      ip_address: '203.0.113.9',
    },
    {},
  ],
]) {
  test(`${JSON.stringify(answers)} gives ${JSON.stringify(expectedFields)}`, () => {
    assert.deepEqual(parseWithContact(answers).fields, {
      ...CONTACT,
      ...expectedFields,
    });
  });
}

for (const [label, value] of [
  ['Footprint', 'about two thousand'],
  ['Footprint', '1.200,5'],
  ['Footprint', '50'],
  ['Urgency', 'whenever'],
  ['Roof type', 'Slate'],
  ['Storm damage', 'not sure'],
  ['Mobile', '512-555-0199'],
  ['Telephone', '512-555-0142 ext. 12'],
  ['How did you hear about us?', 'Yard sign'],
]) {
  test(`"${label}: ${value}" is kept as an unrecognized answer`, () => {
    const { fields, otherAnswers } = parseWithContact({ [label]: value });
    assert.deepEqual(
      { fields, otherAnswers },
      { fields: CONTACT, otherAnswers: [{ label, value }] },
    );
  });
}

test('a mistyped e-mail is kept when the phone is valid', () => {
  assert.deepEqual(parseWithContact({ email: 'ines@gmail' }).otherAnswers, [
    { label: 'Email', value: 'ines@gmail' },
  ]);
});

test('the form’s own name does not replace the sender’s', () => {
  const bodies = [
    CONTACT,
    { 'First name': 'Ines', 'Last name': 'Carvalho', phone },
    { 'First name': name, phone },
  ];
  for (const data of bodies) {
    assert.equal(
      parseIntakeRequest({ name: 'Contact form', data }).fields.name,
      name,
    );
  }
});

test('a phone without its area code is refused only when the sender can correct it', () => {
  const body = { name, phone: '555-0142' };
  assert.deepEqual(parseIntakeRequest(body).otherAnswers, [
    { label: 'Phone', value: '555-0142' },
  ]);
  assert.throws(
    () => parseIntakeRequest(body, { canAskAgain: true }),
    /area code/,
  );
});

for (const [field, body] of Object.entries({
  phone: { name, phone: '512-555-019', email: 'ines@example.com' },
  email: { name, phone, email: 'ines@example' },
})) {
  test(`a visitor is asked to correct a mistyped ${field} although the other contact is usable`, () => {
    assert.throws(
      () => parseIntakeRequest(body, { canAskAgain: true }),
      error => field in error.fields,
    );
  });

  test(`a webhook's mistyped ${field} is kept as typed`, () => {
    assert.equal(parseIntakeRequest(body).otherAnswers[0].value, body[field]);
  });
}

test('a visitor who gives an e-mail can answer "n/a" for the phone', () => {
  const body = { name, phone: 'n/a', email: 'ines@example.com' };
  assert.deepEqual(parseIntakeRequest(body, { canAskAgain: true }).contacts, [
    'ines@example.com',
  ]);
});

test('a message past the issue limit is kept whole', () => {
  const message = '🏠'.repeat(TEXT_LIMITS.issue);
  const { fields, otherAnswers } = parseWithContact({ message });
  assert.equal(validateInput(leadSchema, fields).issue, fields.issue);
  assert.deepEqual(otherAnswers, [{ label: 'Message', value: message }]);
});

for (const [problem, body, expectedMessage] of [
  [
    '5,000 blank values',
    { ...CONTACT, choices: Array(5000).fill('') },
    /up to 5,000 values/,
  ],
  ['no name', { phone }, /Name is required/],
  [
    'no phone or e-mail',
    { name, phone: ' ', email: null },
    /phone number or an e-mail/,
  ],
  ['only an invalid e-mail', { name, email: 'ines' }, /name@example.com/],
  ['two people', [CONTACT, { name: 'Theo', phone }], /one request at a time/],
  [
    '201 answers',
    { ...CONTACT, choices: Array(198).fill('x') },
    /up to 200 answers/,
  ],
  [
    'deep nesting',
    JSON.parse(`${'['.repeat(5000)}${']'.repeat(5000)}`),
    /levels deep/,
  ],
]) {
  test(`a body with ${problem} is refused with its cause`, () => {
    assert.throws(() => parseIntakeRequest(body), expectedMessage);
  });
}

const optionalAnswersArbitrary = fc.dictionary(
  fc.constantFrom(
    'address',
    'zip',
    'issue',
    'roofType',
    'urgency',
    'stormDamage',
    'footprintSqft',
    'lat',
    'lng',
    'cell',
    'constructor',
    'score',
    '',
  ),
  fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('yes', 'soon', 'metal', 2000, '\0', '\ud800'),
  ),
);

test('no optional answer refuses a request or gives an invalid lead', () => {
  fc.assert(
    fc.property(optionalAnswersArbitrary, answers => {
      const lead = validateInput(leadSchema, parseWithContact(answers).fields);
      assert.deepEqual([lead.name, lead.email], [name, email]);
    }),
    SEEDED,
  );
});

test('arbitrary JSON without a contact is refused with an InputError', () => {
  fc.assert(
    fc.property(fc.jsonValue(), body => {
      assert.throws(() => parseIntakeRequest(body), InputError);
    }),
    SEEDED,
  );
});

test('a repeat never changes contact details or a project field that has a value', () => {
  const lead = {
    ...CONTACT,
    address: '',
    issue: 'Leak',
    roofType: 'tile',
    urgency: 'emergency',
    stormDamage: true,
    insuranceClaim: true,
    footprintSqft: 1500,
    status: 'quoted',
  };
  fc.assert(
    fc.property(optionalAnswersArbitrary, answers => {
      const request = parseWithContact({
        ...answers,
        name: 'Someone else',
        email: 'other@example.com',
      });
      const changes = buildRepeatChanges(
        { ...lead, otherAnswers: [] },
        request,
        '2027-03-10T15:00:00.000Z',
      );
      assert.deepEqual(
        Object.keys({ ...lead, ...contactFields }).filter(
          field => field in changes,
        ),
        [],
      );
    }),
    SEEDED,
  );
});
