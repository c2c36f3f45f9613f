import { createRequire } from 'node:module';
import path from 'node:path';

const manifestPath = createRequire(import.meta.url).resolve(
  'faceplugin-face-recognition-js/package.json',
);

export const PACKAGED_FACE_MODEL_DIRECTORY = path.join(path.dirname(manifestPath), 'model');
