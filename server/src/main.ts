import { createApp } from './app.js';
import { startHttpServer } from './http/server.js';
import { createProductionContext } from './production-context.js';
import { registerShutdown } from './shutdown.js';

const context = createProductionContext();
const server = await startHttpServer(createApp(context), context.config);
registerShutdown(context, server.stop);
context.logger.info({ port: server.port }, 'API listening');
