import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { QueryExecutor } from '../db/database.js';

/** Background work. A job can run more than once, so `runJob` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Lower values run first. The default is 0. */
  priority?: number;
  /** The default is 25, with exponential backoff. */
  maxAttempts?: number;
  /** A crontab expression in UTC, for a job that runs on a schedule with an empty payload. */
  schedule?: string;
  runJob(context: AppContext, payload: Payload, attempt: { isLastAttempt: boolean }): Promise<void>;
}

interface EnqueueOptions {
  /** A waiting job with the same key is replaced and keeps its start time. */
  jobKey?: string;
  runAt?: Date;
}

/** Pass the transaction that makes the job due as `executor`, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  executor: QueryExecutor,
  job: Job<Payload>,
  payload: Payload,
  { jobKey, runAt }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}::timestamptz,
      max_attempts => ${job.maxAttempts ?? null}::integer,
      job_key => ${jobKey ?? null}::text,
      priority => ${job.priority ?? null}::integer,
      job_key_mode => 'preserve_run_at'
    )
  `);
}
