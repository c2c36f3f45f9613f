import { chunk, maxBy, mean, meanBy, range } from 'es-toolkit';
import { convertToImagePoint, scaleBox, type Box } from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';

/** What a number is printed on. */
interface Paper {
  isLighterThanInk: boolean;
  /** Whether blank paper follows both ends of the number. */
  hasSideMargins: boolean;
}

const PLANES: InputPlane[] = [
  { channelIndex: 0, mean: 0, deviation: 1 },
  { channelIndex: 1, mean: 0, deviation: 1 },
  { channelIndex: 2, mean: 0, deviation: 1 },
];
const LINE_SAMPLE_SIZE = { width: 48, height: 24 };
/** The share of a detected line that holds only digits and paper. */
const CORE_SCALE = 0.75;
/** Light paper shows as an unbroken row above or below the digits. Lit digits leave gaps. */
const MIN_LIGHT_ROW_SHARE = 0.75;

const STRIP_SAMPLE_SIZE = { width: 4, height: 12 };
/** The size of a side margin, in line heights. */
const STRIP = { width: 0.1, height: 0.5 };
/** Where a side margin is sought, in line widths from the centre. */
const STRIP_OFFSETS = range(12, 32).map((step) => step * 0.02);
const MIN_BLANK_STRIP_SHARE = 0.95;

function computeSpread(values: number[]): number {
  const meanValue = mean(values);
  return meanBy(values, (value) => Math.abs(value - meanValue));
}

export function inspectPaper(pyramid: ImagePyramid, line: Box): Paper {
  const channels = PLANES.map((plane) => ({
    plane,
    values: [...sampleBox(pyramid, scaleBox(line, CORE_SCALE), LINE_SAMPLE_SIZE, [plane])],
  }));
  const { plane, values } = maxBy(channels, (channel) => computeSpread(channel.values))!;
  const threshold = mean(values);
  const computeLightShare = (samples: number[]): number =>
    meanBy(samples, (value) => Number(value > threshold));

  const band = { ...line, width: line.width * CORE_SCALE };
  const rows = chunk(
    [...sampleBox(pyramid, band, LINE_SAMPLE_SIZE, [plane])],
    LINE_SAMPLE_SIZE.width,
  );
  const isLighterThanInk = rows.some((row) => computeLightShare(row) >= MIN_LIGHT_ROW_SHARE);

  function isBlankAt(offsetX: number): boolean {
    const strip = {
      center: convertToImagePoint(line, { x: offsetX, y: 0 }),
      width: STRIP.width * line.height,
      height: STRIP.height * line.height,
      angleRad: line.angleRad,
    };
    const lightShare = computeLightShare([
      ...sampleBox(pyramid, strip, STRIP_SAMPLE_SIZE, [plane]),
    ]);
    return (isLighterThanInk ? lightShare : 1 - lightShare) >= MIN_BLANK_STRIP_SHARE;
  }

  const hasSideMargins = [-1, 1].every((side) =>
    STRIP_OFFSETS.some((offset) => isBlankAt(side * offset * line.width)),
  );
  return { isLighterThanInk, hasSideMargins };
}
