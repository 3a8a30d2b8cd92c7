// Calls that need no sign-in. signIn and signUp resolve to `{ token, sessionId, user, company }`.
export const signIn = (api, credentials) =>
  api.post('/auth/sign-in', credentials);

export const signUp = (api, registration) =>
  api.post('/auth/sign-up', registration);

export const endSignedOutSession = (api, sessionId) =>
  api.post('/auth/end-session', { sessionId });

export const fetchInvite = (api, inviteToken) =>
  api.get(`/auth/invites/${encodeURIComponent(inviteToken)}`);

export const requestPasswordReset = (api, email) =>
  api.post('/auth/password-reset', { email });

export const resetPassword = (api, fields) =>
  api.post('/auth/password-reset/confirm', fields);
