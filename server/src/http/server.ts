import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { Config } from '../config.js';

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  stop: () => Promise<void>;
}

/** Longer than the 60 s idle timeout of common load balancers, which must close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

export async function startHttpServer(
  listener: RequestListener,
  config: Pick<Config, 'HOST' | 'PORT'>,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(config.PORT, config.HOST), 'listening');

  async function stopServer(): Promise<void> {
    // `close` ends only the connections that are idle at the time of the call.
    const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    await promisify(server.close.bind(server))();
    clearInterval(sweepTimer);
  }

  return { port: (server.address() as AddressInfo).port, stop: stopServer };
}
