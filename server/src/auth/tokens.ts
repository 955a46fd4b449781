import {createHash, randomBytes} from 'node:crypto';

export const SESSION_TOKEN_PREFIX = 'cms_';
export const API_KEY_PREFIX = 'cmk_';

export function generateToken(prefix: string): string {
  return prefix + randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is enough. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
