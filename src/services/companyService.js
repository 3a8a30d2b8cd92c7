// The company's profile, logo and export.
const LOGO_UPLOAD_TIMEOUT_MS = 120000;

export const updateCompanyProfile = (api, changes) =>
  api.patch('/company', changes);

export const uploadLogo = (api, uploadPart) => {
  const form = new FormData();
  form.append('file', uploadPart);
  return api.request({
    method: 'POST',
    url: '/company/logo',
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: LOGO_UPLOAD_TIMEOUT_MS,
  });
};

export const removeLogo = api => api.delete('/company/logo');

export const fetchExportSummary = api => api.get('/export/summary');

export const describeExportDownload = api => api.describeDownload('/export');
