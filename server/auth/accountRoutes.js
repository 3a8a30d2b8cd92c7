import { handleRead, handleWrite } from '../http/handlers.js';
import { handleCredentials } from './credentialHandler.js';
import { confirmEmailChange, requestEmailChange } from './emailChanges.js';
import { changePassword } from './passwordChanges.js';
import { getProfile, updateProfile } from './profile.js';
import {
  endOtherSessions,
  endSession,
  listSessions,
} from './signedInDevices.js';
import {
  disableTwoStep,
  enableTwoStep,
  getTwoStepStatus,
  regenerateRecoveryCodes,
  startTwoStepSetup,
} from './twoStepSetup.js';

export default async api => {
  api.get('/account', handleRead(getProfile));
  api.patch(
    '/account',
    handleWrite((context, { body }) => updateProfile(context, body)),
  );
  api.post('/account/password', handleCredentials(changePassword));
  api.post('/account/email', handleCredentials(requestEmailChange));
  api.post('/account/email/confirm', handleCredentials(confirmEmailChange));

  api.get('/account/sessions', handleRead(listSessions));
  api.delete('/account/sessions', handleWrite(endOtherSessions));
  api.delete(
    '/account/sessions/:id',
    handleWrite((context, { params }) => endSession(context, params.id)),
  );

  api.get('/account/two-step', handleRead(getTwoStepStatus));
  api.post('/account/two-step/setup', handleCredentials(startTwoStepSetup));
  api.post('/account/two-step/enable', handleCredentials(enableTwoStep));
  api.post('/account/two-step/disable', handleCredentials(disableTwoStep));
  api.post(
    '/account/two-step/recovery-codes',
    handleCredentials(regenerateRecoveryCodes),
  );
};
