import { sql } from 'drizzle-orm';

/** Makes every waiting job due, as if its start time or its backoff had passed. */
export async function makeJobsDue(server) {
  await server.database.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `);
}
