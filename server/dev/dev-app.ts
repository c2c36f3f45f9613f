import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import { createErrorHandler } from '../src/http/error-handler.js';
import type { DevContext } from './dev-context.js';
import { createAccountRouter } from './routes/accounts.js';
import { createCommerceRouter } from './routes/commerce.js';
import { createPushRouter } from './routes/pushes.js';
import { createSceneRouter } from './routes/scenes.js';

/** The production app behind CORS for the browser preview, with stand-in controls under /dev. */
export function createDevApp(context: DevContext, isSeeded: () => boolean): Express {
  const app = express();
  app.use(cors({ exposedHeaders: '*', maxAge: 600 }));
  app.get('/dev/ready', (_request, response) => {
    response.sendStatus(isSeeded() ? 200 : 503);
  });
  app.use('/dev', createAccountRouter(context));
  app.use('/dev', createCommerceRouter(context));
  app.use('/dev', createPushRouter(context));
  app.use('/dev', createSceneRouter(context));
  app.use('/dev', createErrorHandler(context.logger));
  app.use(createApp(context));
  return app;
}
