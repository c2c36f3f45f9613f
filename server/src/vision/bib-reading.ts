import { compact, difference } from 'es-toolkit';
import { getTorsoBox } from './bib-placement.js';
import { isSmallPrint, selectBibs, type BibRead } from './bib-selection.js';
import { computeOverlap, getImageBox, getLongSide, scaleBox, type Box } from './geometry.js';
import type { ImagePyramid } from './image-pyramid.js';
import type { TextModels } from './models.js';
import { CERTAIN_CONFIDENCE, mayBeNumber, readLine, type TextLine } from './number-reading.js';
import { detectTextLines, type TextScan } from './text-detection.js';

/** The detector often overlooks a number that it sees under about 40 px tall. */
const TORSO_SCAN = { longSidePx: 384, minProbability: 0.1, minLineHeightPx: 19 };
const CLOSE_TORSO_SCAN = { longSidePx: 512, minProbability: 0.1, minLineHeightPx: 25 };
const FRAME_SCAN = { longSidePx: 640, minProbability: 0.1, minLineHeightPx: 12 };
const MAX_FRAME_ENLARGEMENT = 1.25;
/** Above one half, so that the quadrants overlap. */
const QUADRANT_SCALE = 0.55;
/** The people whom a photo is of: the largest few, and none far behind the nearest. */
const MAX_MAIN_FACE_COUNT = 6;
const MAIN_FACE_HEIGHT_RATIO = 0.5;

/** A prefix and six digits are not wider than this. */
const MAX_LINE_ASPECT_RATIO = 4;
const MIN_LEGIBLE_HEIGHT_PX = 12;
/** Two scans have found the same line if the boxes overlap this much and are about as wide. */
const SAME_LINE_OVERLAP = 0.7;
const SAME_LINE_WIDTH_RATIO = 0.8;

/** Whether reading `box` can add nothing to `line`. */
function isSettledBy(box: Box, line: TextLine): boolean {
  const isWithinLine =
    computeOverlap(line.box, box) > SAME_LINE_OVERLAP &&
    line.box.width > box.width * SAME_LINE_WIDTH_RATIO;
  if (line.confidence >= CERTAIN_CONFIDENCE) return isWithinLine || isSmallPrint(box, line);
  return (
    !mayBeNumber(line.text) && isWithinLine && box.width > line.box.width * SAME_LINE_WIDTH_RATIO
  );
}

function hasNumberShape({ width, height }: Box): boolean {
  return height >= MIN_LEGIBLE_HEIGHT_PX && width <= height * MAX_LINE_ASPECT_RATIO;
}

function selectMainFaces(faces: Box[]): Box[] {
  const minHeight = Math.max(...faces.map(({ height }) => height)) * MAIN_FACE_HEIGHT_RATIO;
  return faces
    .filter(({ height }) => height >= minHeight)
    .sort((a, b) => b.height - a.height)
    .slice(0, MAX_MAIN_FACE_COUNT);
}

function listQuadrants(frame: Box): Box[] {
  const shares = [QUADRANT_SCALE / 2, 1 - QUADRANT_SCALE / 2];
  return shares.flatMap((shareY) =>
    shares.map((shareX) => ({
      ...scaleBox(frame, QUADRANT_SCALE),
      center: { x: frame.width * shareX, y: frame.height * shareY },
    })),
  );
}

/**
 * Reads the torso below each of `faces`, then the frame for runners whose face is hidden. It looks
 * again, more closely, below each main face without a bib, and at the frame if no face has one.
 */
export async function readBibs(
  models: TextModels,
  pyramid: ImagePyramid,
  faces: Box[],
): Promise<BibRead[]> {
  const lines: TextLine[] = [];
  async function scanArea(area: Box, scan: TextScan): Promise<void> {
    const boxes = await detectTextLines(models, pyramid, area, scan);
    for (const box of boxes.filter(hasNumberShape).sort((a, b) => b.height - a.height)) {
      if (lines.some((line) => isSettledBy(box, line))) continue;
      lines.push(await readLine(models, pyramid, box));
    }
  }

  const frame = getImageBox(pyramid[0]);
  for (const face of faces) await scanArea(getTorsoBox(face), TORSO_SCAN);
  const longSidePx = Math.min(FRAME_SCAN.longSidePx, getLongSide(frame) * MAX_FRAME_ENLARGEMENT);
  await scanArea(frame, { ...FRAME_SCAN, longSidePx });

  const wearers = compact(selectBibs(pyramid, lines, faces).map(({ wearer }) => wearer));
  for (const face of difference(selectMainFaces(faces), wearers)) {
    await scanArea(getTorsoBox(face), CLOSE_TORSO_SCAN);
  }
  if (wearers.length === 0 && getLongSide(frame) > FRAME_SCAN.longSidePx) {
    for (const quadrant of listQuadrants(frame)) await scanArea(quadrant, FRAME_SCAN);
  }
  return selectBibs(pyramid, lines, faces);
}
