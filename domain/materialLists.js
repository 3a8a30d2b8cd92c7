// A job's material list: what is stored, and the rules for editing and mailing it.
import mapValues from 'lodash-es/mapValues.js';
import { object } from 'yup';
import {
  dateField,
  decimalField,
  emailField,
  integerField,
  textField,
} from './fields.js';
import { listField } from './listField.js';
import { MATERIALS } from './materials.js';

const MAX_EXTRA_ITEM_COUNT = 100;
const MAX_QUANTITY = 100000;

export const LENGTH_LABELS = {
  eaveFt: 'Eaves',
  rakeFt: 'Rakes',
  ridgeFt: 'Ridges',
  hipFt: 'Hips',
  valleyFt: 'Valleys',
};

const extraItemSchema = object({
  description: textField('Item', { required: true, maxLength: 500 }),
  quantity: decimalField('Quantity', {
    required: true,
    min: 0.001,
    max: MAX_QUANTITY,
    decimalPlaces: 3,
  }),
  unit: textField('Unit', { maxLength: 30, defaultValue: '' }),
});

export const materialListSchema = object({
  ...mapValues(LENGTH_LABELS, label =>
    decimalField(label, { max: 50000, decimalPlaces: 2 }),
  ),
  shingleColor: textField('Shingle color', {
    maxLength: 100,
    defaultValue: '',
  }),
  // A null entry uses the calculated quantity.
  quantityOverrides: object(
    mapValues(MATERIALS, ({ description }) =>
      integerField(description, { max: MAX_QUANTITY }),
    ),
  )
    .typeError('Quantities must be given by material.')
    .nonNullable('Quantities must be given by material.'),
  extraItems: listField('Added items', extraItemSchema, {
    maxCount: MAX_EXTRA_ITEM_COUNT,
  }),
});

export const materialOrderSchema = object({
  supplierEmail: emailField('Supplier’s e-mail', { required: true }),
  deliveryDate: dateField('Deliver by'),
  deliveryNote: textField('Note', { maxLength: 2000, defaultValue: '' }),
});

/** The list of a job that nobody has edited. A list has its job's id. */
export const buildBlankMaterialList = jobId => ({
  id: jobId,
  ...materialListSchema.getDefault(),
  ...materialOrderSchema.getDefault(),
  version: 1,
  mailedAt: null,
  mailedVersion: null,
  mailedCoverage: null,
  mailState: null,
});
