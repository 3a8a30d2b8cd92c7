// Sends bad input to every route and public page.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sortBy from 'lodash-es/sortBy.js';
import { createRandom } from '../../bench/support/random.js';
import { subscribeToRoutes } from '../../test/support/subscribeToRoutes.js';
import { startTestServer } from '../../test/support/testServer.js';
import { listBadRequestGroups } from './badRequests.js';
import { createRecords } from './records.js';
import { sendRequest } from './sendRequest.js';
import { buildValidRequests } from './validRequests.js';

const MAX_ERROR_LENGTH = 20000;
const UPLOAD_ROUTE = 'POST /c/:token/messages';
// yup's default messages name paths and types instead of telling the user what to do.
const LIBRARY_MESSAGE_PATTERN =
  /must be a `|cannot be null|is a required field|must be defined|\[object /;

const isClearError = text => {
  const { code, message } = JSON.parse(text);
  return code && message && text.length <= MAX_ERROR_LENGTH;
};

/** Returns what is wrong with the response, or null. */
const findProblem = (request, { status, text, durationMs }, maxDurationMs) => {
  if (status === null || status >= 500) {
    return 'failed';
  }
  if (status < 400) {
    return request.mustBeRefused ? 'accepted' : null;
  }
  if (
    LIBRARY_MESSAGE_PATTERN.test(text) ||
    !(request.isPage || isClearError(text))
  ) {
    return 'unclear';
  }
  return durationMs > maxDurationMs
    ? `took ${Math.round(durationMs)} ms`
    : null;
};

/** Sends `sampleFraction` of the bad requests for each part of each route, and at least one. */
export const defineBadInputTests = ({
  seed,
  sampleFraction,
  maxDurationMs = Infinity,
}) => {
  let server;
  let validRequests;

  before(async () => {
    const routes = [];
    subscribeToRoutes(route => routes.push(route));
    server = await startTestServer();
    validRequests = buildValidRequests(routes, await createRecords(server));
  });
  after(() => server.close());

  test('every route accepts its entry in drill/badInput', async () => {
    const problems = [];
    for (const request of validRequests.filter(({ isRefused }) => !isRefused)) {
      const { status, text } = await sendRequest(server, request);
      if (status === null || status >= 400) {
        problems.push(`${request.name}: ${status} ${text.slice(0, 200)}`);
      }
    }
    assert.deepEqual(problems, []);
  });

  const assertNoProblems = async requests => {
    const problems = [];
    for (const request of requests) {
      const response = await sendRequest(server, request);
      const problem = findProblem(request, response, maxDurationMs);
      if (problem) {
        const excerpt = request.isPage ? '' : response.text.slice(0, 100);
        problems.push(
          `${request.name}, ${request.label}: ${problem}, ${response.status} ${excerpt}`,
        );
      }
    }
    assert.notEqual(requests.length, 0);
    assert.equal(problems.length, 0, problems.join('\n'));
  };

  test('no malformed body makes an upload fail with a 500', () =>
    assertNoProblems(
      listBadRequestGroups(
        validRequests.find(({ name }) => name === UPLOAD_ROUTE),
      )
        .flat()
        .filter(({ rawBody }) => rawBody),
    ));

  test('bad input gets a clear 4xx, and never a 500', async context => {
    const random = createRandom(seed);
    const requests = validRequests
      .flatMap(listBadRequestGroups)
      .flatMap(group =>
        sortBy(group, random.nextFraction).slice(
          0,
          Math.ceil(group.length * sampleFraction),
        ),
      );
    context.diagnostic(
      `${requests.length} requests to ${validRequests.length} routes`,
    );
    await assertNoProblems(requests);
  });
};
