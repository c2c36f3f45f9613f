import { z } from 'zod';
import type { Config } from '../config.js';
import { areSecretsEqual, computeHmac } from '../security/tokens.js';

/** A URL is valid for one to two periods and is identical within a period, so clients can cache. */
const EXPIRY_PERIOD_S = 6 * 60 * 60;

const signatureQuerySchema = z.object({ expires: z.coerce.number(), signature: z.string() });

function computeSignature(config: Config, path: string, expiresS: number): string {
  return computeHmac(config, 'media-url', `${expiresS}\n${path}`);
}

/** Returns a root-relative URL that grants access to the `mediaAccess` route at `path`. */
export function signMediaUrl(config: Config, path: string, nowMs = Date.now()): string {
  const expiresS = (Math.floor(nowMs / 1000 / EXPIRY_PERIOD_S) + 2) * EXPIRY_PERIOD_S;
  return `${path}?expires=${expiresS}&signature=${computeSignature(config, path, expiresS)}`;
}

export function hasValidSignature(config: Config, path: string, query: unknown): boolean {
  const { data } = signatureQuerySchema.safeParse(query);
  if (!data || data.expires * 1000 <= Date.now()) return false;
  return areSecretsEqual(data.signature, computeSignature(config, path, data.expires));
}
