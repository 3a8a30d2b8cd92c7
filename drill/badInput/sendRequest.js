// Encodes and sends a request of validRequests.js or badRequests.js, and undoes what it changed.
import cloneDeep from 'lodash-es/cloneDeep.js';
import set from 'lodash-es/set.js';
import { runAndRollBack } from './runAndRollBack.js';

const PLACEHOLDER = 'BAD_VALUE';
const MAX_REPEAT_COUNT = 1000;
const RESPONSE_TIMEOUT_MS = 20000;
// Node refuses a longer request line before any route sees it.
const MAX_QUERY_LENGTH = 15000;

const encodeJson = ({ fields, badField }) =>
  badField
    ? JSON.stringify(
        set(cloneDeep(fields), badField.path, PLACEHOLDER),
      ).replace(`"${PLACEHOLDER}"`, () => badField.json)
    : JSON.stringify(fields);

/** A form can only repeat a name or hold text, so any other value is sent as its JSON. */
const toFormValue = json => {
  const value = JSON.parse(json);
  return [value].flat().every(item => typeof item === 'string') ? value : json;
};

const listFormEntries = ({ fields, badField }) =>
  Object.entries({
    ...fields,
    ...(badField && { [badField.path[0]]: toFormValue(badField.json) }),
  }).flatMap(([name, value]) =>
    [value]
      .flat()
      .slice(0, MAX_REPEAT_COUNT)
      .map(item => [name, item ?? '']),
  );

const encodeMultipart = request => {
  const { fieldName = 'file', name, content } = request.file;
  const form = new FormData();
  listFormEntries(request).forEach(entry => form.append(...entry));
  form.append(fieldName, new Blob([content]), name);
  return form;
};

const BODY_ENCODERS = {
  json: request =>
    new Blob([encodeJson(request)], { type: 'application/json' }),
  form: request => new URLSearchParams(listFormEntries(request)),
  multipart: encodeMultipart,
};

const encodeRequest = request => {
  const { method, encoding, rawBody, search = '' } = request;
  if (method === 'GET') {
    return {
      search: String(BODY_ENCODERS.form(request)).slice(0, MAX_QUERY_LENGTH),
    };
  }
  return {
    search,
    body: rawBody
      ? new Blob([rawBody[1]], { type: rawBody[0] })
      : BODY_ENCODERS[encoding](request),
  };
};

/** Resolves to `{ status, text, durationMs }`. `status` is null without a response. */
export const sendRequest = (server, request) => {
  const { method, url, headers } = request;
  const params = [...request.params];
  const path = url.replace(/:\w+|\*/g, () => params.shift());
  const { search, body } = encodeRequest(request);
  return runAndRollBack(server.app.services, async () => {
    const startTime = performance.now();
    try {
      const response = await fetch(`${server.url}${path}?${search}`, {
        method,
        headers,
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
      });
      const text = await response.text();
      return {
        status: response.status,
        text,
        durationMs: performance.now() - startTime,
      };
    } catch (error) {
      return { status: null, text: String(error.cause ?? error) };
    }
  });
};
