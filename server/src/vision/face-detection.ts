import { range } from 'es-toolkit';
import {
  computeOverlap,
  containsPoint,
  convertToImagePoint,
  getImageBox,
  getLongSide,
  scaleBox,
  suppressOverlaps,
  type Box,
  type Size,
} from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';
import type { FaceModels } from './models.js';

export interface DetectedFace {
  box: Box;
  score: number;
}

export const FACE_INPUT_PLANES: InputPlane[] = [
  { channelIndex: 0, mean: 127, deviation: 128 },
  { channelIndex: 1, mean: 127, deviation: 128 },
  { channelIndex: 2, mean: 127, deviation: 128 },
];

const INPUT_SIZE = { width: 320, height: 240 };
const MIN_SCORE = 0.8;
const MAX_FACE_OVERLAP = 0.5;
/** Bounds the time that a photo of a mass start takes. */
const MAX_FACE_COUNT = 60;
/** The sizes at which the detector sees the image in tiles. It finds faces from about 14 px. */
const COARSE_LONG_SIDE_PX = 720;
const FINE_LONG_SIDE_PX = 1280;
/** Fine tiles are for a wide shot: one in which this share of the faces is this small. */
const MIN_SMALL_FACE_SHARE = 0.5;
const SMALL_FACE_HEIGHT_PX = 28;
/** The height of the window that confirms a face, in face heights. */
const CLOSE_UP_HEIGHT = 3.75;
const TILE_OVERLAP = 0.25;
/** A face this close to a tile's edge, as a share of the tile, is cut by it. */
const TILE_EDGE_MARGIN = 0.01;

/** Finds the faces that are upright in `window`, which has the detector's aspect ratio. */
export async function detectFacesInWindow(
  models: FaceModels,
  pyramid: ImagePyramid,
  window: Box,
): Promise<DetectedFace[]> {
  const input = sampleBox(pyramid, window, INPUT_SIZE, FACE_INPUT_PLANES);
  const [scores, corners] = await models.detector(input, INPUT_SIZE);
  const faces: DetectedFace[] = [];
  for (let index = 0; index < scores.length / 2; index++) {
    const score = scores[index * 2 + 1]!;
    if (score < MIN_SCORE) continue;
    const [left = 0, top = 0, right = 0, bottom = 0] = corners!.subarray(index * 4);
    const center = convertToImagePoint(window, {
      x: ((left + right - 1) / 2) * window.width,
      y: ((top + bottom - 1) / 2) * window.height,
    });
    const size = { width: (right - left) * window.width, height: (bottom - top) * window.height };
    faces.push({ score, box: { ...size, center, angleRad: window.angleRad } });
  }
  faces.sort((a, b) => b.score - a.score);
  return suppressOverlaps(faces, MAX_FACE_OVERLAP);
}

/** The smallest size with the detector's aspect ratio that contains `size`. */
export function getEnclosingWindowSize({ width, height }: Size): Size {
  const scale = Math.max(width / INPUT_SIZE.width, height / INPUT_SIZE.height);
  return { width: INPUT_SIZE.width * scale, height: INPUT_SIZE.height * scale };
}

function listTileCenters(imageLength: number, tileLength: number): number[] {
  if (imageLength <= tileLength) return [imageLength / 2];
  const stepCount = Math.ceil((imageLength - tileLength) / (tileLength * (1 - TILE_OVERLAP)));
  const step = (imageLength - tileLength) / stepCount;
  return range(stepCount + 1).map((index) => tileLength / 2 + index * step);
}

function listTiles(image: Size, longSidePx: number): Box[] {
  const scale = Math.max(image.width, image.height) / longSidePx;
  const width = INPUT_SIZE.width * scale;
  const height = INPUT_SIZE.height * scale;
  return listTileCenters(image.height, height).flatMap((y) =>
    listTileCenters(image.width, width).map((x) => ({
      center: { x, y },
      width,
      height,
      angleRad: 0,
    })),
  );
}

/** Whether `face` touches an edge of `tile` beyond which `image` continues. */
function isCutByTile(face: Box, tile: Box, image: Size): boolean {
  const isCutAlong = (axis: 'x' | 'y', length: 'width' | 'height'): boolean => {
    const offset = face.center[axis] - tile.center[axis];
    const nearestEdge = tile.center[axis] + (Math.sign(offset) * tile[length]) / 2;
    const gap = (tile[length] - face[length]) / 2 - Math.abs(offset);
    const isInnerEdge = nearestEdge > 1 && nearestEdge < image[length] - 1;
    return isInnerEdge && gap < tile[length] * TILE_EDGE_MARGIN;
  };
  return isCutAlong('x', 'width') || isCutAlong('y', 'height');
}

async function detectFacesInTiles(
  models: FaceModels,
  pyramid: ImagePyramid,
  longSidePx: number,
): Promise<DetectedFace[]> {
  const [image] = pyramid;
  const faces: DetectedFace[] = [];
  for (const tile of listTiles(image, longSidePx)) {
    const tileFaces = await detectFacesInWindow(models, pyramid, tile);
    faces.push(...tileFaces.filter(({ box }) => !isCutByTile(box, tile, image)));
  }
  return faces;
}

/**
 * Returns `knownFaces` and the further `candidates` that the detector finds again in a close-up,
 * where fists and knees no longer pass for faces.
 */
async function addConfirmedFaces(
  models: FaceModels,
  pyramid: ImagePyramid,
  knownFaces: Box[],
  candidates: DetectedFace[],
): Promise<Box[]> {
  const faces = [...knownFaces];
  const isNew = (box: Box): boolean =>
    faces.every((face) => computeOverlap(face, box) <= MAX_FACE_OVERLAP);
  for (const { box } of candidates.toSorted((a, b) => b.box.height - a.box.height)) {
    if (faces.length === MAX_FACE_COUNT || !isNew(box)) continue;
    const closeUp = scaleBox({ ...box, ...getEnclosingWindowSize(box) }, CLOSE_UP_HEIGHT);
    const closeUpFaces = await detectFacesInWindow(models, pyramid, closeUp);
    const face = closeUpFaces.find((other) => containsPoint(other.box, box.center));
    if (face && isNew(face.box)) faces.push(face.box);
  }
  return faces;
}

/** Finds large faces in the whole frame, then smaller ones in tiles. */
export async function detectFaces(models: FaceModels, pyramid: ImagePyramid): Promise<Box[]> {
  const [image] = pyramid;
  const imageLongSidePx = getLongSide(image);
  const frame = { ...getImageBox(image), ...getEnclosingWindowSize(image) };
  const candidates = await detectFacesInWindow(models, pyramid, frame);
  if (imageLongSidePx > INPUT_SIZE.width) {
    candidates.push(...(await detectFacesInTiles(models, pyramid, COARSE_LONG_SIDE_PX)));
  }
  const faces = await addConfirmedFaces(models, pyramid, [], candidates);

  const smallFaceHeight = (SMALL_FACE_HEIGHT_PX * imageLongSidePx) / COARSE_LONG_SIDE_PX;
  const smallFaceCount = faces.filter(({ height }) => height < smallFaceHeight).length;
  const mayHaveSmallerFaces = smallFaceCount >= faces.length * MIN_SMALL_FACE_SHARE;
  if (imageLongSidePx < FINE_LONG_SIDE_PX || !mayHaveSmallerFaces) return faces;
  const smallCandidates = await detectFacesInTiles(models, pyramid, FINE_LONG_SIDE_PX);
  return addConfirmedFaces(models, pyramid, faces, smallCandidates);
}
