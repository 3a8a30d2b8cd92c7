// The company profile that customers see on pages, mail and documents.
import { object } from 'yup';
import { timeZoneField } from './accounts.js';
import { booleanField, phoneField, textField } from './fields.js';
import { toLocalDate } from './time.js';

export const companyProfileSchema = object({
  name: textField('Company name', { required: true, maxLength: 120 }),
  phone: phoneField('Phone'),
  address: textField('Address', { maxLength: 300, defaultValue: '' }),
  licenseNumber: textField('License number', {
    maxLength: 60,
    defaultValue: '',
  }),
  timeZone: timeZoneField({ required: true }),
  isChecklistDismissed: booleanField('Checklist dismissed'),
});

/** Returns the public path of the company's logo, a PNG, or null when it has none. */
export const getLogoPath = ({ id, logoFileId }) =>
  logoFileId ? `/logos/${id}/${logoFileId}` : null;

export const buildExportFilename = (company, now) =>
  `eavesline-export-${toLocalDate(now, company.timeZone)}.zip`;
