// Refusals of an uploaded sheet.
import { InputError } from '../../domain/validation.js';

export const createFileError = message => new InputError({ file: message });

export const createUnreadableFileError = () =>
  createFileError(
    'We couldn’t read that file. Save it as CSV or XLSX and try again.',
  );
