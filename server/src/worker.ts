import { startJobRunner } from './jobs/job-runner.js';
import { createProductionContext } from './production-context.js';
import { registerShutdown } from './shutdown.js';

const context = createProductionContext();
const runner = startJobRunner(context);
registerShutdown(context, () => runner.stop());
context.logger.info('Worker started');
