/**
 * Serves the simulator over PTP/IP on loopback and reads it with gphoto2, an independent client,
 * so that the app and the simulator cannot share a misreading of the protocol.
 */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';
import { PTP_IP_PORT } from '@/lib/ptp/ip-transport';
import type { ByteChannel } from '@/lib/services/camera-link';
import { createIpAcceptor } from './framing';
import { SimulatedCamera } from './simulated-camera';
import { VENDORS, type CameraBrand } from './vendors';

const HOST = '127.0.0.1';
const FRAME_BYTE_COUNT = 2_500_000;
const SHOT_DELAY_MS = 1500;

function createSocketChannel(socket: Socket): ByteChannel {
  const chunks: AsyncIterator<Uint8Array> = socket.on('error', noop)[Symbol.asyncIterator]();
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

async function checkBrand(brand: CameraBrand, directory: string): Promise<void> {
  const { filenamePrefix, model } = VENDORS[brand];
  const camera = new SimulatedCamera(brand);
  const acceptConnection = createIpAcceptor(camera);
  const server = createServer({ noDelay: true }, (socket) =>
    acceptConnection(createSocketChannel(socket)),
  );
  await once(server.listen(PTP_IP_PORT, HOST), 'listening');

  async function runGphoto2(...actions: string[]): Promise<string> {
    const options = {
      cwd: directory,
      env: { ...process.env, HOME: directory, LANG: 'C' },
      timeout: 60_000,
    };
    const connection = [
      '--port',
      `ptpip:${HOST}`,
      '--camera',
      'PTP/IP Camera',
      '--force-overwrite',
    ];
    return (await promisify(execFile)('gphoto2', [...connection, ...actions], options)).stdout;
  }

  async function assertDownload(expectedBytes: Buffer, ...actions: string[]): Promise<void> {
    await runGphoto2('--filename', 'download.jpg', ...actions);
    const bytes = await readFile(path.join(directory, 'download.jpg'));
    assert.ok(bytes.equals(expectedBytes), `gphoto2 ${actions.join(' ')} downloaded other bytes`);
    console.log(`${model}: gphoto2 ${actions.join(' ')} received all ${bytes.length} bytes`);
  }

  try {
    // In PC Remote mode, a Sony camera does not list its card.
    if (brand !== 'sony') {
      const cardFrame = randomBytes(FRAME_BYTE_COUNT);
      camera.shootFrame(cardFrame);
      assert.match(
        await runGphoto2('--list-files'),
        new RegExp(`${filenamePrefix}0001\\.JPG.*image/jpeg`),
      );
      await assertDownload(cardFrame, '--get-file', '1');
    }
    const liveFrame = randomBytes(FRAME_BYTE_COUNT);
    server.once('connection', () => setTimeout(() => camera.shootFrame(liveFrame), SHOT_DELAY_MS));
    await assertDownload(liveFrame, '--keep', '--wait-event-and-download=4s');
  } finally {
    await promisify(server.close.bind(server))();
  }
}

async function main(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'splitframe-gphoto2-'));
  try {
    for (const brand of ['other', 'nikon', 'canon', 'sony'] as const)
      await checkBrand(brand, directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

void main();
