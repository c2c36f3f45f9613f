import type { Job } from '../jobs/job.js';
import { deleteExpiredRowsJob } from './maintenance/jobs.js';

/** Every job that the worker runs. */
export const jobs: Job[] = [deleteExpiredRowsJob];
