import { delay } from 'es-toolkit';
import type { FileBody } from '@/lib/services/network';
import { getDevControls } from '../controls';
import { browserFiles } from './browser-files';
import { assertNetworkIsUp } from './network';

const SLOW_STEP_COUNT = 10;
const SLOW_STEP_DELAY_MS = 600;

/** With `isUploadSlow`, it first reports six seconds of progress. */
export async function sendFileFromBrowser(
  request: Request,
  { uri, offset, onProgress }: FileBody,
  signal: AbortSignal,
): Promise<Response> {
  const body = (await browserFiles.readBytes(uri)).subarray(offset);
  for (let step = 1; step <= SLOW_STEP_COUNT && getDevControls().isUploadSlow; step++) {
    await delay(SLOW_STEP_DELAY_MS, { signal });
    onProgress(Math.round((body.length * step) / SLOW_STEP_COUNT));
  }
  assertNetworkIsUp();
  return fetch(request, { body, signal });
}
