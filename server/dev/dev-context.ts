import { build as createPrettyStream } from 'pino-pretty';
import type { IdentityProvider } from '../src/adapters/identity-provider.js';
import { createContext, type AppContext } from '../src/context.js';
import { createLogger } from '../src/logger.js';
import { loadDevConfig } from './config.js';
import { MemoryBillingService } from './stand-ins/memory-billing-service.js';
import { MemoryMailer } from './stand-ins/memory-mailer.js';
import { MemoryPaymentService } from './stand-ins/memory-payment-service.js';
import { MemoryPushService } from './stand-ins/memory-push-service.js';
import { createDevVision } from './vision.js';

/** The context with its stand-ins under their own types, which the dev routes control. */
export interface DevContext extends AppContext {
  mailer: MemoryMailer;
  pushService: MemoryPushService;
  paymentService: MemoryPaymentService;
  billingService: MemoryBillingService;
}

export function createDevContext(identityProviders: IdentityProvider[]): DevContext {
  const config = loadDevConfig();
  const logger = createLogger(config.LOG_LEVEL, createPrettyStream({ sync: true }));
  const adapters = {
    mailer: new MemoryMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
    pushService: new MemoryPushService(),
    paymentService: new MemoryPaymentService(),
    billingService: new MemoryBillingService(),
    identityProviders,
    vision: createDevVision(config.WORKER_CONCURRENCY),
  };
  return { ...createContext(config, logger, adapters), ...adapters };
}
