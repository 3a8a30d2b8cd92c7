// Random secrets for sessions, keys and links. Only their hashes are stored.
import { createHash, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

export const hashToken = token =>
  createHash('sha256').update(token).digest('hex');
