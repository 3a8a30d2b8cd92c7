// What an import can bring in, its limits and its settings.
import { array, object } from 'yup';
import { enumField, idField } from './fields.js';

export const MAX_IMPORT_ROWS = 50000;
export const MAX_IMPORT_COLUMNS = 300;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const IMPORT_TOO_LARGE_MESSAGE =
  'That file is over 20 MB. Split it and import each part.';

export const IMPORT_KIND_LABELS = { customers: 'Customers', leads: 'Leads' };
export const DATE_ORDER_LABELS = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
};
export const IMPORTED_LEAD_STATUSES = [
  'new',
  'contacted',
  'quoted',
  'won',
  'lost',
];

export const IMPORT_FIELD_LABELS = {
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  companyName: 'Company name',
  phone: 'Phone',
  email: 'E-mail',
  street: 'Address or street',
  unit: 'Unit or second line',
  city: 'City',
  state: 'State',
  zip: 'ZIP code',
  lat: 'Latitude',
  lng: 'Longitude',
  createdAt: 'Date added',
  source: 'Lead source',
  issue: 'Roof issue',
  notes: 'Notes',
  extra: 'Keep in notes',
  ignored: 'Don’t import',
};

export const importSettingsSchema = object({
  kind: enumField('Kind', Object.keys(IMPORT_KIND_LABELS), {
    defaultValue: 'customers',
  }),
  mapping: array(
    enumField('Column', Object.keys(IMPORT_FIELD_LABELS), { required: true }),
  )
    .typeError('Mapping must be a list with a field for each column.')
    .max(
      MAX_IMPORT_COLUMNS,
      `Mapping can have up to ${MAX_IMPORT_COLUMNS} columns.`,
    )
    .nullable()
    .default(null),
  dateOrder: enumField('Date order', Object.keys(DATE_ORDER_LABELS)),
  leadStatus: enumField('Status', IMPORTED_LEAD_STATUSES, {
    defaultValue: 'contacted',
  }),
  assigneeId: idField('Assignee'),
});
