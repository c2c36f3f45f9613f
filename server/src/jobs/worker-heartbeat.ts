import { lt, sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { jobWorkers } from '../db/schema/job-workers.js';

const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT = sql`interval '60 seconds'`;

async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await database
    .insert(jobWorkers)
    .values({ poolId })
    .onConflictDoUpdate({ target: jobWorkers.poolId, set: { heartbeatAt: sql`now()` } });
}

function unlockJobsOfDeadWorkers(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const deadWorkers = await transaction
      .delete(jobWorkers)
      .where(lt(jobWorkers.heartbeatAt, sql`now() - ${HEARTBEAT_TIMEOUT}`))
      .returning();
    for (const { poolId } of deadWorkers) {
      await transaction.execute(sql`select graphile_worker.force_unlock_workers(array[${poolId}])`);
    }
  });
}

/**
 * graphile-worker leaves a killed worker's jobs locked for 4 hours. To retry them sooner, each
 * worker records a heartbeat and unlocks the jobs of those whose heartbeat has timed out.
 */
export function registerHeartbeat({ database, logger }: AppContext, events: WorkerEvents): void {
  async function runHeartbeat(poolId: string): Promise<void> {
    try {
      await recordHeartbeat(database, poolId);
      await unlockJobsOfDeadWorkers(database);
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }

  events.once('pool:create', ({ workerPool }) => {
    void runHeartbeat(workerPool.id);
    const timer = setInterval(() => void runHeartbeat(workerPool.id), HEARTBEAT_INTERVAL_MS);
    events.once('pool:fatalError', () => clearInterval(timer));
    events.once('pool:release', () => clearInterval(timer));
  });
}
