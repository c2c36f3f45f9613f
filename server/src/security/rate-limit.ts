import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.js';
import { rateLimits } from '../db/schema/rate-limits.js';
import { ApiError } from '../http/api-error.js';
import { computeHmac } from './tokens.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowS: number;
}

/**
 * Counts one request by `subject` (a user id, email address or IP address) and throws
 * `rate_limited` above the limit. Counts are in PostgreSQL, so every API process shares them.
 */
export async function enforceRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowS,
  });
  try {
    await limiter.consume(computeHmac(context.config, 'rate-limit', subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `The limit is ${limit.maxRequestCount} requests in ${limit.windowS} s`,
      { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) },
    );
  }
}
