// The owner's website settings.
export const updateLeadRouting = (api, changes) =>
  api.patch('/company/website', changes);

/** Resolves to `{ intakeKey }`, which the server cannot show again. */
export const regenerateIntakeKey = api => api.post('/company/intake-key');

export const regenerateFormKey = api => api.post('/company/form-key');
