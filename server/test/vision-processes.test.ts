import { spawn } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { createDevVision } from '../dev/vision.js';
import { VisionOverloadError } from '../src/vision/types.js';
import { MAX_QUEUE_LENGTH } from '../src/vision/vision.js';

const BLANK_IMAGE = { data: Buffer.alloc(64 * 48 * 3), width: 64, height: 48 };

let vision;
let childProcesses;
subscribe('child_process', (message) => childProcesses.push(message.process));

beforeEach(() => {
  childProcesses = [];
  vision = createDevVision(1);
  return () => vision.close();
});

it('starts no process before the first image', () => {
  expect(childProcesses).toEqual([]);
});

it('analyses concurrent images in at most maxProcessCount processes', async () => {
  const results = await Promise.all([
    vision.analyzePhoto(BLANK_IMAGE),
    vision.analyzeSelfie(BLANK_IMAGE),
  ]);

  expect(results).toEqual([{ bibs: [], faces: [] }, { outcome: 'no_face' }]);
  expect(childProcesses).toHaveLength(1);
});

it('replaces a process that crashed', async () => {
  const interruptedAnalysis = vision.analyzeSelfie(BLANK_IMAGE);
  childProcesses[0].kill('SIGKILL');
  await expect(interruptedAnalysis).rejects.toThrow();

  expect(await vision.analyzeSelfie(BLANK_IMAGE)).toEqual({ outcome: 'no_face' });
});

it('leaves no process behind when the parent is killed', async () => {
  const script = `
    const { createDevVision } = await import('./dev/vision.ts');
    await createDevVision().analyzeSelfie({ data: Buffer.alloc(12), width: 2, height: 2 });
    process.kill(process.pid, 'SIGKILL');
  `;
  const parent = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]);

  // The child inherits the parent's output pipes, so `close` follows only when both have exited.
  expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
});

it('refuses an image when the queue is full', async () => {
  void Promise.allSettled(range(MAX_QUEUE_LENGTH + 1).map(() => vision.analyzeSelfie(BLANK_IMAGE)));

  await expect(vision.analyzeSelfie(BLANK_IMAGE)).rejects.toThrow(VisionOverloadError);
});
