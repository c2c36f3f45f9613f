import { runAdminProgram } from './operator/program.js';
import { createProductionContext } from './production-context.js';

await runAdminProgram(createProductionContext());
