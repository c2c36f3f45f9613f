import closeWithGrace from 'close-with-grace';
import { closeContext, type AppContext } from './context.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** On a signal or an uncaught error, awaits `stopWork`, closes `context` and exits. */
export function registerShutdown(context: AppContext, stopWork: () => Promise<unknown>): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: context.logger }, async ({ err }) => {
    if (err) context.logger.error({ err }, 'Uncaught error');
    await stopWork();
    await closeContext(context);
  });
}
