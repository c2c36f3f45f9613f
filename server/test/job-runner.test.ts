import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../src/jobs/job-runner.js';
import { enqueueJob } from '../src/jobs/job.js';
import { deleteMediaJob } from '../src/media/deletion.js';
import { startTestServer } from './support/test-server.js';

const { context, database, logLines } = await startTestServer();
const JOB_COUNT = 4;
context.config.WORKER_CONCURRENCY = JOB_COUNT;
const POLL_OPTIONS = { timeout: 15_000 };

it('runs further jobs after several results could not be stored', async () => {
  const jobCompletions = [];
  const holdJob = () => new Promise((resolve) => jobCompletions.push(resolve));
  const countFatalErrors = () =>
    logLines.filter((line) => line.includes('Failed to complete')).length;
  const deleteEntry = vi.spyOn(context.mediaStore, 'deleteEntry');
  for (let index = 0; index < JOB_COUNT; index++) {
    deleteEntry.mockImplementationOnce(holdJob);
    await enqueueJob(database, deleteMediaJob, { keys: ['earlier'] });
  }
  onTestFinished(startJobRunner(context).stop);
  await expect.poll(() => jobCompletions, POLL_OPTIONS).toHaveLength(JOB_COUNT);
  const completeLastJob = jobCompletions.pop();

  await database.execute(sql`alter schema graphile_worker rename to unavailable`);
  for (const [index, completeJob] of jobCompletions.entries()) {
    completeJob();
    await expect.poll(countFatalErrors, POLL_OPTIONS).toBe(index + 1);
  }
  await database.execute(sql`alter schema unavailable rename to graphile_worker`);
  completeLastJob();
  await enqueueJob(database, deleteMediaJob, { keys: ['later'] }, { jobKey: 'later' });

  await expect
    .poll(() => database.$count(sql`graphile_worker.jobs`, sql`key = 'later'`), POLL_OPTIONS)
    .toBe(0);
});
