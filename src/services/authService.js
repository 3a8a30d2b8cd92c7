// Calls that start a session. Each resolves to `{ token, user, company }`.
export const signIn = (api, credentials) =>
  api.post('/auth/sign-in', credentials);

export const signUp = (api, registration) =>
  api.post('/auth/sign-up', registration);
