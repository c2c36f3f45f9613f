/** The simulator on real TCP, for Node. */
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';
import { PTP_IP_PORT } from '@/lib/ptp/ip-transport';
import type { ByteChannel } from '@/lib/services/camera-link';
import { createIpAcceptor } from './framing';
import type { SimulatedCamera } from './simulated-camera';

export const LOOPBACK_HOST = '127.0.0.1';

export function createSocketChannel(socket: Socket): ByteChannel {
  const chunks: AsyncIterator<Uint8Array> = socket
    .setNoDelay()
    .on('error', noop)
    [Symbol.asyncIterator]();
  return {
    async readBytes() {
      const chunk = await chunks.next();
      if (chunk.done) throw new Error('The socket has closed');
      return chunk.value;
    },
    writeBytes: async (bytes) => void socket.write(bytes),
    close: () => socket.destroy(),
  };
}

/** Serves `camera` over PTP/IP while `runClient` runs, which gets a temporary directory. */
export async function serveOnLoopback(
  camera: SimulatedCamera,
  runClient: (outputDirectory: string) => Promise<void>,
): Promise<void> {
  const acceptConnection = createIpAcceptor(camera);
  const server = createServer((socket) => acceptConnection(createSocketChannel(socket)));
  await once(server.listen(PTP_IP_PORT, LOOPBACK_HOST), 'listening');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'splitframe-camera-'));
  try {
    await runClient(outputDirectory);
  } finally {
    await once(server.close(), 'close');
    await rm(outputDirectory, { recursive: true });
  }
}

/** Runs gphoto2 against the loopback camera, and returns its output. */
export async function runGphoto2(outputDirectory: string, ...actions: string[]): Promise<string> {
  const connection = ['--port', `ptpip:${LOOPBACK_HOST}`, '--camera', 'PTP/IP Camera'];
  const { stdout } = await promisify(execFile)(
    'gphoto2',
    [...connection, '--force-overwrite', ...actions],
    {
      cwd: outputDirectory,
      env: { ...process.env, HOME: outputDirectory, LANG: 'C' },
      timeout: 120_000,
    },
  );
  return stdout;
}
