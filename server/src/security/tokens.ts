import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Config } from '../config.js';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url. For values with too little entropy to resist a search, use `computeHmac`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** A keyed hash of `value`. A result for one `purpose` is never valid for another. */
export function computeHmac(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.URL_SIGNING_KEY)
    .update(`${purpose}\n${value}`)
    .digest('base64url');
}

/** Compares two secrets in constant time. */
export function areSecretsEqual(left: string, right: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(left)), Buffer.from(hashToken(right)));
}
