import fastifyFormBody from '@fastify/formbody';
import { HttpError } from '../http/errors.js';
import { PUBLIC } from '../http/handlers.js';
import { registerMultipart } from '../http/multipart.js';
import { answerBrowserSubmission } from './estimateForm.js';
import {
  acceptSubmission,
  findIntakeContext,
  readSubmission,
} from './intakeSubmission.js';

const receiveRequest = async (request, reply) => {
  const key = request.headers['x-intake-key'] ?? request.query.key;
  const context = await findIntakeContext(request, key);
  if (!context) {
    throw new HttpError(
      401,
      'invalid_intake_key',
      'The intake key is missing or no longer valid.',
    );
  }
  const submission = await readSubmission(request, key);
  if (request.headers['sec-fetch-mode'] === 'navigate') {
    return answerBrowserSubmission(context, reply, submission);
  }
  await acceptSubmission(context, submission);
  // The same answer for a new lead and a repeat, so that it reveals nothing about existing leads.
  return { received: true, warning: submission.photoError?.message };
};

export default async api => {
  api.register(fastifyFormBody);
  registerMultipart(api);
  // fetch() labels a JSON string as text/plain unless the script sets a Content-Type.
  api.addContentTypeParser(
    'text/plain',
    { parseAs: 'string' },
    api.getDefaultJsonParser('error', 'error'),
  );
  api.post('/intake', PUBLIC, receiveRequest);
};
