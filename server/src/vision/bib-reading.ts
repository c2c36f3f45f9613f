import { containsPoint, getImageBox, suppressOverlaps, type Box } from './geometry.js';
import type { ImagePyramid } from './image-pyramid.js';
import type { TextModels } from './models.js';
import { detectTextLines } from './text-detection.js';
import { recognizeText } from './text-recognition.js';

export interface BibRead {
  bib: string;
  box: Box;
  /** The element of `faces` whose torso bears the bib. */
  wearer: Box | undefined;
}

const FRAME_LONG_SIDE_PX = 640;
const TORSO_LONG_SIDE_PX = 288;
const MIN_CONFIDENCE = 0.8;

function getTorsoBox(face: Box): Box {
  const center = { x: face.center.x, y: face.center.y + 2.8 * face.height };
  return { center, width: 3.2 * face.height, height: 4.4 * face.height, angleRad: 0 };
}

export async function readBibs(
  models: TextModels,
  pyramid: ImagePyramid,
  faces: Box[],
): Promise<BibRead[]> {
  const lines = await detectTextLines(models, pyramid, getImageBox(pyramid[0]), FRAME_LONG_SIDE_PX);
  for (const face of faces) {
    lines.push(...(await detectTextLines(models, pyramid, getTorsoBox(face), TORSO_LONG_SIDE_PX)));
  }
  const reads: BibRead[] = [];
  for (const box of lines) {
    const paddedBox = { ...box, width: box.width + box.height / 2 };
    const { text, confidence } = await recognizeText(models, pyramid, paddedBox);
    const bib = /^[A-Z]?0*([1-9]\d{0,5})$/.exec(text)?.[1];
    const wearer = faces.find((face) => containsPoint(getTorsoBox(face), box.center));
    if (bib && confidence >= MIN_CONFIDENCE) reads.push({ bib, box, wearer });
  }
  return suppressOverlaps(
    reads.sort((a, b) => b.bib.length - a.bib.length),
    0.3,
  );
}
