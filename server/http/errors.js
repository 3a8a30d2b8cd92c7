// Errors with an HTTP status and a message that is fit to show to the user.
export class HttpError extends Error {
  /** `details` is merged into the response body. */
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export const createNotFoundError = () =>
  new HttpError(
    404,
    'not_found',
    'We couldn’t find that. It may have been removed or given to someone else.',
  );

export const createOwnerOnlyError = () =>
  new HttpError(403, 'owner_only', 'Only an owner can do that.');

export const assertVersion = (record, expectedVersion) => {
  if (record.version !== expectedVersion) {
    throw new HttpError(
      409,
      'stale_version',
      'Changed by someone else — reload',
      { currentVersion: record.version },
    );
  }
};
