import { constants, getPriority, setPriority } from 'node:os';
import { startJobRunner } from './jobs/job-runner.js';
import { createProductionContext } from './production-context.js';
import { registerShutdown } from './shutdown.js';

// Model processes inherit this, so a backlog of photos yields the cores to the API's requests.
// A higher value is a lower priority, and only root may decrease it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const context = createProductionContext();
const runner = startJobRunner(context);
registerShutdown(context, () => runner.stop());
context.logger.info('Worker started');
