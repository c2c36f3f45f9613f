/** The entry of a child process of `createVision`. Its argument is the face models' directory. */
import { once } from 'es-toolkit';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { loadFaceModels, loadTextModels } from './models.js';
import { analyzePhoto } from './photo-analysis.js';
import { analyzeSelfie } from './selfie-analysis.js';
import type { RgbImage } from './types.js';

// The operation cache would hold an image after its analysis.
sharp.cache(false);

// A process that only sees selfies never loads the text models.
const getFaceModels = once(() => loadFaceModels(process.argv[2]!));
const getTextModels = once(loadTextModels);

workerpool.worker({
  analyzePhoto: async (image: RgbImage) =>
    analyzePhoto(await getFaceModels(), await getTextModels(), image),
  analyzeSelfie: async (image: RgbImage) => analyzeSelfie(await getFaceModels(), image),
});
