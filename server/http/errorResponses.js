// Maps any thrown error to a status code and a `{ code, message, fields? }` body.
import pg from 'pg';
import { InputError } from '../../domain/validation.js';
import { isConnectionError } from './connectionErrors.js';
import { HttpError } from './errors.js';

const MAX_FIELD_ERROR_COUNT = 50;
const DATA_EXCEPTION_CLASS = '22';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

const convertDatabaseError = ({ code }) => {
  if (code.startsWith(DATA_EXCEPTION_CLASS) || code === FOREIGN_KEY_VIOLATION) {
    return new HttpError(400, 'invalid', 'One of the values isn’t valid.');
  }
  return code === UNIQUE_VIOLATION
    ? new HttpError(409, 'already_exists', 'That already exists.')
    : null;
};

const convertKnownError = error => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof InputError) {
    return new HttpError(400, 'invalid', error.message, {
      fields: Object.fromEntries(
        Object.entries(error.fields).slice(0, MAX_FIELD_ERROR_COUNT),
      ),
    });
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'too_large', 'That is too large to send.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid', error.message);
  }
  if (isConnectionError(error)) {
    return new HttpError(
      503,
      'unavailable',
      'We can’t reach your data right now. Try again in a moment.',
    );
  }
  return error instanceof pg.DatabaseError ? convertDatabaseError(error) : null;
};

/** Logs unexpected errors, and never exposes their text. */
export const toHttpError = (error, logger) => {
  const knownError = convertKnownError(error);
  if (
    !knownError ||
    error instanceof pg.DatabaseError ||
    isConnectionError(error)
  ) {
    logger[knownError ? 'warn' : 'error']({ err: error }, 'request failed');
  }
  return (
    knownError ??
    new HttpError(
      500,
      'server_error',
      'Something went wrong on our side. Try again in a moment.',
    )
  );
};

export const sendErrorResponse = (error, request, reply) => {
  const { statusCode, code, message, details } = toHttpError(
    error,
    request.log,
  );
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message, ...details });
};
