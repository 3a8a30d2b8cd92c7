import { InputError } from '../../domain/validation.js';
import { runInTransaction } from '../database/database.js';
import {
  createRequestContext,
  handleRead,
  handleWrite,
  OWNER_ONLY,
} from '../http/handlers.js';
import { registerMultipart } from '../http/multipart.js';
import { readPhotoForm } from '../photos/photoStore.js';
import {
  getCompany,
  renderLogo,
  replaceLogo,
  updateCompanyProfile,
} from './companyProfile.js';

const uploadLogo = async request => {
  const { photos, photoError } = await readPhotoForm(request, {
    maxPhotoCount: 1,
  });
  if (photoError || photos.length === 0) {
    throw photoError ?? new InputError({ file: 'Choose a picture.' });
  }
  const logo = await renderLogo(photos[0]);
  return runInTransaction(createRequestContext(request), context =>
    replaceLogo(context, logo),
  );
};

export default async api => {
  registerMultipart(api);
  api.get('/company', handleRead(getCompany));
  api.patch(
    '/company',
    OWNER_ONLY,
    handleWrite((context, { body }) => updateCompanyProfile(context, body)),
  );
  api.post('/company/logo', OWNER_ONLY, uploadLogo);
  api.delete(
    '/company/logo',
    OWNER_ONLY,
    handleWrite(context => replaceLogo(context, null)),
  );
};
