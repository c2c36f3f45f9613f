import { inspectPaper } from './bib-paper.js';
import {
  assignWearers,
  FULL_NUMBER_HEIGHT,
  getTorsoBox,
  MIN_NUMBER_HEIGHT,
} from './bib-placement.js';
import {
  computeOverlap,
  containsPoint,
  getImageBox,
  scaleBox,
  suppressOverlaps,
  type Box,
} from './geometry.js';
import type { ImagePyramid } from './image-pyramid.js';
import type { TextModels } from './models.js';
import { CERTAIN_CONFIDENCE, mayBeNumber, readLine, type TextLine } from './number-reading.js';
import { detectTextLines, type TextScan } from './text-detection.js';

export interface BibRead {
  bib: string;
  /** The element of `faces` whose torso bears the bib. */
  wearer: Box | undefined;
}

/** The detector often overlooks a bib whose digits it sees under about 40 px tall. */
const TORSO_SCAN = { longSidePx: 384, minProbability: 0.1, minLineHeightPx: 19 };
const COARSE_FRAME_SCAN = { longSidePx: 640, minProbability: 0.1, minLineHeightPx: 12 };
const FINE_FRAME_SCAN = { ...COARSE_FRAME_SCAN, longSidePx: 1280 };

/** A prefix and six digits are not wider than this. */
const MAX_LINE_ASPECT_RATIO = 5;
const MIN_LEGIBLE_HEIGHT_PX = 12;
const MAX_LINE_OVERLAP = 0.3;
/** A bib has room for three digits or more, so a shorter number has blank paper on both sides. */
const MAX_SHORT_NUMBER_LENGTH = 2;
/** The text within this multiple of a number's box is on the same bib or sign. */
const NEIGHBORHOOD_SCALE = 2.5;
const MIN_CONFIDENCE_WITHOUT_FACE = 0.75;
const YEAR_PATTERN = /^20[23]\d$/;

/** Whether reading `box` could add nothing to `line`, which an overlapping scan has read. */
function isAlreadyRead(box: Box, line: TextLine): boolean {
  const widthRatio = box.width / line.box.width;
  const isSettled =
    line.confidence >= CERTAIN_CONFIDENCE || (!mayBeNumber(line.text) && widthRatio > 0.8);
  return isSettled && widthRatio < 1.25 && computeOverlap(line.box, box) > 0.7;
}

/** Whether the image's edge, an arm or another runner hides some digits. */
function isPartlyHidden(pyramid: ImagePyramid, { box, text }: TextLine): boolean {
  const distanceToEdge = Math.min(box.center.x, pyramid[0].width - box.center.x) - box.width / 2;
  if (distanceToEdge <= 0) return true;
  return text.length <= MAX_SHORT_NUMBER_LENGTH && !inspectPaper(pyramid, box).hasSideMargins;
}

function listNeighbors({ box }: TextLine, lines: TextLine[]): TextLine[] {
  return lines.filter(
    (other) =>
      computeOverlap(box, other.box) <= MAX_LINE_OVERLAP &&
      computeOverlap(scaleBox(box, NEIGHBORHOOD_SCALE), other.box) > 0,
  );
}

/** A year or a distance on a bib is smaller than its number, even where that is illegible. */
function isSmallPrint(line: TextLine, lines: TextLine[]): boolean {
  return listNeighbors(line, lines).some(
    ({ box, text }) => mayBeNumber(text) && box.height > line.box.height * 1.4,
  );
}

/** Whether a number with no face above it is still a bib, and not a clock or a sign. */
function isBibWithoutFace(
  pyramid: ImagePyramid,
  line: TextLine,
  lines: TextLine[],
  faces: Box[],
): boolean {
  const { box } = line;
  const isAboveAllHeads = faces.length > 0 && faces.every(({ center }) => center.y > box.center.y);
  const isPrintOnShirt = faces.some(
    (face) =>
      containsPoint(getTorsoBox(face), box.center) && box.height < face.height * MIN_NUMBER_HEIGHT,
  );
  const isPartOfSign = listNeighbors(line, lines).some(
    (other) => other.number === null && other.box.height > box.height * 0.75,
  );
  return (
    line.confidence >= MIN_CONFIDENCE_WITHOUT_FACE &&
    !isAboveAllHeads &&
    !isPrintOnShirt &&
    !isPartOfSign &&
    inspectPaper(pyramid, box).isLighterThanInk
  );
}

/** A recent year counts as a bib only at a bib number's full size, on somebody's torso. */
function isYear({ box, text }: TextLine, wearer: Box | undefined): boolean {
  return YEAR_PATTERN.test(text) && !(wearer && box.height >= wearer.height * FULL_NUMBER_HEIGHT);
}

function selectBibs(pyramid: ImagePyramid, lines: TextLine[], faces: Box[]): BibRead[] {
  // Of two readings of one bib, the longer is the more complete.
  const rankedNumbers = lines
    .filter(({ number }) => number !== null)
    .sort((a, b) => b.confidence * b.text.length - a.confidence * a.text.length);
  const numbers = suppressOverlaps(rankedNumbers, MAX_LINE_OVERLAP).filter(
    (line) => !isPartlyHidden(pyramid, line) && !isSmallPrint(line, lines),
  );
  const wearers = assignWearers(
    numbers.map(({ box }) => box),
    faces,
  );
  return numbers
    .filter((line) => wearers.has(line.box) || isBibWithoutFace(pyramid, line, lines, faces))
    .filter((line) => !isYear(line, wearers.get(line.box)))
    .map(({ number, box }) => ({ bib: number!, wearer: wearers.get(box) }));
}

/** Reads the torso below each of `faces`, then the frame for runners whose face is hidden. */
export async function readBibs(
  models: TextModels,
  pyramid: ImagePyramid,
  faces: Box[],
): Promise<BibRead[]> {
  const lines: TextLine[] = [];
  async function scanArea(area: Box, scan: TextScan): Promise<void> {
    for (const box of await detectTextLines(models, pyramid, area, scan)) {
      const canBeNumber =
        box.height >= MIN_LEGIBLE_HEIGHT_PX && box.width <= box.height * MAX_LINE_ASPECT_RATIO;
      if (canBeNumber && !lines.some((line) => isAlreadyRead(box, line))) {
        lines.push(await readLine(models, pyramid, box));
      }
    }
  }

  const frame = getImageBox(pyramid[0]);
  for (const face of faces) await scanArea(getTorsoBox(face), TORSO_SCAN);
  await scanArea(frame, COARSE_FRAME_SCAN);
  const bibs = selectBibs(pyramid, lines, faces);
  if (bibs.some(({ wearer }) => wearer)) return bibs;
  await scanArea(frame, FINE_FRAME_SCAN);
  return selectBibs(pyramid, lines, faces);
}
