/** The development entry: the API and the worker in one process, with stand-ins and seed data. */
import { registerShutdown } from '../src/shutdown.js';
import { startDevServer } from './dev-server.js';
import { seedDatabase } from './seed/seed.js';
import { formatStartupMessage } from './startup-message.js';

let isSeeded = false;
const { context, port, stop } = await startDevServer(() => isSeeded);
registerShutdown(context, stop);

await seedDatabase(context);
isSeeded = true;
console.log(formatStartupMessage(port));
