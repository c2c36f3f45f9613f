import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

/** Makes every waiting job due, as if its start time or its backoff had passed. */
export async function makeJobsDue(server) {
  // `runDueJobs` returns before graphile-worker has unlocked the last job that it ran.
  const countLockedJobs = () =>
    server.database.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`);
  await expect.poll(countLockedJobs, { timeout: 10_000 }).toBe(0);
  await server.database.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `);
}
