import { clamp } from 'es-toolkit';
import type { Box } from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';
import type { TextModels } from './models.js';

export interface RecognizedText {
  text: string;
  /** The probability of the least certain character. */
  confidence: number;
}

const INPUT_PLANES: InputPlane[] = [
  { channelIndex: 2, mean: 127.5, deviation: 127.5 },
  { channelIndex: 1, mean: 127.5, deviation: 127.5 },
  { channelIndex: 0, mean: 127.5, deviation: 127.5 },
];
const INPUT_HEIGHT_PX = 48;
const MIN_INPUT_WIDTH_PX = 16;
const MAX_INPUT_WIDTH_PX = 320;

/** Greedy CTC decoding of `probabilities`, which has one row of `alphabet.length` per step. */
function decodeText(probabilities: Float32Array, alphabet: string[]): RecognizedText {
  const runs: { character: string; probability: number }[] = [];
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    let bestIndex = offset;
    for (let index = offset; index < offset + alphabet.length; index++) {
      if (probabilities[index]! > probabilities[bestIndex]!) bestIndex = index;
    }
    const step = {
      character: alphabet[bestIndex - offset]!,
      probability: probabilities[bestIndex]!,
    };
    const lastRun = runs.at(-1);
    if (lastRun?.character === step.character) {
      lastRun.probability = Math.max(lastRun.probability, step.probability);
    } else {
      runs.push(step);
    }
  }
  const visibleRuns = runs.filter(({ character }) => character.trim());
  return {
    text: runs
      .map(({ character }) => character)
      .join('')
      .normalize('NFKC')
      .trim(),
    confidence: Math.min(1, ...visibleRuns.map(({ probability }) => probability)),
  };
}

export async function recognizeText(
  models: TextModels,
  pyramid: ImagePyramid,
  line: Box,
): Promise<RecognizedText> {
  const width = Math.round((INPUT_HEIGHT_PX * line.width) / line.height);
  const size = {
    width: clamp(width, MIN_INPUT_WIDTH_PX, MAX_INPUT_WIDTH_PX),
    height: INPUT_HEIGHT_PX,
  };
  const input = sampleBox(pyramid, line, size, INPUT_PLANES);
  const [probabilities] = await models.recognizer(input, size);
  return decodeText(probabilities, models.alphabet);
}
