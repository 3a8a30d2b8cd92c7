// Malformed and oversized bodies by name, as `[contentType, content]`.
import { DEEP_ARRAY, DEEP_OBJECT, WIDE_OBJECT } from './badValues.js';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const OVERSIZED_TEXT = 'x'.repeat(3 * 1024 * 1024);

const buildPart = (parameters, content) =>
  `--b\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n${content}`;
const buildMultipart = (...parts) => [
  MULTIPART_TYPE,
  [...parts, '--b--\r\n'].join('\r\n'),
];
const FILE_PARAMETERS = 'name="file"; filename="roof.jpg"';

export const BAD_BODIES = {
  'empty JSON': [JSON_TYPE, ''],
  'truncated JSON': [JSON_TYPE, '{"name":'],
  'JSON null': [JSON_TYPE, 'null'],
  'JSON text': [JSON_TYPE, '"text"'],
  'JSON number': [JSON_TYPE, '1'],
  'deep JSON array': [JSON_TYPE, DEEP_ARRAY],
  'deep JSON object': [JSON_TYPE, DEEP_OBJECT],
  'wide JSON object': [JSON_TYPE, WIDE_OBJECT],
  'JSON prototype': [JSON_TYPE, '{"__proto__":{"name":"x"}}'],
  'JSON inherited keys': [
    JSON_TYPE,
    '{"constructor":1,"toString":1,"\\u0000":1}',
  ],
  'oversized JSON': [JSON_TYPE, `{"name":"${OVERSIZED_TEXT}"}`],
  'invalid UTF-8': [JSON_TYPE, Buffer.from('{"name":"\xff\xc0"}', 'latin1')],
  'plain text': ['text/plain', 'name'],
  'unknown type': ['application/xml', '<name/>'],
  'malformed type': [';', '{}'],
  'invalid escapes': [FORM_TYPE, 'name=%&body=%ff%00&%00=1&email=%ed%a0%80'],
  'form inherited keys': [FORM_TYPE, '__proto__=1&constructor=1&toString=1'],
  'repeated form field': [FORM_TYPE, 'name=x&'.repeat(100000)],
  'oversized form': [FORM_TYPE, `name=${OVERSIZED_TEXT}`],
  'multipart without boundary': ['multipart/form-data', 'name'],
  'multipart without parts': [MULTIPART_TYPE, 'name'],
  'empty multipart': [MULTIPART_TYPE, ''],
  'truncated field': [MULTIPART_TYPE, buildPart('name="name"', 'x')],
  'truncated file': [MULTIPART_TYPE, buildPart(FILE_PARAMETERS, 'x')],
  'nameless part': buildMultipart(buildPart('', 'x')),
  'prototype part': buildMultipart(buildPart('name="__proto__"', 'x')),
  'malformed JSON part': buildMultipart(
    buildPart(`name="body"\r\nContent-Type: ${JSON_TYPE}`, '{'),
  ),
  'deep JSON part': buildMultipart(
    buildPart(`name="body"\r\nContent-Type: ${JSON_TYPE}`, DEEP_ARRAY),
  ),
  'oversized part': buildMultipart(buildPart('name="body"', OVERSIZED_TEXT)),
  'countless fields': buildMultipart(
    ...Array(5000).fill(buildPart('name="name"', 'x')),
  ),
  'countless files': buildMultipart(
    ...Array(5000).fill(buildPart(FILE_PARAMETERS, 'x')),
  ),
};
