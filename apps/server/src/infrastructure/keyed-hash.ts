import { createHmac } from 'node:crypto';

/** `purpose` keeps a hash made for one use from being valid for another. */
export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
