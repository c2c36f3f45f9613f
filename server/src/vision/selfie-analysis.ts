import { maxBy } from 'es-toolkit';
import { detectFacesInWindow, getEnclosingWindowSize } from './face-detection.js';
import { embedFace } from './face-embedding.js';
import { getImageBox } from './geometry.js';
import { buildPyramid } from './image-pyramid.js';
import type { FaceModels } from './models.js';
import type { RgbImage, SelfieAnalysis } from './types.js';

/** A face under half the height of the largest is over twice as far from the camera. */
const BACKGROUND_HEIGHT_RATIO = 0.5;

export async function analyzeSelfie(models: FaceModels, image: RgbImage): Promise<SelfieAnalysis> {
  const pyramid = await buildPyramid(image);
  const window = { ...getImageBox(image), ...getEnclosingWindowSize(image) };
  const faces = await detectFacesInWindow(models, pyramid, window);
  const subject = maxBy(faces, ({ box }) => box.height);
  if (!subject) return { outcome: 'no_face' };
  const minHeight = subject.box.height * BACKGROUND_HEIGHT_RATIO;
  if (faces.filter(({ box }) => box.height >= minHeight).length > 1) {
    return { outcome: 'multiple_faces' };
  }
  return { outcome: 'one_face', embedding: await embedFace(models, pyramid, subject.box) };
}
