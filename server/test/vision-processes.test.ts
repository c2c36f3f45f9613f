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

it('ends a process that loses its parent', async () => {
  await vision.analyzeSelfie(BLANK_IMAGE);

  childProcesses[0].disconnect();

  expect(await once(childProcesses[0], 'exit')).toEqual([1, null]);
});

it('refuses an image when the queue is full', async () => {
  void Promise.allSettled(range(MAX_QUEUE_LENGTH + 1).map(() => vision.analyzeSelfie(BLANK_IMAGE)));

  await expect(vision.analyzeSelfie(BLANK_IMAGE)).rejects.toThrow(VisionOverloadError);
});
