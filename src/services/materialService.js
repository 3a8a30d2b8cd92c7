// Online-only calls for materials and job documents.
export const saveCoverage = (api, changes) =>
  api.patch('/material-coverage', changes);

/** Repeating `idempotencyKey` after a lost response does not order twice. */
export const mailMaterialList = (api, { jobId, order, idempotencyKey }) =>
  api.request({
    method: 'POST',
    url: `/jobs/${jobId}/materials/send`,
    data: order,
    headers: { 'Idempotency-Key': idempotencyKey },
  });

/** Resolves to `{ url, isMailed }`. */
export const sendCertificate = (api, jobId) =>
  api.post(`/jobs/${jobId}/certificate/send`);
