import {createHash, randomBytes} from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 of `text` as lowercase hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
