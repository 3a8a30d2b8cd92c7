// Importing contacts from a spreadsheet. Online only.

// A 20 MB upload, or a pass over 50,000 rows, can outlast the default timeout.
const IMPORT_TIMEOUT_MS = 180000;

const sendImportRequest = (api, config) =>
  api.request({
    method: 'POST',
    data: {},
    timeout: IMPORT_TIMEOUT_MS,
    ...config,
  });

export const uploadImport = (api, uploadPart) => {
  const form = new FormData();
  form.append('file', uploadPart);
  return sendImportRequest(api, {
    url: '/imports',
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
};

export const updateImport = (api, importId, changes) =>
  sendImportRequest(api, {
    method: 'PATCH',
    url: `/imports/${importId}`,
    data: changes,
  });

export const commitImport = (api, importId) =>
  sendImportRequest(api, { url: `/imports/${importId}/commit` });

export const undoImport = (api, importId) =>
  sendImportRequest(api, { url: `/imports/${importId}/undo` });

export const deleteImportDraft = (api, importId) =>
  api.delete(`/imports/${importId}`);
