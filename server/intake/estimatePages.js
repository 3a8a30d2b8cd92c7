import { createNotFoundError } from '../http/errors.js';
import { registerMultipart } from '../http/multipart.js';
import {
  answerBrowserSubmission,
  sendEstimateForm,
  sendEstimateReceipt,
} from './estimateForm.js';
import { findIntakeContext, readSubmission } from './intakeSubmission.js';

const FRAMEABLE = { config: { isFrameable: true } };

const handleFormPage = handler => async (request, reply) => {
  const context = await findIntakeContext(request, request.params.key);
  if (!context) {
    throw createNotFoundError();
  }
  return handler(context, request, reply);
};

export default async site => {
  registerMultipart(site);
  site.get(
    '/estimate/:key',
    FRAMEABLE,
    handleFormPage(({ company }, request, reply) =>
      sendEstimateForm(reply, company),
    ),
  );
  site.post(
    '/estimate/:key',
    FRAMEABLE,
    handleFormPage(async (context, request, reply) =>
      answerBrowserSubmission(
        context,
        reply,
        await readSubmission(request, request.params.key),
      ),
    ),
  );
  site.get(
    '/estimate/:key/sent',
    FRAMEABLE,
    handleFormPage(({ company }, { query }, reply) =>
      sendEstimateReceipt(reply, company, {
        hasRefusedPhoto: query.photo === 'refused',
      }),
    ),
  );
};
