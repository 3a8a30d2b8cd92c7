// The signed-in user's profile, credentials and devices.
export const updateProfile = (api, changes) => api.patch('/account', changes);

export const changePassword = (api, fields) =>
  api.post('/account/password', fields);

export const requestEmailChange = (api, fields) =>
  api.post('/account/email', fields);

export const confirmEmailChange = (api, code) =>
  api.post('/account/email/confirm', { code });

export const fetchSessions = api => api.get('/account/sessions');

export const endSession = (api, sessionId) =>
  api.delete(`/account/sessions/${sessionId}`);

export const endOtherSessions = api => api.delete('/account/sessions');

export const fetchTwoStepStatus = api => api.get('/account/two-step');

export const startTwoStepSetup = (api, identity) =>
  api.post('/account/two-step/setup', identity);

export const enableTwoStep = (api, code) =>
  api.post('/account/two-step/enable', { code });

export const disableTwoStep = (api, identity) =>
  api.post('/account/two-step/disable', identity);

export const regenerateRecoveryCodes = (api, identity) =>
  api.post('/account/two-step/recovery-codes', identity);

export const requestDeletion = (api, fields) =>
  api.post('/deletion-request', fields);
