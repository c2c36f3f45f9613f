import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../src/jobs/job-runner.js';
import { enqueueJob } from '../src/jobs/job.js';
import { deleteMediaJob } from '../src/media/deletion.js';
import { startTestServer } from './support/test-server.js';

const { context, database, logLines } = await startTestServer();
const POLL_OPTIONS = { timeout: 15_000 };

it('runs further jobs after two results could not be stored', async () => {
  const jobCompletions = [];
  const holdJob = () => new Promise((resolve) => jobCompletions.push(resolve));
  const countFatalErrors = () =>
    logLines.filter((line) => line.includes('Failed to complete')).length;
  vi.spyOn(context.mediaStore, 'deleteEntry')
    .mockImplementationOnce(holdJob)
    .mockImplementationOnce(holdJob);
  for (const key of ['first', 'second'])
    await enqueueJob(database, deleteMediaJob, { keys: [key] });
  onTestFinished(startJobRunner(context).stop);
  await expect.poll(() => jobCompletions, POLL_OPTIONS).toHaveLength(2);

  await database.execute(sql`alter schema graphile_worker rename to unavailable`);
  for (const [index, completeJob] of jobCompletions.entries()) {
    completeJob();
    await expect.poll(countFatalErrors, POLL_OPTIONS).toBe(index + 1);
  }
  await database.execute(sql`alter schema unavailable rename to graphile_worker`);
  await enqueueJob(database, deleteMediaJob, { keys: ['third'] }, { jobKey: 'third' });

  await expect
    .poll(() => database.$count(sql`graphile_worker.jobs`, sql`key = 'third'`), POLL_OPTIONS)
    .toBe(0);
});
