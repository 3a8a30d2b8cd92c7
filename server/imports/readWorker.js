// The worker thread of readSpreadsheetOnWorker.
import { InputError } from '../../domain/validation.js';
import { readSpreadsheet } from './spreadsheet.js';

export default async ({ content, filename }) => {
  const { buffer, byteOffset, byteLength } = content;
  try {
    return await readSpreadsheet(
      Buffer.from(buffer, byteOffset, byteLength),
      filename,
    );
  } catch (error) {
    // An error's class does not survive the thread boundary.
    if (error instanceof InputError) {
      return { invalidFields: error.fields };
    }
    throw error;
  }
};
