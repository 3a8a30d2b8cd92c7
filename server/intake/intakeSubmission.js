// The steps that the API and the hosted form share, from an HTTP request to a saved lead.
import { parseIntakeRequest } from '../../domain/intakeRequest.js';
import { runInTransaction } from '../database/database.js';
import { createRequestContext } from '../http/handlers.js';
import { getClientIp } from '../limits/clientIp.js';
import { readPhotoForm } from '../photos/photoStore.js';
import { findCompanyByKey } from './intakeKeys.js';
import { saveIntakeRequest } from './intakeLeads.js';
import { consumeIntakeLimits, consumeUploadLimit } from './intakeLimits.js';

export const MAX_INTAKE_PHOTO_COUNT = 5;
// No browser or password manager autofills a field of this name.
export const HONEYPOT_FIELD = 'leave_blank';

/** Resolves to a context scoped to the company that owns `key`, or to null. */
export const findIntakeContext = async (request, key) => {
  const context = createRequestContext(request);
  const company = await findCompanyByKey(context, key);
  return company && { ...context, company };
};

export const readSubmission = async (request, key) => {
  const sender = { key, clientIp: getClientIp(request) };
  if (request.isMultipart()) {
    await consumeUploadLimit(createRequestContext(request), sender);
  }
  return {
    ...sender,
    ...(await readPhotoForm(request, {
      maxPhotoCount: MAX_INTAKE_PHOTO_COUNT,
    })),
  };
};

/** A refused file is noted on the lead and never refuses the request. `isBrowser` is true when a visitor will see the response. */
export const acceptSubmission = async (
  context,
  { key, clientIp, fields, photos, photoError },
  { isBrowser = false } = {},
) => {
  if (fields[HONEYPOT_FIELD]) {
    return;
  }
  const request = parseIntakeRequest(fields, { canAskAgain: isBrowser });
  if (photoError) {
    request.otherAnswers.push({
      label: 'Attachment not saved',
      value: photoError.message,
    });
  }
  await consumeIntakeLimits(context, {
    key,
    clientIp,
    isBrowser,
    contacts: request.contacts,
  });
  await runInTransaction(context, transactionContext =>
    saveIntakeRequest(transactionContext, request, photos),
  );
};
