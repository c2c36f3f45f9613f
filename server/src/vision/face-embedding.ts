import { range } from 'es-toolkit';
import { FACE_INPUT_PLANES } from './face-detection.js';
import {
  computeCentroid,
  convertToImagePoint,
  fitTemplateBox,
  getImageBox,
  type Box,
} from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';
import type { FaceModels } from './models.js';
import { normalizeVector } from './vectors.js';

const LANDMARK_INPUT_SIZE = { width: 64, height: 64 };
/** The green channel stands in for luminance. */
const LANDMARK_INPUT_PLANES: InputPlane[] = [{ channelIndex: 1, mean: 0, deviation: 256 }];
const EMBEDDER_INPUT_SIZE = { width: 112, height: 112 };

/** The ArcFace template: eye centres, nose tip and mouth corners, from the 68-point landmarks. */
const ALIGNMENT_POINTS = [
  { template: { x: 38.29, y: 51.7 }, landmarkIndexes: range(36, 42) },
  { template: { x: 73.53, y: 51.5 }, landmarkIndexes: range(42, 48) },
  { template: { x: 56.03, y: 71.74 }, landmarkIndexes: [30] },
  { template: { x: 41.55, y: 92.37 }, landmarkIndexes: [48] },
  { template: { x: 70.73, y: 92.2 }, landmarkIndexes: [54] },
];

/** Returns the box in which the features of `face` lie where the embedder expects them. */
export async function alignFace(
  models: FaceModels,
  pyramid: ImagePyramid,
  face: Box,
): Promise<Box> {
  const input = sampleBox(pyramid, face, LANDMARK_INPUT_SIZE, LANDMARK_INPUT_PLANES);
  const [coordinates] = await models.landmarkLocator(input, LANDMARK_INPUT_SIZE);
  const pairs = ALIGNMENT_POINTS.map(({ template, landmarkIndexes }) => {
    const landmarks = landmarkIndexes.map((index) =>
      convertToImagePoint(face, {
        x: (coordinates[index * 2]! - 0.5) * face.width,
        y: (coordinates[index * 2 + 1]! - 0.5) * face.height,
      }),
    );
    return { template, image: computeCentroid(landmarks) };
  });
  return fitTemplateBox(getImageBox(EMBEDDER_INPUT_SIZE), pairs);
}

export async function embedFace(
  models: FaceModels,
  pyramid: ImagePyramid,
  face: Box,
): Promise<Float32Array> {
  const alignedBox = await alignFace(models, pyramid, face);
  const input = sampleBox(pyramid, alignedBox, EMBEDDER_INPUT_SIZE, FACE_INPUT_PLANES);
  const [features] = await models.embedder(input, EMBEDDER_INPUT_SIZE);
  return normalizeVector(features);
}
