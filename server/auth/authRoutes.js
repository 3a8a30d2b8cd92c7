import { handleCreate, handleWrite, PUBLIC } from '../http/handlers.js';
import { signIn, signUp } from './accounts.js';
import { endSession } from './sessions.js';

export default async api => {
  api.post(
    '/auth/sign-up',
    PUBLIC,
    handleCreate((context, { body }) => signUp(context, body)),
  );
  api.post(
    '/auth/sign-in',
    PUBLIC,
    handleWrite((context, { body }) => signIn(context, body)),
  );
  api.post(
    '/auth/sign-out',
    handleWrite(context => endSession(context, context.sessionId)),
  );
};
