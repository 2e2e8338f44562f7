import { createHash } from 'node:crypto';

/** SHA-256 in base64url, for tokens and lookup keys. Passwords use argon2id instead. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
