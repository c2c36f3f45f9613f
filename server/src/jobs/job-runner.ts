import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { jobs } from '../features/jobs.js';
import type { Job } from './job.js';
import { createJobLogger } from './job-logger.js';
import { registerHeartbeat } from './worker-heartbeat.js';

const RESTART_DELAY_MS = 2000;

function createTask(context: AppContext, job: Job): Task {
  return async (payload, helpers) => {
    const isLastAttempt = helpers.job.attempts >= helpers.job.max_attempts;
    try {
      await job.runJob(context, job.payloadSchema.parse(payload), { isLastAttempt });
    } catch (error) {
      // graphile-worker logs and stores the thrown message, which can hold users' data.
      context.logger.error({ err: error, jobName: job.name, jobId: helpers.job.id }, 'Job failed');
      throw new Error(`Job ${job.name} failed; the cause is in the log`, { cause: error });
    }
  };
}

export function createRunnerOptions(context: AppContext): RunnerOptions {
  return {
    pgPool: context.database.$client,
    logger: createJobLogger(context.logger),
    concurrency: context.config.WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
  };
}

function startRunner(context: AppContext, events: EventEmitter): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, priority }) =>
    schedule ? [{ task: name, match: schedule, options: { priority, backfillPeriod: 0 } }] : [],
  );
  registerHeartbeat(context, events);
  return run({
    ...createRunnerOptions(context),
    events,
    // With batching, a job result that cannot be stored raises `pool:fatalError`.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(cronItems),
  });
}

/**
 * Runs jobs until `stop` is called. graphile-worker stops for good if PostgreSQL is down when a
 * scheduled job falls due or a job ends, so such a runner is replaced.
 */
export function startJobRunner(context: AppContext): { stop: () => Promise<void> } {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        const events = new EventEmitter();
        const fatalError = once(events, 'pool:fatalError');
        const runner = await startRunner(context, events);
        await Promise.race([
          runner.promise,
          stopRequest.then(() => runner.stop()),
          // After two such errors the runner never finishes stopping, so this does not wait for it.
          fatalError.then(() => void Promise.allSettled([runner.stop()])),
        ]);
      } catch (error) {
        context.logger.error({ err: error }, 'The job runner stopped');
      }
      if (!controller.signal.aborted) await delay(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
