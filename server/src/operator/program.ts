import { Command } from 'commander';
import { closeContext, type AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { addOrderCommands } from './orders.js';
import { addRemovalCommands } from './removals.js';
import { addReportCommands } from './reports.js';
import { addWithdrawalCommands } from './withdrawals.js';

/** Lists go through `output.table`, which escapes control characters in users' text. */
export function createAdminProgram(context: AppContext, output: Console): Command {
  const program = new Command('admin').description('Splitframe operator commands');
  addOrderCommands(program, context, output);
  addRemovalCommands(program, context, output);
  addReportCommands(program, context, output);
  addWithdrawalCommands(program, context, output);
  return program;
}

/** Runs the command in `process.argv`, then closes `context`. */
export async function runAdminProgram(context: AppContext): Promise<void> {
  try {
    await createAdminProgram(context, console).parseAsync();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await closeContext(context);
  }
}
