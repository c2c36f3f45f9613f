import { range } from 'es-toolkit';
import { FACE_INPUT_PLANES } from './face-detection.js';
import {
  computeCentroid,
  computeDistance,
  convertToImagePoint,
  fitTemplateBox,
  getImageBox,
  scaleBox,
  type Box,
} from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';
import type { FaceModels } from './models.js';
import { normalizeVector } from './vectors.js';

const LANDMARK_INPUT_SIZE = { width: 64, height: 64 };
/** The green channel stands in for luminance. */
const LANDMARK_INPUT_PLANES: InputPlane[] = [{ channelIndex: 1, mean: 0, deviation: 256 }];
const EMBEDDER_INPUT_SIZE = { width: 112, height: 112 };
/** The embedder separates people best with slightly more of the head than the template holds. */
const CROP_SCALE = 1.04;

/** The ArcFace template: eye centres, nose tip and mouth corners, from the 68-point landmarks. */
const ALIGNMENT_POINTS = [
  { template: { x: 38.29, y: 51.7 }, landmarkIndexes: range(36, 42) },
  { template: { x: 73.53, y: 51.5 }, landmarkIndexes: range(42, 48) },
  { template: { x: 56.03, y: 71.74 }, landmarkIndexes: [30] },
  { template: { x: 41.55, y: 92.37 }, landmarkIndexes: [48] },
  { template: { x: 70.73, y: 92.2 }, landmarkIndexes: [54] },
];

/** Where a face lies within its aligned box, as shares of that box's side. */
const FACE_SIDE_RATIO = 0.9;
const FACE_OFFSET_RATIO = 0.1;
const TILT_RAD = Math.PI / 12;

async function fitLandmarks(models: FaceModels, pyramid: ImagePyramid, face: Box): Promise<Box> {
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

/**
 * Returns the box in which the features of `face` lie where the embedder expects them. The second
 * fit sees the face upright and evenly framed, wherever the detector drew its box.
 */
export async function alignFace(
  models: FaceModels,
  pyramid: ImagePyramid,
  face: Box,
): Promise<Box> {
  const estimate = await fitLandmarks(models, pyramid, face);
  return fitLandmarks(models, pyramid, {
    ...scaleBox(estimate, FACE_SIDE_RATIO),
    center: convertToImagePoint(estimate, { x: 0, y: estimate.height * FACE_OFFSET_RATIO }),
  });
}

/**
 * How far the landmarks move, in face sides plus radians, when `face` is tilted one way and the
 * other. They stay on the features of an upright face, and follow the box on anything else.
 */
export async function measureLandmarkDrift(
  models: FaceModels,
  pyramid: ImagePyramid,
  face: Box,
): Promise<number> {
  const left = await fitLandmarks(models, pyramid, { ...face, angleRad: face.angleRad - TILT_RAD });
  const right = await fitLandmarks(models, pyramid, {
    ...face,
    angleRad: face.angleRad + TILT_RAD,
  });
  const shift = computeDistance(left.center, right.center) / left.height;
  return shift + Math.abs(Math.sin(left.angleRad - right.angleRad));
}

/** `alignedFace` is a result of `alignFace`. */
export async function embedFace(
  models: FaceModels,
  pyramid: ImagePyramid,
  alignedFace: Box,
): Promise<Float32Array> {
  const input = sampleBox(
    pyramid,
    scaleBox(alignedFace, CROP_SCALE),
    EMBEDDER_INPUT_SIZE,
    FACE_INPUT_PLANES,
  );
  const [features] = await models.embedder(input, EMBEDDER_INPUT_SIZE);
  return normalizeVector(features);
}
