import { maxBy, meanBy } from 'es-toolkit';
import { addMargin, computeOverlap, type Box, type Margin } from './geometry.js';
import type { ImagePyramid } from './image-pyramid.js';
import type { TextModels } from './models.js';
import { detectTextLines } from './text-detection.js';
import { recognizeText, type RecognizedText } from './text-recognition.js';

export interface LineReading extends RecognizedText {
  /** Set if `text` is a bib number on which several readings agree. */
  number: string | null;
}

export interface TextLine extends LineReading {
  box: Box;
}

/** A tight crop can lose a final 1; a wide one can read an edge as 1. */
const TIGHT_MARGIN = { horizontal: 0.3, vertical: 0 };
const WIDE_MARGIN = { horizontal: 0.7, vertical: 0.25 };
const CLOSE_UP_SCAN = { longSidePx: 256, minProbability: 0.2, minLineHeightPx: 19 };
const CLOSE_UP_MARGIN = { horizontal: 2.5, vertical: 1.6 };
const MIN_CLOSE_UP_OVERLAP = 0.5;
export const CERTAIN_CONFIDENCE = 0.9;
const MIN_CONFIDENCE = 0.45;

/** Returns the digits of a printed bib such as `A0123`. A time such as `1:33` is not one. */
export function parseBibText(text: string): string | null {
  return /^#?(?:[A-Z][ -]?)?0*([1-9]\d{0,5})$/.exec(text)?.[1] ?? null;
}

/** Whether another reading of `text` could give a bib: at least half of it is digits. */
export function mayBeNumber(text: string): boolean {
  return text !== '' && text.replace(/\D/g, '').length >= text.length / 2;
}

/** Returns the number with the highest mean confidence, counting 0 where a reading differs. */
export function electNumber(readings: RecognizedText[]): LineReading | undefined {
  const votes = readings.map((reading) => ({ ...reading, number: parseBibText(reading.text) }));
  const candidates = votes
    .map((vote) => ({
      ...vote,
      confidence: meanBy(votes, ({ number, confidence }) =>
        number === vote.number ? confidence : 0,
      ),
    }))
    .filter(({ number, confidence }) => number !== null && confidence >= MIN_CONFIDENCE);
  return maxBy(candidates, ({ confidence }) => confidence);
}

/** Reads a word once, and a number twice; if that leaves doubt, twice more in a close-up. */
export async function readLine(
  models: TextModels,
  pyramid: ImagePyramid,
  box: Box,
): Promise<TextLine> {
  const readCrop = (line: Box, margin: Margin): Promise<RecognizedText> =>
    recognizeText(models, pyramid, addMargin(line, margin));

  const firstReading = await readCrop(box, TIGHT_MARGIN);
  const otherText = { box, text: firstReading.text, number: null, confidence: 0 };
  if (!mayBeNumber(firstReading.text)) return otherText;
  const readings = [firstReading, await readCrop(box, WIDE_MARGIN)];
  const earlyResult = electNumber(readings);
  if (earlyResult && earlyResult.confidence >= CERTAIN_CONFIDENCE) return { ...earlyResult, box };

  const closeUpBoxes = await detectTextLines(
    models,
    pyramid,
    addMargin(box, CLOSE_UP_MARGIN),
    CLOSE_UP_SCAN,
  );
  const closeUpBox = maxBy(
    closeUpBoxes.filter((other) => computeOverlap(box, other) > MIN_CLOSE_UP_OVERLAP),
    ({ height }) => height,
  );
  if (closeUpBox) {
    readings.push(
      await readCrop(closeUpBox, TIGHT_MARGIN),
      await readCrop(closeUpBox, WIDE_MARGIN),
    );
  }
  return { ...otherText, ...electNumber(readings), box: closeUpBox ?? box };
}
