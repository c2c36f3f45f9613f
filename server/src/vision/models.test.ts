import { expect, it, vi } from 'vitest';
import { loadFaceModels } from './models.js';

it('disables telemetry before onnxruntime loads', async () => {
  vi.stubEnv('ORT_DISABLE_TELEMETRY', undefined);
  let valueAtLoad;
  vi.doMock('onnxruntime-node', () => {
    valueAtLoad = process.env.ORT_DISABLE_TELEMETRY;
    return { InferenceSession: { create: async () => ({}) }, Tensor: class {} };
  });

  await loadFaceModels('unused');

  expect(valueAtLoad).toBe('1');
});
