import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { jobs } from '../features/jobs.js';
import type { Job } from './job.js';
import { createJobLogger } from './job-logger.js';
import { registerHeartbeat } from './worker-heartbeat.js';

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

export function startJobRunner(context: AppContext): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, priority }) =>
    schedule ? [{ task: name, match: schedule, options: { priority, backfillPeriod: 0 } }] : [],
  );
  const events = new EventEmitter();
  registerHeartbeat(context, events);
  return run({
    ...createRunnerOptions(context),
    events,
    // Only batched job results are retried. Otherwise a worker exits if PostgreSQL is down for one.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(cronItems),
  });
}
