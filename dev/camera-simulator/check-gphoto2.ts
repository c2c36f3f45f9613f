/**
 * Reads each simulated brand with gphoto2, an independent client, so that the app and the
 * simulator cannot share a misreading of the protocol.
 */
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runGphoto2, serveOnLoopback } from './loopback';
import { SimulatedCamera } from './simulated-camera';
import { VENDORS } from './vendors';

const FRAME_BYTE_COUNT = 2_500_000;
const SHOT_INTERVAL_MS = 1000;

async function checkCamera(camera: SimulatedCamera, outputDirectory: string): Promise<void> {
  const { filenamePrefix, model } = VENDORS[camera.brand];

  async function assertDownload(expectedBytes: Buffer, ...actions: string[]): Promise<void> {
    await runGphoto2(outputDirectory, '--filename', 'download.jpg', ...actions);
    const bytes = await readFile(path.join(outputDirectory, 'download.jpg'));
    assert.ok(bytes.equals(expectedBytes), `gphoto2 ${actions.join(' ')} downloaded other bytes`);
    console.log(`${model}: gphoto2 ${actions.join(' ')} received all ${bytes.length} bytes`);
  }

  // In PC Remote mode, a Sony camera does not list its card.
  if (camera.brand !== 'sony') {
    const cardFrame = randomBytes(FRAME_BYTE_COUNT);
    camera.shootFrame(cardFrame);
    assert.match(
      await runGphoto2(outputDirectory, '--list-files'),
      new RegExp(`${filenamePrefix}0001\\.JPG.*image/jpeg`),
    );
    await assertDownload(cardFrame, '--get-file', '1');
  }

  // The shot repeats, since gphoto2 discards the events that precede its wait.
  const liveFrame = randomBytes(FRAME_BYTE_COUNT);
  const timer = setInterval(() => camera.shootFrame(liveFrame), SHOT_INTERVAL_MS);
  await assertDownload(liveFrame, '--keep', '--wait-event-and-download=4s').finally(() =>
    clearInterval(timer),
  );
}

async function main(): Promise<void> {
  for (const brand of ['other', 'nikon', 'canon', 'sony'] as const) {
    const camera = new SimulatedCamera(brand);
    await serveOnLoopback(camera, (outputDirectory) => checkCamera(camera, outputDirectory));
  }
}

void main();
