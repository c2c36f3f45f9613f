import { maxBy, mean, meanBy, range } from 'es-toolkit';
import { convertToImagePoint, scaleBox, type Box } from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';

/** What a number is printed on. */
export interface Paper {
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
/** The share of a detected line that certainly lies on the paper. */
const LINE_SCALE = 0.9;
/** Bold dark digits leave about half of a line light; light digits on a dark ground about 30%. */
const MIN_LIGHT_PAPER_SHARE = 0.42;
const STRIP_SAMPLE_SIZE = { width: 4, height: 12 };
/** In line heights. */
const STRIP = { width: 0.1, height: 0.5 };
/** Where a margin is sought, in line widths from the centre. */
const STRIP_OFFSETS = range(12, 32).map((step) => step * 0.02);
const MIN_BLANK_SHARE = 0.95;

function computeSpread(values: number[]): number {
  const meanValue = mean(values);
  return meanBy(values, (value) => Math.abs(value - meanValue));
}

export function inspectPaper(pyramid: ImagePyramid, line: Box): Paper {
  const channels = PLANES.map((plane) => ({
    plane,
    values: [...sampleBox(pyramid, scaleBox(line, LINE_SCALE), LINE_SAMPLE_SIZE, [plane])],
  }));
  const { plane, values } = maxBy(channels, (channel) => computeSpread(channel.values))!;
  const threshold = mean(values);
  const isLighterThanInk =
    values.filter((value) => value > threshold).length > values.length * MIN_LIGHT_PAPER_SHARE;

  function isBlankAt(offsetX: number): boolean {
    const strip = {
      center: convertToImagePoint(line, { x: offsetX, y: 0 }),
      width: STRIP.width * line.height,
      height: STRIP.height * line.height,
      angleRad: line.angleRad,
    };
    const samples = sampleBox(pyramid, strip, STRIP_SAMPLE_SIZE, [plane]);
    const paperSamples = samples.filter((value) =>
      isLighterThanInk ? value > threshold : value < threshold,
    );
    return paperSamples.length >= samples.length * MIN_BLANK_SHARE;
  }

  const hasSideMargins = [-1, 1].every((side) =>
    STRIP_OFFSETS.some((offset) => isBlankAt(side * offset * line.width)),
  );
  return { isLighterThanInk, hasSideMargins };
}
