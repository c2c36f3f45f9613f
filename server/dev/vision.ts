import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { PACKAGED_FACE_MODEL_DIRECTORY } from '../scripts/face-model-package.js';
import type { Vision } from '../src/vision/types.js';
import { createVision } from '../src/vision/vision.js';

const TSX_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** The real models, run from the TypeScript source. */
export function createDevVision(maxProcessCount = 1): Vision {
  return createVision({
    faceModelDirectory: PACKAGED_FACE_MODEL_DIRECTORY,
    maxProcessCount,
    execArgv: ['--import', TSX_LOADER_URL],
  });
}
