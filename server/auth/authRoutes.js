import { handleWrite, PUBLIC } from '../http/handlers.js';
import { handleCredentials } from './credentialHandler.js';
import { requestPasswordReset, resetPassword } from './passwordChanges.js';
import { endSession, endSignedOutSession } from './signedInDevices.js';
import { signIn } from './signIn.js';
import { signUp } from './signUp.js';

export default async api => {
  api.post('/auth/sign-up', PUBLIC, handleCredentials(signUp, 201));
  api.post('/auth/sign-in', PUBLIC, handleCredentials(signIn));
  api.post(
    '/auth/sign-out',
    handleWrite(context => endSession(context, context.sessionId)),
  );
  api.post(
    '/auth/end-session',
    PUBLIC,
    handleWrite((context, { body }) => endSignedOutSession(context, body)),
  );
  api.post(
    '/auth/password-reset',
    PUBLIC,
    handleCredentials(requestPasswordReset),
  );
  api.post(
    '/auth/password-reset/confirm',
    PUBLIC,
    handleCredentials(resetPassword),
  );
};
