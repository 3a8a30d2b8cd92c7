// A job's material list: what is stored, and the rules for editing and mailing it.
import mapValues from 'lodash-es/mapValues.js';
import { array, object } from 'yup';
import {
  dateField,
  decimalField,
  emailField,
  integerField,
  textField,
} from './fields.js';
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
    min: 0.01,
    max: MAX_QUANTITY,
    decimalPlaces: 2,
  }),
  unit: textField('Unit', { maxLength: 30, defaultValue: '' }),
})
  .typeError('Each item needs a description and a quantity.')
  .nonNullable('Each item needs a description and a quantity.');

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
  extraItems: array(extraItemSchema)
    .typeError('Items must be a list.')
    .nonNullable('Items must be a list.')
    .max(
      MAX_EXTRA_ITEM_COUNT,
      `A list can have up to ${MAX_EXTRA_ITEM_COUNT} added items.`,
    )
    .default([]),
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
