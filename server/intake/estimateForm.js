// The hosted estimate form, and the response to any form that a browser posts.
import { readIntakeDraft } from '../../domain/intakeRequest.js';
import { ROOF_TYPE_LABELS } from '../../domain/leads.js';
import { MAX_PHOTO_BYTES } from '../../domain/photos.js';
import { toHttpError } from '../http/errorResponses.js';
import { MEGABYTE } from '../http/multipart.js';
import { sendPage } from '../pages/templates.js';
import {
  acceptSubmission,
  HONEYPOT_FIELD,
  MAX_INTAKE_PHOTO_COUNT,
} from './intakeSubmission.js';

const FORM_CONTENT = {
  honeypotField: HONEYPOT_FIELD,
  maxPhotoCount: MAX_INTAKE_PHOTO_COUNT,
  maxPhotoMegabytes: MAX_PHOTO_BYTES / MEGABYTE,
  roofTypeLabels: {
    ...ROOF_TYPE_LABELS,
    asphalt: 'Asphalt shingle',
    unknown: 'Not sure',
  },
  urgencyOptions: [
    {
      value: 'emergency',
      label: 'Emergency',
      detail: 'Water is getting in, or soon will',
    },
    { value: 'soon', label: 'Soon', detail: 'In the next few weeks' },
    { value: 'planning', label: 'Planning ahead', detail: 'No rush' },
  ],
};

const getFormPath = company => `/estimate/${company.formKey}`;

const sendEstimatePage = (reply, templateName, company, data) =>
  sendPage(reply, templateName, {
    company,
    formPath: getFormPath(company),
    stylesheets: ['estimate.css'],
    ...data,
  });

export const sendEstimateForm = (
  reply,
  company,
  { values = {}, error = null } = {},
) =>
  sendEstimatePage(reply, 'intake/estimateForm', company, {
    ...FORM_CONTENT,
    title: 'Request an estimate',
    values,
    error,
  });

export const sendEstimateReceipt = (reply, company, { hasRefusedPhoto }) =>
  sendEstimatePage(reply, 'intake/estimateReceipt', company, {
    title: 'We got your request',
    hasRefusedPhoto,
  });

/** Redirects to the receipt, or shows the form again with everything that was typed. */
export const answerBrowserSubmission = async (context, reply, submission) => {
  try {
    await acceptSubmission(context, submission, { isBrowser: true });
  } catch (cause) {
    const error = toHttpError(cause, reply.log);
    return sendEstimateForm(reply.code(error.statusCode), context.company, {
      values: readIntakeDraft(submission.fields),
      error: {
        message: error.message,
        fields: error.details.fields,
        hadPhotos: submission.photos.length > 0,
      },
    });
  }
  const query = submission.photoError ? '?photo=refused' : '';
  return reply.redirect(`${getFormPath(context.company)}/sent${query}`, 303);
};
