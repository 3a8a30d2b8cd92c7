import { readFileSync } from 'node:fs';

export const readContactFixture = filename =>
  readFileSync(new URL(`../fixtures/contacts/${filename}`, import.meta.url));

export const buildImportForm = (
  content,
  { filename = 'contacts.csv', ...fields } = {},
) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]), filename);
  return form;
};

export const uploadImport = (owner, content, options) =>
  owner.api.post('/imports', buildImportForm(content, options));

export const importContacts = async (owner, content, options) => {
  const draft = await uploadImport(owner, content, options);
  return owner.api.post(`/imports/${draft.id}/commit`);
};
