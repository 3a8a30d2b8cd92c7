// Entries of a list inside a record that the user may see, such as a job's payments.
import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { findEntry } from '../../domain/entryLists.js';
import { idField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { createNotFoundError } from '../http/errors.js';

const entryIdSchema = object({ id: idField('Id') });

/** Returns the id that the client chose, or a new one. */
export const resolveEntryId = input =>
  validateInput(entryIdSchema, input).id ?? randomUUID();

export const getEntry = (entries, id) => {
  const entry = findEntry(entries, id);
  if (!entry) {
    throw createNotFoundError();
  }
  return entry;
};
