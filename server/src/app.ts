import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { routes } from './features/routes.js';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  // Access rests on bearer tokens and signed URLs, never on cookies, so cross-origin isolation
  // would protect nothing.
  app.use(helmet({ crossOriginResourcePolicy: false, crossOriginOpenerPolicy: false }));
  for (const route of routes) {
    app[route.method](route.path, route.createHandler(context));
  }
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
