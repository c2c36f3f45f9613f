/** The operator commands on the development database. */
import { runAdminProgram } from '../src/operator/program.js';
import { createDevContext } from './dev-context.js';

await runAdminProgram(createDevContext([]));
