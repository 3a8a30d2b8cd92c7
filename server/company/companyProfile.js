// Editing the company profile and its logo.
import { companyProfileSchema } from '../../domain/company.js';
import { pricingDefaultFields } from '../../domain/priceBook.js';
import { InputError, validatePatch } from '../../domain/validation.js';
import { getRecord, lockRecord } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import { deleteFiles, saveFile } from '../files/fileStore.js';
import { loadSharp } from '../photos/loadSharp.js';
import companyCollection from './companyCollection.js';

const companySchema = companyProfileSchema.shape(pricingDefaultFields);

const MIN_LOGO_EDGE = 16;
const MAX_LOGO_EDGE = 512;

export const getCompany = context =>
  getRecord(context, companyCollection, context.company.id);

export const updateCompanyProfile = async (context, input) => {
  const company = await getCompany(context);
  const changes = validatePatch(companySchema, company, input);
  await updateRow(context, 'companies', company.id, changes);
  return { ...company, ...changes };
};

/** `photo` comes from processPhoto. Resolves to a PNG without the picture's blank margins. */
export const renderLogo = async photo => {
  if (Math.min(photo.width, photo.height) < MIN_LOGO_EDGE) {
    throw new InputError({ file: 'That picture is too small for a logo.' });
  }
  const sharp = await loadSharp();
  return sharp(photo.full)
    .trim({ background: 'white' })
    .resize(MAX_LOGO_EDGE, MAX_LOGO_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .png({ palette: true, effort: 1 })
    .toBuffer();
};

/** A null `content` removes the logo. */
export const replaceLogo = async (context, content) => {
  const company = await lockRecord(
    context,
    companyCollection,
    context.company.id,
  );
  const logoFileId =
    content && (await saveFile(context, { contentType: 'image/png', content }));
  await updateRow(context, 'companies', company.id, { logoFileId });
  await deleteFiles(context, [company.logoFileId]);
  return { ...company, logoFileId };
};
