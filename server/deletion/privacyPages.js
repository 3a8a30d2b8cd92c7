// The public privacy and delete-account pages.
import {
  MAILED_CODE_LIFETIME_MINUTES,
  PURGE_DELAY_DAYS,
} from '../../domain/accounts.js';
import { createCredentialContext } from '../auth/credentialHandler.js';
import { toHttpError } from '../http/errorResponses.js';
import { sendPage } from '../pages/templates.js';
import { confirmDeletionCode, sendDeletionCode } from './deletionByMail.js';

const sendPolicyPage = (reply, templateName, data) =>
  sendPage(reply, `deletion/${templateName}`, {
    title: 'Delete your account',
    stylesheets: ['privacy.css'],
    supportEmail: reply.server.services.config.supportEmail,
    purgeDelayDays: PURGE_DELAY_DAYS,
    codeLifetimeMinutes: MAILED_CODE_LIFETIME_MINUTES,
    ...data,
  });

/** Shows `nextTemplate` when `runStep` succeeds, and `formTemplate` with the error when it does not. */
const handleStep =
  (runStep, { formTemplate, nextTemplate }) =>
  async (request, reply) => {
    const values = request.body ?? {};
    try {
      const result = await runStep(createCredentialContext(request), values);
      return sendPolicyPage(reply, nextTemplate, { values, ...result });
    } catch (error) {
      const { statusCode, code, message } = toHttpError(error, request.log);
      return sendPolicyPage(reply.code(statusCode), formTemplate, {
        values,
        errorMessage: message,
        needsTwoStepCode:
          code === 'two_step_required' || Boolean(values.twoStepCode),
      });
    }
  };

export default async site => {
  site.get('/privacy', (request, reply) =>
    sendPolicyPage(reply, 'privacy', { title: 'Privacy' }),
  );
  site.get('/delete-account', (request, reply) =>
    sendPolicyPage(reply, 'emailStep', { values: {} }),
  );
  site.post(
    '/delete-account',
    handleStep(sendDeletionCode, {
      formTemplate: 'emailStep',
      nextTemplate: 'codeStep',
    }),
  );
  site.post(
    '/delete-account/confirm',
    handleStep(confirmDeletionCode, {
      formTemplate: 'codeStep',
      nextTemplate: 'doneStep',
    }),
  );
};
