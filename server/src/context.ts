import type { Logger } from 'pino';
import type { IdentityProvider } from './adapters/identity-provider.js';
import type { Mailer } from './adapters/mailer.js';
import type { PushService } from './adapters/push-service.js';
import type { Config } from './config.js';
import { connectDatabase, type Database } from './db/database.js';
import { MediaStore } from './media/media-store.js';
import type { Vision } from './vision/types.js';

/** The dependencies that differ between production, development and tests. */
export interface Adapters {
  mailer: Mailer;
  /** Without one, notifications reach only the in-app inbox. */
  pushService?: PushService;
  identityProviders: IdentityProvider[];
  vision: Vision;
}

/** Everything that a route handler, service function or job can use. */
export interface AppContext extends Adapters {
  config: Config;
  logger: Logger;
  database: Database;
  mediaStore: MediaStore;
}

export function createContext(config: Config, logger: Logger, adapters: Adapters): AppContext {
  return {
    ...adapters,
    config,
    logger,
    database: connectDatabase(config.DATABASE_URL, logger),
    mediaStore: new MediaStore(config.MEDIA_DIRECTORY),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.vision.close();
  await context.database.$client.end();
}
