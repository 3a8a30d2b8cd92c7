// Random secrets for sessions, keys and links. Only their hashes are stored.
import { hash, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

export const hashToken = token => hash('sha256', token);
