import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { FACE_MODEL_ID } from './models.js';
import { VisionOverloadError, type RgbImage, type Vision } from './types.js';

export interface VisionOptions {
  faceModelDirectory: string;
  maxProcessCount: number;
  /** Node options of the child processes. */
  execArgv?: string[];
}

const ENTRY_PATH = fileURLToPath(new URL('./inference-process.js', import.meta.url));
export const MAX_QUEUE_LENGTH = 64;
const INFERENCE_TIMEOUT_MS = 120_000;

/**
 * Runs the models in child processes, because inference blocks the event loop and a native fault
 * ends its process. Children start on demand, are replaced after a crash or a timeout, and exit
 * when their parent does. Images reach them through a pipe, never through a file.
 */
export function createVision(options: VisionOptions): Vision {
  const pool = workerpool.pool(ENTRY_PATH, {
    workerType: 'process',
    maxWorkers: options.maxProcessCount,
    forkArgs: [options.faceModelDirectory],
    forkOpts: { serialization: 'advanced', execArgv: options.execArgv },
  });

  async function runInference<Result>(methodName: string, image: RgbImage): Promise<Result> {
    if (pool.stats().pendingTasks >= MAX_QUEUE_LENGTH) {
      throw new VisionOverloadError(`${MAX_QUEUE_LENGTH} images are waiting for inference`);
    }
    return (await pool.exec(methodName, [image]).timeout(INFERENCE_TIMEOUT_MS)) as Result;
  }

  return {
    faceModelId: FACE_MODEL_ID,
    analyzePhoto: (image) => runInference('analyzePhoto', image),
    analyzeSelfie: (image) => runInference('analyzeSelfie', image),
    close: async () => {
      await pool.terminate(true);
    },
  };
}
