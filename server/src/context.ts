import type { Logger } from 'pino';
import type { BillingService } from './adapters/billing-service.js';
import type { IdentityProvider } from './adapters/identity-provider.js';
import type { Mailer } from './adapters/mailer.js';
import type { PaymentService } from './adapters/payment-service.js';
import type { PushService } from './adapters/push-service.js';
import type { Config } from './config.js';
import { connectDatabase, type Database } from './db/database.js';
import { FaceCache } from './features/search/face-cache.js';
import { MediaStore } from './media/media-store.js';
import type { Vision } from './vision/types.js';

/** The dependencies that differ between production, development and tests. */
export interface Adapters {
  mailer: Mailer;
  /** Without one, checkout responds with `payments_unavailable`. */
  paymentService?: PaymentService;
  /** Without one, subscribing responds with `billing_unavailable`. */
  billingService?: BillingService;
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
  faceCache: FaceCache;
}

export function createContext(config: Config, logger: Logger, adapters: Adapters): AppContext {
  const database = connectDatabase(config.DATABASE_URL, logger);
  return {
    ...adapters,
    config,
    logger,
    database,
    mediaStore: new MediaStore(config.MEDIA_DIRECTORY),
    faceCache: new FaceCache(database, adapters.vision.faceModelId, config.FACE_CACHE_MB * 1e6),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.vision.close();
  await context.database.$client.end();
}
