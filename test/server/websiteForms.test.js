import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import times from 'lodash-es/times.js';
import { createContext } from '../../server/context.js';
import {
  consumeIntakeLimits,
  consumeUploadLimit,
} from '../../server/intake/intakeLimits.js';
import { createOwner, generateEmail } from '../support/accounts.js';
import { EMERGENCY_REQUEST } from '../support/intake.js';
import { listAllLeads } from '../support/leads.js';
import { createJpeg } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const createWebsite = async () => {
  const owner = await createOwner(server);
  const { formKey } = await owner.api.get('/company/website');
  return {
    owner,
    formKey,
    formUrl: `${server.url}/estimate/${formKey}`,
    webhookUrl: `${server.url}/api/v1/intake?key=${formKey}`,
  };
};

const buildFormData = (fields, files = []) => {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    formData.append(name, value),
  );
  files.forEach(content =>
    formData.append('photos', new Blob([content]), 'roof.jpg'),
  );
  return formData;
};

const postBody = (url, body) => fetch(url, { method: 'POST', body });

for (const [encoding, body] of Object.entries({
  'URL-encoded': new URLSearchParams(EMERGENCY_REQUEST),
  multipart: buildFormData(EMERGENCY_REQUEST),
  'text/plain JSON': JSON.stringify(EMERGENCY_REQUEST),
})) {
  test(`the webhook address takes a ${encoding} body`, async () => {
    const { owner, webhookUrl } = await createWebsite();
    await postBody(webhookUrl, body);
    const [{ score, issue }] = await listAllLeads(owner);
    assert.deepEqual(
      { score, issue },
      { score: 75, issue: EMERGENCY_REQUEST.issue },
    );
  });
}

test('a plain HTML form that posts to the webhook address ends on the receipt', async () => {
  const { formKey, webhookUrl } = await createWebsite();
  const response = await server.app.inject({
    method: 'POST',
    url: webhookUrl,
    headers: { 'sec-fetch-mode': 'navigate' },
    payload: buildFormData(EMERGENCY_REQUEST),
  });
  assert.equal(response.headers.location, `/estimate/${formKey}/sent`);
});

test('a script on another origin can read a refusal', async () => {
  const response = await postBody((await createWebsite()).webhookUrl, '{}');
  assert.deepEqual(
    [response.status, response.headers.get('access-control-allow-origin')],
    [400, '*'],
  );
});

test('a file that is not a picture is noted, and the request and other photos are kept', async () => {
  const { owner, formUrl } = await createWebsite();
  const response = await postBody(
    formUrl,
    buildFormData(EMERGENCY_REQUEST, ['%PDF-1.7', await createJpeg()]),
  );
  assert.match(
    await response.text(),
    /We got your request.*Not every photo came through/s,
  );
  const [lead] = await listAllLeads(owner);
  assert.equal(lead.otherAnswers[0].label, 'Attachment not saved');
  assert.equal(
    (await owner.api.get(`/photos?leadId=${lead.id}`)).items.length,
    1,
  );
});

test('a refused form is shown again with what was typed, as text', async () => {
  const { formUrl } = await createWebsite();
  const response = await postBody(
    formUrl,
    buildFormData({
      name: '"><b>Ines',
      phone: '555',
      issue: '</textarea>Leak',
      Pets: 'A dog',
    }),
  );
  const html = await response.text();
  assert.equal(response.status, 400);
  for (const expectedHtml of [
    'value="&quot;&gt;&lt;b&gt;Ines"',
    'value="555"',
    '&lt;/textarea&gt;Leak',
    'name="Pets" value="A dog"',
    'with its area code',
  ]) {
    assert.ok(html.includes(expectedHtml), expectedHtml);
  }
});

test('a filled honeypot gets the receipt and makes no lead', async () => {
  const { owner, formUrl } = await createWebsite();
  const response = await postBody(
    formUrl,
    buildFormData({ ...EMERGENCY_REQUEST, leave_blank: 'spam' }),
  );
  assert.match(await response.text(), /We got your request/);
  assert.deepEqual(await listAllLeads(owner), []);
});

test('a regenerated form key ends the old link and webhook address', async () => {
  const { owner, formUrl, webhookUrl } = await createWebsite();
  const { formKey } = await owner.api.post('/company/form-key');
  const responses = [
    await fetch(formUrl),
    await postBody(webhookUrl, '{}'),
    await fetch(`${server.url}/estimate/${formKey}`),
  ];
  assert.deepEqual(
    responses.map(response => response.status),
    [404, 401, 200],
  );
});

test('a sender past their limit does not shut out the next homeowner', async () => {
  const { webhookUrl } = await createWebsite();
  const postFrom = email =>
    postBody(webhookUrl, new URLSearchParams({ name: 'Ines', email }));
  const responses = await Promise.all(
    times(32, () => postFrom('spam@example.com')),
  );
  assert.deepEqual(countBy(responses, 'status'), { 200: 30, 429: 2 });
  assert.equal((await postFrom(generateEmail())).status, 200);
});

test('the hosted form takes 20 requests from one IP address, and still takes another address’s', async () => {
  const { formKey } = await createWebsite();
  const postFrom = remoteAddress =>
    server.app.inject({
      method: 'POST',
      url: `/estimate/${formKey}`,
      remoteAddress,
      payload: buildFormData({ name: 'Ines', email: generateEmail() }),
    });
  const responses = await Promise.all(times(22, () => postFrom('203.0.113.9')));
  assert.deepEqual(countBy(responses, 'statusCode'), { 303: 20, 429: 2 });
  assert.equal((await postFrom('203.0.113.10')).statusCode, 303);
});

test('a form tool’s address can send a storm’s requests, and its excess does not block another address', async () => {
  const { formKey } = await createWebsite();
  const context = createContext(server.app.services, { company: { formKey } });
  const consumeFrom = clientIp =>
    consumeIntakeLimits(context, { key: formKey, clientIp, contacts: [] });
  const results = await Promise.allSettled(
    times(405, () => consumeFrom('203.0.113.9')),
  );
  assert.deepEqual(countBy(results, 'status'), { fulfilled: 400, rejected: 5 });
  await assert.doesNotReject(consumeFrom('203.0.113.10'));
});

test('an address past the upload limit is refused before its body is validated', async () => {
  const { formKey, webhookUrl } = await createWebsite();
  const context = createContext(server.app.services);
  await Promise.all(
    times(600, () =>
      consumeUploadLimit(context, { key: formKey, clientIp: '127.0.0.1' }),
    ),
  );
  assert.equal(
    (await postBody(webhookUrl, buildFormData({ name: '' }))).status,
    429,
  );
});

test('a page refuses a JSON body', async () => {
  const response = await fetch((await createWebsite()).formUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(EMERGENCY_REQUEST),
  });
  assert.equal(response.status, 415);
});
