import { inspectPaper } from './bib-paper.js';
import {
  assignWearers,
  FULL_NUMBER_HEIGHT,
  getTorsoBox,
  MIN_NUMBER_HEIGHT,
} from './bib-placement.js';
import {
  addMargin,
  computeOverlap,
  containsPoint,
  suppressOverlaps,
  type Box,
} from './geometry.js';
import type { ImagePyramid } from './image-pyramid.js';
import { mayBeNumber, type TextLine } from './number-reading.js';

export interface BibRead {
  bib: string;
  /** The element of `faces` whose torso bears the bib. */
  wearer: Box | undefined;
}

const MAX_LINE_OVERLAP = 0.3;
/** A bib has room for three digits or more, so a shorter number has blank paper on both sides. */
const MAX_SHORT_NUMBER_LENGTH = 2;
/** Text within this margin of a number is on the same bib or sign. */
const NEIGHBORHOOD_MARGIN = { horizontal: 1.4, vertical: 2.2 };
const MIN_CONFIDENCE_WITHOUT_FACE = 0.75;
const YEAR_PATTERN = /^20[23]\d$/;
const SMALL_PRINT_HEIGHT_RATIO = 0.7;

/** Whether the image's edge, an arm or another runner hides some digits. */
function isPartlyHidden(pyramid: ImagePyramid, { box, text }: TextLine): boolean {
  const distanceToEdge = Math.min(box.center.x, pyramid[0].width - box.center.x) - box.width / 2;
  if (distanceToEdge <= 0) return true;
  return text.length <= MAX_SHORT_NUMBER_LENGTH && !inspectPaper(pyramid, box).hasSideMargins;
}

function isNeighbor(box: Box, number: Box): boolean {
  return (
    computeOverlap(number, box) <= MAX_LINE_OVERLAP &&
    containsPoint(addMargin(number, NEIGHBORHOOD_MARGIN), box.center)
  );
}

/** Whether `box` is small print, such as a year, on the bib whose number is `line`. */
export function isSmallPrint(box: Box, line: TextLine): boolean {
  return (
    mayBeNumber(line.text) &&
    box.height < line.box.height * SMALL_PRINT_HEIGHT_RATIO &&
    isNeighbor(box, line.box)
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
  const isPartOfSign = lines.some(
    (other) =>
      other.number === null &&
      other.box.height >= box.height * SMALL_PRINT_HEIGHT_RATIO &&
      isNeighbor(other.box, box),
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

/** Returns those of `lines` that are bib numbers, with their wearers among `faces`. */
export function selectBibs(pyramid: ImagePyramid, lines: TextLine[], faces: Box[]): BibRead[] {
  // Of two readings of one bib, the wider is the more complete.
  const rankedNumbers = lines
    .filter(({ number }) => number !== null)
    .sort((a, b) => b.confidence * b.box.width - a.confidence * a.box.width);
  const numbers = suppressOverlaps(rankedNumbers, MAX_LINE_OVERLAP).filter(
    (line) =>
      !isPartlyHidden(pyramid, line) && !lines.some((other) => isSmallPrint(line.box, other)),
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
