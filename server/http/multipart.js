// Reads multipart/form-data bodies into memory, within limits.
import { finished } from 'node:stream/promises';
import fastifyMultipart from '@fastify/multipart';
import groupBy from 'lodash-es/groupBy.js';
import mapValues from 'lodash-es/mapValues.js';
import { HttpError } from './errors.js';

export const MEGABYTE = 1024 * 1024;
const FIELD_LIMITS = { fields: 200, fieldSize: 64 * 1024 };
// A body is still read this far past its limits, so that the refusal can keep the sender's text.
const MAX_EXCESS_BYTES = 100 * MEGABYTE;

const createTooLargeError = message => new HttpError(413, 'too_large', message);

/** Call once in each Routes or Pages plugin that accepts multipart bodies. */
export const registerMultipart = app =>
  app.register(fastifyMultipart, { throwFileSizeLimit: false });

/** A repeated name yields an array, as it does in a URL-encoded body. */
const collectFields = parts =>
  mapValues(groupBy(parts, 'fieldname'), namedParts =>
    namedParts.length === 1
      ? namedParts[0].value
      : namedParts.map(part => part.value),
  );

/** Yields field parts with a text `value`, and file parts with their `content`. */
async function* readParts(request, maxFileBytes) {
  const limits = { ...FIELD_LIMITS, fileSize: maxFileBytes };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        // The parser decodes a part whose type is application/json.
        const { value } = part;
        yield {
          ...part,
          value: typeof value === 'string' ? value : JSON.stringify(value),
        };
      } else if (part.filename) {
        yield { ...part, content: await part.toBuffer() };
      } else {
        // A browser sends a nameless, empty part for a file input that was left blank.
        await finished(part.file.resume());
      }
    }
  } catch (error) {
    // The parser gives its syntax errors no status.
    throw error.statusCode === 413
      ? error
      : new HttpError(
          400,
          'invalid',
          'That upload couldn’t be read. Send it again.',
        );
  }
}

/**
 * Resolves to `{ fields, files: [{ fieldName, filename, content }], fileError }`. A file past a limit
 * is left out and described by `fileError`, an HttpError that the caller must throw or show.
 * Any other body type yields `request.body` as `fields`. Call it before opening a transaction.
 */
export const readMultipart = async (
  request,
  { maxFileCount, maxFileBytes, fileNoun = 'file' },
) => {
  if (!request.isMultipart()) {
    return { fields: request.body ?? {}, files: [], fileError: null };
  }
  const sizeMessage = `That ${fileNoun} is too big. The limit is ${maxFileBytes / MEGABYTE} MB.`;
  const countMessage =
    maxFileCount === 1
      ? `Send one ${fileNoun} at a time.`
      : `You can send up to ${maxFileCount} ${fileNoun}s at a time.`;
  if (
    Number(request.headers['content-length']) >
    maxFileCount * maxFileBytes + MAX_EXCESS_BYTES
  ) {
    throw createTooLargeError(sizeMessage);
  }

  const fieldParts = [];
  const files = [];
  let fileError = null;
  for await (const part of readParts(request, maxFileBytes)) {
    if (part.type === 'field') {
      fieldParts.push(part);
    } else if (part.file.truncated) {
      fileError ??= createTooLargeError(sizeMessage);
    } else if (files.length === maxFileCount) {
      fileError ??= createTooLargeError(countMessage);
    } else {
      const { fieldname, filename, content } = part;
      files.push({ fieldName: fieldname, filename, content });
    }
  }
  if (fieldParts.some(part => part.valueTruncated)) {
    throw createTooLargeError('That text is too long to send.');
  }
  return { fields: collectFields(fieldParts), files, fileError };
};
