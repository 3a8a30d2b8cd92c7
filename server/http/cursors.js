// Opaque cursors: JSON in base64url.
export const encodeCursor = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Returns null for a malformed cursor. */
export const decodeCursor = cursor => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
};
